import type {Picture, Turn} from './photo.types';

/** A browser's picture, from a file or from the camera. */
export const bitmapPicture = (bitmap: ImageBitmap, turn?: Turn): Picture => ({
  width: turn === 'rotate' ? bitmap.height : bitmap.width,
  height: turn === 'rotate' ? bitmap.width : bitmap.height,

  async saveJpeg({width, height}, quality) {
    const canvas = new OffscreenCanvas(width, height);
    // The pixels are read back at once, so the graphics card would only add a round trip.
    const context = canvas.getContext('2d', {
      alpha: false,
      willReadFrequently: true,
    })!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    if (turn === 'rotate') {
      context.setTransform(0, height / width, -width / height, 0, width, 0);
    } else if (turn === 'mirror') {
      context.setTransform(-1, 0, 0, 1, width, 0);
    }
    context.drawImage(bitmap, 0, 0, width, height);
    const file = await canvas.convertToBlob({type: 'image/jpeg', quality});
    return {uri: URL.createObjectURL(file), bytes: file.size};
  },

  release: () => bitmap.close(),
});
