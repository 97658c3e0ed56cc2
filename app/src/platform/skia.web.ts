import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** Fetches CanvasKit, 8 MB of WebAssembly, which must be running before anything imports Skia. */
export async function loadSkia(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => wasm });
}
