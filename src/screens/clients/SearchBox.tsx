import {memo, type Ref} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {IconButton} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {column, sizes, usePalette} from '../../theme';

type Props = {
  input: Ref<TextInput>;
  filled: boolean;
  onChange: (query: string) => void;
  onClear: () => void;
};

/** The input keeps its own text, so that typing never waits for a render. */
export const SearchBox = memo(function Box({
  input,
  filled,
  onChange,
  onClear,
}: Props) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: palette.card, borderColor: palette.border},
      ]}>
      <TextField
        hideLabel
        label="Search"
        icon="search"
        placeholder="Name or phone"
        ref={input}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        containerStyle={styles.field}
        accessory={
          filled && (
            <IconButton
              icon="close"
              label="Clear"
              tone="secondary"
              size={20}
              onPress={onClear}
            />
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1},
  field: {...column, paddingHorizontal: sizes.margin, paddingVertical: 8},
});
