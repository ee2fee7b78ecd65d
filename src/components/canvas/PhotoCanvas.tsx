import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import type {Size} from '../../../rules/geometry';
import {photoColors} from '../../theme/lines';
import {messageOf} from '../../utils/problem';
import {Loading, Notice} from '../States';
import {useDecodedPhoto, useFonts} from './assets';
import {Surface, type Content} from './Surface';
import {useCanvasGestures} from './useCanvasGestures';
import type {Touches} from './useCanvasGestures';
import type {ViewportControls} from './useViewport';

export type CanvasPhoto = Size & {
  label: string;
  /** The best copy at hand, of any size. */
  uri: string | undefined;
  loading: boolean;
  /** Why the full photo is not here. */
  failure: {error: unknown; retry: () => unknown} | null;
};

type Props = Touches &
  Content &
  Pick<ViewportControls, 'viewport' | 'setFrame'> & {
    photo: CanvasPhoto;
    contrast?: boolean;
    /** Controls laid over the photo. */
    children?: ReactNode;
  };

/** A photo to zoom and pan, with shapes drawn over it at the screen's own scale. */
export function PhotoCanvas({
  photo,
  viewport,
  setFrame,
  shapesFor,
  magnifier,
  contrast = false,
  children,
  ...touches
}: Props) {
  const image = useDecodedPhoto(photo.uri);
  const fonts = useFonts();
  const {gesture, touchArea} = useCanvasGestures(touches);
  // Browsers allow few WebGL contexts, so a covered screen gives up its own.
  const shown = useIsFocused() || Platform.OS !== 'web';
  const ready = image && fonts && viewport;
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          ref={touchArea}
          collapsable={false}
          accessible
          role="img"
          aria-label={photo.label}
          aria-busy={!ready}
          onLayout={({nativeEvent: {layout}}) => {
            if (layout.width > 0 && layout.height > 0) {
              setFrame({width: layout.width, height: layout.height});
            }
          }}
          style={styles.touchArea}>
          {ready && shown && (
            <Surface
              {...{image, fonts, viewport, shapesFor, magnifier, contrast}}
              width={photo.width}
              height={photo.height}
            />
          )}
        </View>
      </GestureDetector>
      {!ready && (photo.loading || photo.uri) ? <Loading /> : null}
      {children}
      {photo.failure && (
        <View style={styles.failure}>
          <Notice
            kind="warning"
            message={`${photo.uri ? 'This is a small copy. ' : ''}${messageOf(photo.failure.error)}`}
            action={{title: 'Try again', onPress: () => photo.failure?.retry()}}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: photoColors.ground},
  failure: {position: 'absolute', left: 6, right: 6, bottom: 6},
  touchArea: {...StyleSheet.absoluteFill, overflow: 'hidden'},
});
