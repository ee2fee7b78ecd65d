import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import type {PoolItem} from '../../../rules/pool';
import {Icon} from '../../components/Icon';
import {LinesOverlay} from '../../components/LinesOverlay';
import {usePoolImage} from '../../context/pool';
import {usePalette} from '../../theme';
import type {PhotoSize} from '../../types/photos';

type Props = {item: PoolItem; size: PhotoSize; width: number; height: number};

/** The whole of a contributed photo with its lines, centred in a box. */
export function PoolPhoto({item, size, ...box}: Props) {
  const palette = usePalette();
  const image = usePoolImage(`${item.poolImageUrl}?size=${size}`);
  const scale = Math.min(box.width / item.width, box.height / item.height);
  const shown = {width: item.width * scale, height: item.height * scale};
  return (
    <View
      aria-hidden
      style={[styles.box, box, {backgroundColor: palette.photo}]}>
      {image.data ? (
        <View style={shown}>
          <Image source={{uri: image.data}} style={shown} />
          <LinesOverlay
            {...shown}
            lines={item.lines}
            labelled={size === 'full'}
          />
        </View>
      ) : image.error ? (
        <Icon name="broken-image" tone="onPhoto" />
      ) : (
        <ActivityIndicator color={palette.onPhoto} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
