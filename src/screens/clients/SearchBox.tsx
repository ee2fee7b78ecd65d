import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/Button';
import {TextField} from '../../components/TextField';
import {column, sizes, usePalette} from '../../theme';

type Props = {query: string; onChange: (query: string) => void};

const Clear = memo(({onChange}: Pick<Props, 'onChange'>) => (
  <IconButton
    icon="close"
    label="Clear"
    tone="secondary"
    size={20}
    onPress={() => onChange('')}
  />
));

export const SearchBox = memo(function Box({query, onChange}: Props) {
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
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        containerStyle={styles.field}
        accessory={query !== '' && <Clear onChange={onChange} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1},
  field: {...column, paddingHorizontal: sizes.margin, paddingVertical: 8},
});
