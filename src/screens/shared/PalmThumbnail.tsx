import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {counted} from '../../../rules/labels';
import {LinesOverlay} from '../../components/LinesOverlay';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useChildren} from '../../context/records';
import {sizes, usePalette} from '../../theme';
import type {PalmImage} from '../../types/records';
import {photoName} from '../../utils/dateText';
import {Photo} from './Photo';
import {needsBadge, SyncBadge} from './SyncBadge';

const initials = {left: 'L', right: 'R', unknown: '?'};

type Props = {image: PalmImage; width: number; height: number};

/** A palm with its lines, cropped to fill the tile. It opens the viewer. */
export const PalmThumbnail = memo(function Thumbnail({
  image,
  width,
  height,
}: Props) {
  const navigation = useNavigation();
  const palette = usePalette();
  const lines = useChildren('line', image.id).data ?? [];
  const scale = Math.max(width / image.width, height / image.height);
  const whole = {width: image.width * scale, height: image.height * scale};
  const name = [
    photoName(image),
    ...(lines.length > 0 ? [counted(lines.length, 'line')] : []),
  ].join(', ');
  return (
    <View>
      <Touchable
        aria-label={name}
        onPress={() => navigation.navigate('PalmViewer', {imageId: image.id})}>
        <Photo storageKey={image.storageKey} style={{width, height}}>
          {lines.length > 0 && (
            <View style={whole}>
              <LinesOverlay lines={lines} {...whole} />
            </View>
          )}
        </Photo>
        <View
          aria-hidden
          style={[styles.hand, {backgroundColor: palette.scrim}]}>
          <Text variant="caption" bold tone="onPhoto" allowFontScaling={false}>
            {initials[image.hand]}
          </Text>
        </View>
      </Touchable>
      {needsBadge(image) && (
        <View style={styles.badge}>
          <SyncBadge kind="image" record={image} narrow={width < 90} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  hand: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 20,
    alignItems: 'center',
    borderTopLeftRadius: sizes.rowRadius,
    borderBottomRightRadius: sizes.rowRadius,
  },
  badge: {position: 'absolute', right: 2, bottom: 2, pointerEvents: 'box-none'},
});
