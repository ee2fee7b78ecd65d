import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {parseNumber} from '../../rules/text';
import {IconButton} from './Button';
import {FieldError, FieldLabel} from './Text';
import {TextField} from './TextField';

type Props = {
  label: string;
  /** The text as typed, so that a half-typed or wrong value can be shown with its error. */
  value: string;
  onChangeText: (text: string) => void;
  range: {min: number; max: number};
  error?: string | null;
  style?: StyleProp<ViewStyle>;
};

export function Stepper({
  label,
  value,
  onChangeText,
  range,
  error,
  style,
}: Props) {
  const current = Math.round(parseNumber(value));
  const step = (by: number) => {
    const next = Number.isNaN(current) ? range.min : current + by;
    onChangeText(String(Math.min(range.max, Math.max(range.min, next))));
  };
  return (
    <View style={style}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.row}>
        <IconButton
          icon="remove-circle-outline"
          label={`Lower ${label.toLowerCase()}`}
          disabled={current <= range.min}
          onPress={() => step(-1)}
        />
        <TextField
          hideLabel
          label={label}
          value={value}
          onChangeText={onChangeText}
          invalid={Boolean(error)}
          inputMode="numeric"
          selectTextOnFocus
          containerStyle={styles.field}
          style={styles.number}
        />
        <IconButton
          icon="add-circle-outline"
          label={`Raise ${label.toLowerCase()}`}
          disabled={current >= range.max}
          onPress={() => step(1)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  field: {flex: 1},
  number: {textAlign: 'center', paddingHorizontal: 2},
});
