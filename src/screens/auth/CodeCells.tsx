import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {plainText} from '../../../rules/text';
import {FieldError, FieldLabel, Text} from '../../components/Text';
import {sizes, usePalette} from '../../theme';

const DIGITS = 6;

type Props = {
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
};

export function CodeCells({value, error, onChange, onSubmit}: Props) {
  const palette = usePalette();
  const calmBorder = error ? palette.errorText : palette.border;
  return (
    <View>
      <FieldLabel>Code</FieldLabel>
      <CodeField
        autoFocus
        aria-label="Code"
        aria-invalid={Boolean(error)}
        cellCount={DIGITS}
        // A pasted code may come with spaces, which must not use up its cells.
        maxLength={undefined}
        value={value}
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        autoComplete="one-time-code"
        onChangeText={text =>
          onChange(plainText(text).replace(/\D/g, '').slice(0, DIGITS))
        }
        onSubmitEditing={onSubmit}
        rootStyle={styles.cells}
        renderCell={({index, symbol, isFocused}) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              {
                backgroundColor: palette.input,
                borderColor: isFocused ? palette.primaryText : calmBorder,
              },
            ]}>
            <Text variant="section">{symbol}</Text>
          </View>
        )}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {gap: 8},
  cell: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: sizes.rowRadius,
  },
});
