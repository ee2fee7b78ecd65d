import {
  memo,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {isBlank} from '../../../rules/text';
import {IconButton} from '../../components/Button';
import {Page} from '../../components/Page';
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

const ABOVE_ROWS = 100;
const SHORTEST_ROW = 90;

type RowsProps = Pick<Props, 'onChoose'> & {
  clients: ClientSummary[];
  onNearEnd: RefObject<() => void>;
  scroller: RefObject<FlatList<ClientSummary> | null>;
};

/** Apart from the search box, so that a keystroke redraws it only when the results change. */
const ClientRows = memo(function Rows({
  clients,
  onChoose,
  onNearEnd,
  scroller,
}: RowsProps) {
  return (
    <FlatList
      ref={scroller}
      data={clients}
      // Rows are reused by position, which costs less than building new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({item}) => <ClientRow client={item} onPress={onChoose} />}
      onScroll={({
        nativeEvent: {contentOffset, contentSize, layoutMeasurement},
      }) => {
        if (
          contentOffset.y > 0 &&
          contentSize.height - contentOffset.y < 3 * layoutMeasurement.height
        ) {
          onNearEnd.current();
        }
      }}
      scrollEventThrottle={50}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.rows}
    />
  );
});

/** Clients by last visit, filtered as the practitioner types. */
export function ClientSearch({onChoose, exceptId, children, empty}: Props) {
  const palette = usePalette();
  const [query, setQuery] = useState('');
  // A keystroke draws one screenful. More rows come only with scrolling.
  const screenful =
    Math.ceil((useWindowDimensions().height - ABOVE_ROWS) / SHORTEST_ROW) +
    Number(Boolean(exceptId));
  const list = useClientList(query, screenful);
  const clients = useMemo(
    () => list.clients.filter(({id}) => id !== exceptId),
    [list.clients, exceptId],
  );
  const onNearEnd = useRef(list.loadMore);
  onNearEnd.current = list.loadMore;
  const scroller = useRef<FlatList<ClientSummary>>(null);
  function search(text: string) {
    scroller.current?.scrollToOffset({offset: 0, animated: false});
    setQuery(text);
  }
  const clear = () => search('');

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
          onChangeText={search}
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
      <View aria-busy={list.isBehind} style={styles.fill}>
        {clients.length > 0 ? (
          <ClientRows {...{clients, onChoose, onNearEnd, scroller}} />
        ) : (
          <Page>{nothing()}</Page>
        )}
      </View>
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
