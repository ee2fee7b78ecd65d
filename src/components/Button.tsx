import {Button as ElementsButton} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {sizes, usePalette} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text, type Tone} from './Text';
import {Touchable} from './Touchable';

const looks = {
  solid: {fill: 'primary', ink: 'onPrimary'},
  danger: {fill: 'danger', ink: 'onPrimary'},
  outline: {fill: null, ink: 'primaryText'},
  clear: {fill: null, ink: 'primaryText'},
} as const;

type Props = {
  title: string;
  onPress: () => void;
  kind?: keyof typeof looks;
  /** Overrides the colour of the title, icon and outline. */
  tone?: Tone;
  icon?: IconName;
  /** The accessible name, where the title alone is too little. */
  label?: string;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  title,
  kind = 'solid',
  tone = looks[kind].ink,
  icon,
  label = title,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  const {fill} = looks[kind];
  const surface = {
    backgroundColor: fill ? palette[fill] : 'transparent',
    borderColor: palette[tone],
    borderWidth: kind === 'outline' ? 1 : 0,
  };
  return (
    <ElementsButton
      {...rest}
      accessibilityLabel={label}
      radius={sizes.rowRadius}
      containerStyle={style}
      buttonStyle={[styles.button, surface]}
      disabledStyle={[surface, styles.disabled]}
      loadingProps={{color: palette[tone], 'aria-hidden': true}}>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text center tone={tone} style={styles.title}>
        {title}
      </Text>
    </ElementsButton>
  );
}

/** Buttons of equal width, side by side. */
export const ButtonRow = ({children}: {children: ReactNode[]}) => (
  <View style={styles.row}>
    {children.map(
      (child, index) =>
        child && (
          <View key={index} style={styles.share}>
            {child}
          </View>
        ),
    )}
  </View>
);

type IconButtonProps = Pick<
  Props,
  'onPress' | 'tone' | 'disabled' | 'style'
> & {
  icon: IconName;
  label: string;
  size?: number;
};

export const IconButton = ({
  icon,
  label,
  tone = 'primaryText',
  size,
  style,
  ...rest
}: IconButtonProps) => (
  <Touchable {...rest} aria-label={label} style={[styles.icon, style]}>
    <Icon name={icon} tone={tone} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {minHeight: sizes.touch, paddingHorizontal: 12, gap: 6},
  disabled: {opacity: 0.4},
  title: {flexShrink: 1, fontSize: 15, fontWeight: '500'},
  row: {flexDirection: 'row', gap: sizes.margin},
  share: {flex: 1},
  icon: {alignItems: 'center', justifyContent: 'center'},
});
