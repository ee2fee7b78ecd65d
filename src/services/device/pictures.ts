import {File} from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import {Images} from 'react-native-nitro-image';
import type {Size} from '../../../rules/photos';
import type {Picture, Pictures} from './photo.types';

const WHITE = {r: 1, g: 1, b: 1};

const discard = (uri: string) => new File(uri).delete();

const render = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

/** Android writes transparent pixels to a JPEG as black, so they are painted over white first. */
async function onWhite(image: ImageRef): Promise<ImageRef> {
  const {width, height} = image;
  const png = await image.saveAsync({format: SaveFormat.PNG});
  const layer = await Images.loadFromFileAsync(png.uri);
  discard(png.uri);
  // Without alpha, Android would keep only 16 bits of colour.
  const paper = await Images.createBlankImageAsync(width, height, true, WHITE);
  const painted = await paper.renderIntoAsync(layer, 0, 0, width, height);
  const uri = `file://${await painted.saveToTemporaryFileAsync('png')}`;
  [layer, paper, painted].forEach(each => each.dispose());
  return render(ImageManipulator.manipulate(uri)).finally(() => discard(uri));
}

async function saveJpeg(image: ImageRef, size: Size, compress: number) {
  const sized = await render(ImageManipulator.manipulate(image).resize(size));
  const {uri} = await sized
    .saveAsync({format: SaveFormat.JPEG, compress})
    .finally(() => sized.release());
  return {uri, bytes: new File(uri).size};
}

const asPicture = (image: ImageRef): Picture => ({
  width: image.width,
  height: image.height,
  saveJpeg: (size, quality) => saveJpeg(image, size, quality),
  release: () => image.release(),
});

export const pictures: Pictures = {
  async open(uri, {facts, turn} = {}) {
    // Loading applies the file's orientation on both platforms.
    const context = ImageManipulator.manipulate(uri);
    if (turn === 'rotate') {
      context.rotate(90);
    } else if (turn === 'mirror') {
      context.flip('horizontal');
    }
    const image = await render(context);
    return asPicture(
      facts?.format === 'png'
        ? await onWhite(image).finally(() => image.release())
        : image,
    );
  },
  discard,
};
