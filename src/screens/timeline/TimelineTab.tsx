import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {today as currentDay} from '../../../rules/dates';
import {timelineEntries} from '../../../rules/timeline';
import {StateCard} from '../../components/States';
import {column, sizes} from '../../theme';
import type {Client, LifeEvent, PalmImage} from '../../types/records';
import {useColumnWidth} from '../../utils/useColumnWidth';
import {ContactCard} from '../clients/ContactCard';
import {LaneFilters, noFilter} from './LaneFilters';
import {layOut, SPINE, type TimelineEntry, type TimelineRow} from './layout';
import {SinceStrip} from './SinceStrip';
import {TimelineRowView} from './TimelineRowView';
import {useJustAdded} from './useJustAdded';

/** Room left above an entry that is scrolled to, for the sticky year and some context. */
const HEADROOM = 120;

const holds = (entry: TimelineEntry, id: string) =>
  entry.kind === 'event'
    ? entry.key === id
    : entry.photos.some(photo => photo.id === id);

function offsetOf(rows: TimelineRow[], id: string) {
  for (const row of rows) {
    const placed =
      row.kind === 'band' && row.placed.find(({entry}) => holds(entry, id));
    if (placed) {
      return row.offset + placed.top;
    }
  }
  return null;
}

type Props = {
  client: Client;
  images: PalmImage[];
  events: LifeEvent[];
  onShowImages: () => void;
};

export function TimelineTab({client, images, events, onShowImages}: Props) {
  const navigation = useNavigation();
  const {birthDate, id: clientId} = client;
  const {fontScale} = useWindowDimensions();
  const laneWidth = (useColumnWidth() - 2 * sizes.margin - SPINE) / 2;
  const today = currentDay();
  const list = useRef<FlatList<TimelineRow>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [filter, setFilter] = useState(noFilter);

  const entries = useMemo(
    () => timelineEntries(images, events),
    [images, events],
  );
  const rows = useMemo(() => {
    const shown =
      filter === noFilter
        ? entries
        : timelineEntries(
            images.filter(({hand}) => [hand, 'all'].includes(filter.hand)),
            events.filter(({type}) => [type, 'all'].includes(filter.type)),
          );
    return layOut(shown, today, {
      laneWidth,
      fontScale,
      hasBirthDate: birthDate !== null,
    });
  }, [entries, images, events, filter, today, laneWidth, fontScale, birthDate]);
  // The list counts its header as row 0.
  const yearRows = useMemo(
    () =>
      rows.flatMap((row, index) => (row.kind === 'year' ? [index + 1] : [])),
    [rows],
  );

  const scrollTo = useCallback(
    (offset: number) =>
      list.current?.scrollToOffset({
        offset: Math.max(0, headerHeight + offset - HEADROOM),
        animated: false,
      }),
    [headerHeight],
  );

  const addedId = useJustAdded(images, events);
  const revealed = useRef(addedId);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || !addedId || revealed.current === addedId) {
      return;
    }
    const offset = offsetOf(rows, addedId);
    if (offset === null) {
      setFilter(noFilter);
      return;
    }
    // The list takes its new length a frame after it is shown again.
    const frame = requestAnimationFrame(() => {
      revealed.current = addedId;
      scrollTo(offset);
    });
    return () => cancelAnimationFrame(frame);
  }, [addedId, focused, rows, scrollTo]);

  const header = (
    <View
      style={styles.header}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setHeaderHeight(layout.height)
      }>
      <ContactCard client={client} />
      {entries.length > 0 && (
        <>
          <SinceStrip
            {...{clientId, entries, today}}
            canCompare={images.length > 1}
            onJump={() => scrollTo(rows.at(-1)?.offset ?? 0)}
          />
          <LaneFilters filter={filter} onChange={setFilter} />
        </>
      )}
    </View>
  );

  const empty =
    entries.length === 0 ? (
      <StateCard
        icon="timeline"
        message="Nothing here yet. Add a palm image or a life event, and they will line up by date."
        action={{
          title: 'Photograph a hand',
          onPress: () => navigation.navigate('Capture', {clientId}),
        }}
      />
    ) : (
      <StateCard
        icon="filter-list"
        message="Nothing matches these filters."
        action={{title: 'Show everything', onPress: () => setFilter(noFilter)}}
      />
    );

  return (
    <FlatList
      ref={list}
      testID="timeline"
      data={rows}
      renderItem={({item}) => (
        <TimelineRowView row={item} {...{laneWidth, birthDate, onShowImages}} />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index]?.height ?? 0,
        offset: headerHeight + (rows[index]?.offset ?? 0),
      })}
      stickyHeaderIndices={yearRows}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
      // Android drops sticky headings that it has clipped.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: {...column, padding: sizes.margin, paddingBottom: 0, gap: 8},
  content: {paddingBottom: sizes.padding},
});
