import type * as Real from 'expo-image-manipulator';
import {inspectPhoto, isRefusal} from '../../../rules/photos';
import {tinyJpeg} from '../../support/tinyJpeg';
import {addTemporary, contentOf, phone, type Pixels} from './phone';

type Context = Real.ImageManipulatorContext;

export const SaveFormat = {JPEG: 'jpeg', PNG: 'png', WEBP: 'webp'} satisfies {
  [Name in keyof typeof Real.SaveFormat]: `${(typeof Real.SaveFormat)[Name]}`;
};

export function load(uri: string): Pixels {
  const facts = inspectPhoto(contentOf(uri));
  if (isRefusal(facts)) {
    throw new Error('Loading bitmap failed');
  }
  const {width, height} = facts;
  return phone.drawn.get(uri) ?? {width, height, history: []};
}

export function save(pixels: Pixels) {
  const uri = addTemporary(tinyJpeg);
  phone.drawn.set(uri, pixels);
  return uri;
}

function imageRef(pixels: Pixels) {
  phone.held++;
  const {width, height} = pixels;
  const image: Pick<
    Real.ImageRef,
    'width' | 'height' | 'saveAsync' | 'release'
  > = {
    ...pixels,
    saveAsync: async () => ({uri: save(pixels), width, height}),
    release: () => phone.held--,
  };
  return image as Real.ImageRef;
}

export const ImageManipulator: Pick<
  typeof Real.ImageManipulator,
  'manipulate'
> = {
  manipulate(source) {
    phone.held++;
    const steps: ((pixels: Pixels) => Pixels)[] = [];
    const step = (change: (typeof steps)[number]) => {
      steps.push(change);
      return context as Context;
    };
    const context: Pick<
      Context,
      'resize' | 'rotate' | 'flip' | 'renderAsync' | 'release'
    > = {
      resize: ({width, height}) =>
        step(({history}) => ({width: width!, height: height!, history})),
      rotate: degrees =>
        step(({width, height, history}) => ({
          width: height,
          height: width,
          history: [...history, `rotate ${degrees}`],
        })),
      flip: way =>
        step(pixels => ({
          ...pixels,
          history: [...pixels.history, `flip ${way}`],
        })),
      async renderAsync() {
        const start =
          typeof source === 'string'
            ? load(source)
            : (source as unknown as Pixels);
        return imageRef(
          steps.reduce((pixels, change) => change(pixels), start),
        );
      },
      release: () => phone.held--,
    };
    return context as Context;
  },
};
