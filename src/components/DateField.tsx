import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {readDateEntry, type DateEntry} from '../../rules/dateEntry';
import {whenText} from '../utils/dateText';
import {IconButton} from './Button';
import {DateWheels} from './DateWheels';
import {FieldError, FieldLabel, Text} from './Text';
import {TextField} from './TextField';

type Props = {
  label: string;
  value: DateEntry;
  onChange: (value: DateEntry) => void;
  onBlur?: () => void;
  error?: string | null;
  /** Shown until there is a date to read back. */
  hint?: string;
};

const parts = [
  {part: 'day', label: 'Day', flex: 1},
  {part: 'month', label: 'Month', flex: 1.2},
  {part: 'year', label: 'Year', flex: 1.2},
] as const;

/** A date typed or picked part by part. The parts that are filled in give its precision. */
export function DateField({
  label,
  value,
  onChange,
  onBlur,
  error,
  hint,
}: Props) {
  const [picking, setPicking] = useState(false);
  const {date} = readDateEntry(value);
  const caption = date ? whenText(date) : hint;
  return (
    <View role="group" aria-label={label}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.row}>
        {parts.map(({part, label: name, flex}) => (
          <TextField
            key={part}
            hideLabel
            label={name}
            placeholder={name}
            value={value[part]}
            onChangeText={text => onChange({...value, [part]: text})}
            onBlur={onBlur}
            invalid={Boolean(error)}
            inputMode="numeric"
            selectTextOnFocus
            containerStyle={{flex}}
            style={styles.part}
          />
        ))}
        <IconButton
          icon="calendar-month"
          label={`Pick ${label.toLowerCase()}`}
          onPress={() => setPicking(true)}
        />
      </View>
      <FieldError message={error} />
      {caption && !error ? (
        <Text variant="caption" tone="secondary" style={styles.hint}>
          {caption}
        </Text>
      ) : null}
      {picking && (
        <DateWheels
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  part: {textAlign: 'center', paddingHorizontal: 2},
  hint: {marginTop: 4},
});
