import type {Size} from '../../../rules/photos';
import type {Picture, Turn} from './photo.types';

const turned = ({width, height}: Size, turn?: Turn) =>
  turn === 'rotate' ? {width: height, height: width} : {width, height};

/** A browser's picture, from a file or from the camera. */
export const bitmapPicture = (bitmap: ImageBitmap, turn?: Turn): Picture => ({
  ...turned(bitmap, turn),

  async saveJpeg(size, quality) {
    const source = turned(size, turn);
    // Several times quicker than scaling while drawing.
    const scaled =
      source.width === bitmap.width
        ? null
        : await createImageBitmap(bitmap, {
            resizeWidth: source.width,
            resizeHeight: source.height,
            resizeQuality: 'medium',
          });
    const canvas = new OffscreenCanvas(size.width, size.height);
    // The pixels are read back at once, so the graphics card would only add a round trip.
    const context = canvas.getContext('2d', {
      alpha: false,
      willReadFrequently: true,
    })!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
    if (turn === 'rotate') {
      context.setTransform(0, 1, -1, 0, size.width, 0);
    } else if (turn === 'mirror') {
      context.setTransform(-1, 0, 0, 1, size.width, 0);
    }
    context.drawImage(scaled ?? bitmap, 0, 0);
    scaled?.close();
    const file = await canvas.convertToBlob({type: 'image/jpeg', quality});
    return {uri: URL.createObjectURL(file), bytes: file.size};
  },

  release: () => bitmap.close(),
});
