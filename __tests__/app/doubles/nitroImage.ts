import type * as Real from 'react-native-nitro-image';
import {load, save} from './imageManipulator';
import {phone, type Pixels} from './phone';

function image(pixels: Pixels) {
  phone.held++;
  const made: Pick<
    Real.Image,
    'renderIntoAsync' | 'saveToTemporaryFileAsync' | 'dispose'
  > = {
    renderIntoAsync: async () => image(pixels),
    // A path, where the manipulator gives a URI.
    saveToTemporaryFileAsync: async () => save(pixels).replace('file://', ''),
    dispose: () => phone.held--,
  };
  return made as Real.Image;
}

export const Images: Pick<
  typeof Real.Images,
  'loadFromFileAsync' | 'createBlankImageAsync'
> = {
  loadFromFileAsync: async uri => image(load(uri)),
  createBlankImageAsync: async (width, height, _alpha, fill) =>
    image({width, height, history: [`on ${JSON.stringify(fill)}`]}),
};
