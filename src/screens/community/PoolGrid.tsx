import {useNavigation} from '@react-navigation/native';
import {FlatList, StyleSheet, View} from 'react-native';
import {counted, handNames} from '../../../rules/labels';
import type {PoolFilter, PoolItem} from '../../../rules/pool';
import {Loading, StateCard} from '../../components/States';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {usePool} from '../../context/pool';
import {column, sizes, usePalette} from '../../theme';
import {useColumnWidth} from '../../utils/useColumnWidth';
import {useRefetchOnReturn} from '../shared/useRefetchOnReturn';
import {PoolFailure} from './PoolFailure';
import {PoolPhoto} from './PoolPhoto';

const NARROWEST_TILE = 145;

function Tile({item, width}: {item: PoolItem; width: number}) {
  const palette = usePalette();
  const navigation = useNavigation();
  const contents = `${counted(item.lines.length, 'line')} · ${counted(item.eventAges.length, 'event')}`;
  return (
    <Touchable
      aria-label={`${handNames[item.hand]}, ${contents}`}
      onPress={() => navigation.navigate('PoolItem', {itemId: item.id})}
      style={[styles.tile, {width, backgroundColor: palette.card}]}>
      <PoolPhoto
        item={item}
        size="thumb"
        width={width}
        height={(width * 4) / 3}
      />
      <View style={styles.caption}>
        <Text bold>{handNames[item.hand]}</Text>
        <Text variant="caption" tone="secondary">
          {contents}
        </Text>
      </View>
    </Touchable>
  );
}

type Props = {filter: PoolFilter; onClearFilter: () => void};

export function PoolGrid({filter, onClearFilter}: Props) {
  const pool = usePool(filter);
  useRefetchOnReturn(pool.refetch);
  const room = useColumnWidth() - sizes.margin;
  const columns = Math.max(
    1,
    Math.floor(room / (NARROWEST_TILE + sizes.margin)),
  );
  const failure = pool.error && (
    <PoolFailure error={pool.error} onRetry={pool.refetch} />
  );
  if (!pool.data || pool.isRefetchError) {
    return failure ?? <Loading />;
  }
  return (
    <FlatList
      key={columns}
      data={pool.data}
      numColumns={columns}
      columnWrapperStyle={columns > 1 && styles.row}
      contentContainerStyle={styles.grid}
      initialNumToRender={4}
      windowSize={5}
      renderItem={({item}) => (
        <Tile item={item} width={room / columns - sizes.margin} />
      )}
      onEndReached={() => {
        if (pool.hasNextPage && !pool.isFetching && !pool.error) {
          void pool.fetchNextPage();
        }
      }}
      refreshing={pool.isRefetching}
      onRefresh={pool.refetch}
      ListFooterComponent={pool.isFetchingNextPage ? <Loading /> : failure}
      ListEmptyComponent={
        filter.hand || filter.lineType ? (
          <StateCard
            icon="filter-alt-off"
            message="No shared palms match these filters."
            action={{title: 'Show all', onPress: onClearFilter}}
          />
        ) : (
          <StateCard
            icon="public"
            message="No palms have been shared yet. To contribute, edit a client and turn on “Contribute palm images”."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: {...column, padding: sizes.margin, gap: sizes.margin},
  row: {gap: sizes.margin},
  tile: {borderRadius: sizes.rowRadius, overflow: 'hidden'},
  caption: {paddingHorizontal: sizes.margin, paddingVertical: 6},
});
