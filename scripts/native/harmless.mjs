const uses = (owner, names) => names.split(' ').map((name) => `${owner}: ${name}`);

/** Libraries' uses of missing things that cannot fail on a phone. Read the code in question before adding one. */
export const HARMLESS = [
  // Behind a test for the platform or the feature.
  ...uses('polyfill:external-require', 'require'),
  ...uses('expo', 'Worker'),
  ...uses('@exodus/bytes', 'SharedArrayBuffer TextDecoder(label) Uint8Array.fromBase64'),
  ...uses('papaparse', 'FileReaderSync'),
  ...uses('expo-asset', 'Image'),
  ...uses('expo-router', 'ResizeObserver'),
  ...uses('react-native-reanimated', 'HTMLElement MutationObserver document getComputedStyle jest location'),
  ...uses(
    '@shopify/react-native-skia',
    'HTMLCanvasElement HTMLImageElement HTMLVideoElement ImageBitmap OffscreenCanvas SVGImageElement',
  ),

  // In functions that the app never calls: random bytes, workers, stream decoding, and d3's DOM helpers.
  ...uses('@noble/ciphers', 'globalThis.crypto'),
  ...uses('@noble/hashes', 'globalThis.crypto'),
  ...uses('@cantoo/pdf-lib', 'globalThis.crypto'),
  ...uses('fflate', 'Worker postMessage'),
  ...uses('expo', 'TextDecoder(label)'),
  ...uses('d3-interpolate', 'WebKitCSSMatrix document'),
  ...uses('d3-selection', 'document'),
  ...uses('d3-zoom', 'SVGElement'),

  // app/src/platform/pluralRules.ts supplies it.
  ...['@lingui/core', 'intl-pluralrules'].flatMap((owner) => uses(owner, 'Intl.PluralRules')),

  // Loaded only after app/src/platform/fullTextDecoder.ts has supplied it.
  ...['@cantoo/fontkit', '@cantoo/pdf-lib', 'restructure'].flatMap((owner) => uses(owner, 'TextDecoder(label)')),
];
