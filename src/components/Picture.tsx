import {Image, StyleSheet} from 'react-native';

export type PictureProps = {
  uri: string;
  fit?: 'cover' | 'contain';
  onError: () => void;
};

/** A photo that fills its parent. */
export const Picture = ({uri, fit = 'cover', onError}: PictureProps) => (
  <Image
    source={{uri}}
    resizeMode={fit}
    onError={onError}
    fadeDuration={0}
    style={StyleSheet.absoluteFill}
  />
);
