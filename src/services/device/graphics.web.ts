import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import {Problem} from '../../utils/problem';

export async function loadGraphics() {
  const probe = document.createElement('canvas').getContext('webgl');
  if (!probe) {
    throw new Problem(
      'no_webgl',
      'Showing a palm needs WebGL. Turn on hardware acceleration in this browser, then reload.',
    );
  }
  probe.getExtension('WEBGL_lose_context')?.loseContext();
  const {LoadSkiaWeb} =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({locateFile: () => wasm});
}
