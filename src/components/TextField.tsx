import {useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {fontFamily, sizes, usePalette} from '../theme';
import {Icon, type IconName} from './Icon';
import {FieldError, FieldLabel, Text} from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label as the accessible name only. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string | null;
  /** Marks the field as wrong while its message is shown elsewhere. */
  invalid?: boolean;
  hint?: string;
  /** A control at the field's right edge. */
  accessory?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  icon,
  error,
  invalid = Boolean(error),
  hint,
  accessory,
  containerStyle,
  style,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const calmBorder = focused ? palette.primaryText : palette.border;
  return (
    <View style={containerStyle}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.input,
            borderColor: invalid ? palette.errorText : calmBorder,
          },
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} tone="primaryText" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          placeholderTextColor={palette.secondary}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            {color: palette.text},
            style,
          ]}
        />
        {accessory}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderWidth: 1,
    borderRadius: sizes.rowRadius,
  },
  icon: {height: sizes.touch, justifyContent: 'center', paddingLeft: 10},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 10,
    paddingVertical: 10,
    fontFamily,
    fontSize: 16,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 104, maxHeight: 220, textAlignVertical: 'top'},
  hint: {marginTop: 4},
});
