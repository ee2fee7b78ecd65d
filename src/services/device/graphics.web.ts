import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';

export async function loadGraphics() {
  const {LoadSkiaWeb} =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({locateFile: () => wasm});
}
