import {StyleSheet, View} from 'react-native';
import {clamp, isWithin} from '../../../rules/geometry';
import type {Point, Size} from '../../../rules/geometry';
import {sizes} from '../../theme';
import {photoColors} from '../../theme/lines';
import {Text} from '../Text';

const stem = 48;
const flag = {width: 150, height: 32};
const radius = 8;

type Props = {at: Point<'view'>; frame: Size; text: string};

/** The place being read, with its text held clear of the finger. Being views, it slides without a repaint of the photo. */
export function Cursor({at, frame, text}: Props) {
  if (!isWithin(at, frame)) {
    return null;
  }
  const above = at.y > stem + flag.height + sizes.touch;
  const left = clamp(at.x - flag.width / 2, 0, frame.width - flag.width);
  const top = above ? at.y - stem - flag.height : at.y + stem;
  return (
    <View aria-hidden style={styles.layer}>
      <View
        style={[
          styles.part,
          styles.stem,
          {left: at.x - 2, top: above ? at.y - stem : at.y},
        ]}
      />
      <View
        style={[
          styles.part,
          styles.dot,
          {left: at.x - radius, top: at.y - radius},
        ]}
      />
      <View style={[styles.part, styles.flag, {left, top}]}>
        <Text variant="dialog" tone="onWarning" allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  part: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: photoColors.dark,
    backgroundColor: photoColors.highlight,
  },
  stem: {width: 4, height: stem},
  dot: {width: 2 * radius, height: 2 * radius, borderRadius: radius},
  flag: {
    ...flag,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.rowRadius,
  },
});
