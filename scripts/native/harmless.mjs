const uses = (owner, names) => names.split(' ').map((name) => `${owner}: ${name}`);

/** Libraries' uses of missing things that no phone reaches. Read the code in question before adding one. */
export const HARMLESS = [
  // Behind a test for the platform or the feature.
  ...uses('polyfill:external-require', 'require'),
  ...uses('expo', 'Worker'),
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
  ...uses('fflate', 'Worker postMessage'),
  ...uses('expo', 'TextDecoder(label)'),
  ...uses('d3-interpolate', 'WebKitCSSMatrix document'),
  ...uses('d3-selection', 'document'),
  ...uses('d3-zoom', 'SVGElement'),
];
