import type {Size} from '../../../rules/photos';
import type {Picture, Turn} from './photo.types';

type Pixels = ImageBitmap | OffscreenCanvas;

const turned = ({width, height}: Size, turn?: Turn) =>
  turn === 'rotate' ? {width: height, height: width} : {width, height};

// The pixels are read back at once, so the graphics card would only add a round trip.
const blankCanvas = ({width, height}: Size) =>
  new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!;

/** On white, since a JPEG has no transparency. */
async function redrawn(pixels: Pixels, size: Size, turn?: Turn) {
  const source = turned(size, turn);
  // Several times quicker than scaling while drawing.
  const scaled =
    source.width === pixels.width
      ? null
      : await createImageBitmap(pixels, {
          resizeWidth: source.width,
          resizeHeight: source.height,
          resizeQuality: 'medium',
        });
  const context = blankCanvas(size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  if (turn === 'rotate') {
    context.setTransform(0, 1, -1, 0, size.width, 0);
  } else if (turn === 'mirror') {
    context.setTransform(-1, 0, 0, 1, size.width, 0);
  }
  context.drawImage(scaled ?? pixels, 0, 0);
  scaled?.close();
  return context.canvas;
}

async function encode(canvas: OffscreenCanvas, quality: number) {
  const file = await canvas.convertToBlob({type: 'image/jpeg', quality});
  return {uri: URL.createObjectURL(file), bytes: file.size};
}

/** A decoded file. */
export const bitmapPicture = (bitmap: ImageBitmap, turn?: Turn): Picture => ({
  ...turned(bitmap, turn),
  saveJpeg: async (size, quality) =>
    encode(await redrawn(bitmap, size, turn), quality),
  release: () => bitmap.close(),
});

/** The camera's frame, which at its own size is encoded without another copy. */
export function videoPicture(video: HTMLVideoElement): Picture {
  const {videoWidth: width, videoHeight: height} = video;
  const context = blankCanvas({width, height});
  context.drawImage(video, 0, 0);
  const {canvas} = context;
  return {
    width,
    height,
    saveJpeg: async (size, quality) =>
      encode(
        size.width === width ? canvas : await redrawn(canvas, size),
        quality,
      ),
    release() {
      canvas.width = 0;
    },
  };
}
