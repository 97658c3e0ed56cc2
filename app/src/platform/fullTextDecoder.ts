import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's decoder knows only UTF-8, and fontkit asks for ASCII as soon as it is imported.
Object.assign(globalThis, { TextDecoder });
