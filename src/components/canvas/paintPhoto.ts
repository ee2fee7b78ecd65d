import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import {point, toView} from '../../../rules/geometry';
import type {Size, Viewport} from '../../../rules/geometry';

// A crease is darker than the skin around it, most of all in green. Comparing
// each place with its surroundings shows creases on any skin and in uneven light.
const creases = Skia.RuntimeEffect.Make(`
  uniform shader photo;
  uniform float reach;

  half4 main(float2 at) {
    float near = 0.0;
    float around = 0.0;
    for (int step = 0; step < 16; step++) {
      float turn = float(step) * 2.39996;
      float2 way = float2(cos(turn), sin(turn)) * sqrt((float(step) + 0.5) / 16.0);
      around += photo.eval(at + way * reach).g / 16.0;
    }
    for (int step = 0; step < 4; step++) {
      float turn = float(step) * 1.5708;
      near += photo.eval(at + float2(cos(turn), sin(turn)) * reach * 0.05).g / 4.0;
    }
    float relief = (near - around) / (around + 0.08);
    return half4(half3(clamp(0.4 + 0.45 * around + 5.0 * relief, 0.0, 1.0)), 1.0);
  }
`);

/** Draws the image as the photo of this size, which lets a thumbnail stand in for it. */
export function paintPhoto(
  canvas: SkCanvas,
  image: SkImage,
  size: Size,
  viewport: Viewport,
  contrast: boolean,
) {
  const [width, height] = [image.width(), image.height()];
  const origin = toView(viewport, point(0, 0));
  const plain = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const enhanced = contrast
    ? creases?.makeShaderWithChildren([Math.max(width, height) / 90], [plain])
    : undefined;
  const paint = Skia.Paint();
  paint.setShader(enhanced ?? plain);
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(
    (viewport.scale * size.width) / width,
    (viewport.scale * size.height) / height,
  );
  canvas.drawRect({x: 0, y: 0, width, height}, paint);
  canvas.restore();
  [paint, enhanced, plain].forEach(each => each?.dispose());
}
