import {
  memo,
  useCallback,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import {isBlank} from '../../../rules/text';
import {ErrorCard, Loading, StateCard} from '../../components/States';
import {useClientList} from '../../context/records';
import {column, sizes} from '../../theme';
import type {ClientSummary} from '../../types/records';
import {ClientRow, rowHeight} from './ClientRow';
import {SearchBox} from './SearchBox';

type Props = {
  onChoose: (client: ClientSummary) => void;
  /** A client to leave out. */
  exceptId?: string;
  /** Between the search box and the rows. */
  children?: ReactNode;
  empty: ReactElement;
};

const ABOVE_ROWS = 100;

type RowsProps = Pick<Props, 'onChoose'> & {
  clients: ClientSummary[];
  fontScale: number;
  instead: ReactElement | null;
  onNearEnd: RefObject<() => void>;
  scroller: RefObject<FlatList<ClientSummary> | null>;
};

/** A row whose place is known needs no view around it to measure. */
const Unwrapped = ({children}: {children: ReactNode}) => children;

/** Apart from the search box, so that a keystroke redraws it only when the results change. */
const ClientRows = memo(function Rows({
  clients,
  fontScale,
  instead,
  onChoose,
  onNearEnd,
  scroller,
}: RowsProps) {
  const height = rowHeight(fontScale);
  return (
    <FlatList
      ref={scroller}
      data={clients}
      // Rows are reused by position, which costs less than building new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({item}) => (
        <ClientRow client={item} fontScale={fontScale} onPress={onChoose} />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: height,
        offset: sizes.margin + index * height,
      })}
      CellRendererComponent={Unwrapped}
      ListEmptyComponent={instead}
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
  const {height, fontScale} = useWindowDimensions();
  // A keystroke draws one screenful. More rows come only with scrolling.
  const screenful =
    Math.ceil((height - ABOVE_ROWS) / rowHeight(fontScale)) +
    Number(Boolean(exceptId));
  const {query, search: ask, ...list} = useClientList(screenful);
  const clients = useMemo(
    () => list.clients.filter(({id}) => id !== exceptId),
    [list.clients, exceptId],
  );
  const onNearEnd = useRef(list.loadMore);
  onNearEnd.current = list.loadMore;
  const scroller = useRef<FlatList<ClientSummary>>(null);
  const search = useCallback(
    (text: string) => {
      scroller.current?.scrollToOffset({offset: 0, animated: false});
      ask(text);
    },
    [ask],
  );

  const input = useRef<TextInput>(null);
  const clear = useCallback(() => {
    input.current?.clear();
    search('');
  }, [search]);
  const noMatch = useMemo(
    () => (
      <StateCard
        icon="search-off"
        message="No client has that name or number."
        action={{title: 'Show all clients', onPress: clear}}
      />
    ),
    [clear],
  );

  function nothing() {
    if (list.error) {
      return <ErrorCard error={list.error} onRetry={list.refetch} />;
    }
    if (list.isPending) {
      return <Loading />;
    }
    return isBlank(query) ? empty : noMatch;
  }

  return (
    <View style={styles.fill}>
      <SearchBox
        input={input}
        filled={query !== ''}
        onChange={search}
        onClear={clear}
      />
      {children}
      <View aria-busy={list.isBehind} style={styles.fill}>
        <ClientRows
          {...{clients, fontScale, onChoose, onNearEnd, scroller}}
          instead={clients.length > 0 ? null : nothing()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  // The foot stays clear of the FAB and the home bar.
  rows: {...column, padding: sizes.margin, paddingBottom: 96},
});
