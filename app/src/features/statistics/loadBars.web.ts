/** Skia finds its engine when it is first imported, so the engine has to be there before. */
export async function loadBars() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' });
  return import('./SkiaBars');
}
