import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../theme';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** A button of any shape: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({style, ...rest}: Props) => (
  <Pressable
    role="button"
    {...rest}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: sizes.touch, minHeight: sizes.touch},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
