import robotoBold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import materialIcons from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';
import {Skia, loadData} from '@shopify/react-native-skia';
import type {SkFont, SkImage} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {labelSizes} from '../../../rules/geometry';
import {Problem} from '../../utils/problem';

export type Fonts = {text: SkFont; icons: SkFont};
export const iconSize = 15;

async function loadFont(file: number | string, size: number) {
  const typeface = await loadData(file, data =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  return Skia.Font(typeface ?? undefined, size);
}

// CanvasKit never collects garbage, so all canvases share one copy.
let loadedFonts: Fonts | undefined;

export function useFonts(): Fonts | undefined {
  const [fonts, setFonts] = useState(loadedFonts);
  const {showBoundary} = useErrorBoundary();
  useEffect(() => {
    if (!fonts) {
      Promise.all([
        loadFont(robotoBold, labelSizes.font),
        loadFont(materialIcons, iconSize),
      ]).then(([text, icons]) => {
        loadedFonts ??= {text, icons};
        setFonts(loadedFonts);
      }, showBoundary);
    }
  }, [fonts, showBoundary]);
  return fonts;
}

/** Keeps the last image until the next is ready, and frees each when done, which Skia's useImage does not. */
export function useDecodedPhoto(uri: string | undefined): SkImage | undefined {
  const [image, setImage] = useState<SkImage>();
  const {showBoundary} = useErrorBoundary();
  useEffect(() => {
    let wanted = true;
    async function decode(from: string) {
      const data = await Skia.Data.fromURI(from);
      if (wanted) {
        const decoded = Skia.Image.MakeImageFromEncoded(data);
        if (!decoded) {
          throw new Problem('damaged', 'This photo could not be read.');
        }
        setImage(decoded);
      }
    }
    if (uri) {
      decode(uri).catch(error => wanted && showBoundary(error));
    }
    return () => {
      wanted = false;
    };
  }, [uri, showBoundary]);
  useEffect(() => () => image?.dispose(), [image]);
  return image;
}
