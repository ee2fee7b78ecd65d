import {useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {isBlank} from '../../../rules/text';
import {IconButton} from '../../components/Button';
import {ErrorCard, Loading, StateCard} from '../../components/States';
import {TextField} from '../../components/TextField';
import {useClientList} from '../../context/records';
import {column, sizes, usePalette} from '../../theme';
import type {ClientSummary} from '../../types/records';
import {ClientRow} from './ClientRow';

type Props = {
  onChoose: (client: ClientSummary) => void;
  /** A client to leave out. */
  exceptId?: string;
  /** Between the search box and the rows. */
  children?: ReactNode;
  empty: ReactElement;
};

/** Clients by last visit, filtered as the practitioner types. */
export function ClientSearch({onChoose, exceptId, children, empty}: Props) {
  const palette = usePalette();
  const [query, setQuery] = useState('');
  const list = useClientList(query);
  const clear = () => setQuery('');

  function nothing() {
    if (list.error) {
      return <ErrorCard error={list.error} onRetry={list.refetch} />;
    }
    if (list.isPending) {
      return <Loading />;
    }
    return isBlank(query) ? (
      empty
    ) : (
      <StateCard
        icon="search-off"
        message="No client has that name or number."
        action={{title: 'Show all clients', onPress: clear}}
      />
    );
  }

  return (
    <View style={styles.fill}>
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
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          containerStyle={styles.search}
          accessory={
            query !== '' && (
              <IconButton
                icon="close"
                label="Clear"
                tone="secondary"
                size={20}
                onPress={clear}
              />
            )
          }
        />
      </View>
      {children}
      <FlatList
        aria-busy={list.isBehind}
        data={list.clients.filter(client => client.id !== exceptId)}
        renderItem={({item}) => <ClientRow client={item} onPress={onChoose} />}
        ListEmptyComponent={nothing()}
        onEndReached={list.loadMore}
        initialNumToRender={8}
        maxToRenderPerBatch={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.rows}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  bar: {borderBottomWidth: 1},
  search: {...column, paddingHorizontal: sizes.margin, paddingVertical: 8},
  // The foot stays clear of the FAB and the home bar.
  rows: {...column, padding: sizes.margin, paddingBottom: 96, gap: 8},
});
