import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, usePalette} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text, type Tone} from './Text';
import {Touchable} from './Touchable';

type Content = {title: string; detail?: string; icon?: IconName; tone?: Tone};

const RowContent = ({title, detail, icon, tone}: Content) => (
  <>
    {icon && <Icon name={icon} tone={tone ?? 'primaryText'} />}
    <View style={styles.texts}>
      <Text variant="title" tone={tone} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
  </>
);

/** A row of a card or menu. With `onPress` it is a button; otherwise `right` may hold one. */
export function IconRow({
  onPress,
  right = onPress && <Icon name="chevron-right" />,
  ...content
}: Content & {onPress?: () => void; right?: ReactNode}) {
  const Holder = onPress ? Touchable : View;
  return (
    <Holder style={styles.row} {...(onPress && {onPress})}>
      <RowContent {...content} />
      {right}
    </Holder>
  );
}

/** A switch whose whole row is the target. */
export function ToggleRow({
  value,
  onChange,
  disabled,
  ...content
}: Content & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={content.title}
      accessibilityHint={content.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <RowContent {...content} />
      <View
        style={[
          styles.track,
          value && styles.on,
          {backgroundColor: value ? palette.primary : palette.secondary},
        ]}>
        <View style={[styles.thumb, {backgroundColor: palette.onPrimary}]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.touch,
  },
  texts: {flex: 1},
  title: {fontWeight: '400'},
  track: {width: 44, padding: 3, borderRadius: 13},
  on: {alignItems: 'flex-end'},
  thumb: {width: 20, height: 20, borderRadius: 10},
});
