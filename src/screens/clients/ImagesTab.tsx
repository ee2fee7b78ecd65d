import {useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {counted, handNames} from '../../../rules/labels';
import type {Hand} from '../../../rules/records';
import {comparePhotos} from '../../../rules/timeline';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTask} from '../../context/feedback';
import {useServices} from '../../context/services';
import {column, sizes, usePalette} from '../../theme';
import type {Client, PalmImage} from '../../types/records';
import {dayText} from '../../utils/dateText';
import {useColumnWidth} from '../../utils/useColumnWidth';
import {useAddPhotos} from '../capture/useAddPhotos';
import {PalmThumbnail} from '../shared/PalmThumbnail';
import {ContactCard} from './ContactCard';

const GAP = 8;
const NARROWEST_TILE = 92;

/** A null tile adds a photo. */
type GridRow = {
  key: string;
  hand: Hand;
  heading?: string;
  tiles: (PalmImage | null)[];
};

function gridRows(images: PalmImage[], across: number): GridRow[] {
  const newestFirst = [...images].sort((a, b) => comparePhotos(b, a));
  return (['unknown', 'left', 'right'] as const).flatMap(hand => {
    const own = newestFirst.filter(image => image.hand === hand);
    const tiles = hand === 'unknown' ? own : [...own, null];
    return Array.from({length: Math.ceil(tiles.length / across)}, (_, row) => ({
      key: `${hand}${row}`,
      hand,
      heading: row === 0 ? counted(own.length, 'photo') : undefined,
      tiles: tiles.slice(row * across, (row + 1) * across),
    }));
  });
}

function LeftOrRight({image}: {image: PalmImage}) {
  const {records} = useServices();
  const {run} = useTask('Couldn’t save the hand');
  const set = (hand: Hand) =>
    run(() => records.save({kind: 'image', id: image.id, fields: {hand}}));
  return (
    <View style={styles.choice}>
      <Button
        kind="outline"
        title="Left"
        onPress={() => set('left')}
        style={styles.hand}
      />
      <Button
        kind="outline"
        title="Right"
        onPress={() => set('right')}
        style={styles.hand}
      />
    </View>
  );
}

export function ImagesTab({
  client,
  images,
}: {
  client: Client;
  images: PalmImage[];
}) {
  const palette = usePalette();
  const addPhotos = useAddPhotos(client.id);
  const room = useColumnWidth() - 2 * sizes.margin;
  const across = Math.min(4, Math.floor((room + GAP) / (NARROWEST_TILE + GAP)));
  const width = (room + GAP) / across - GAP;
  const tile = {width, height: width * 1.25};
  const rows = useMemo(() => gridRows(images, across), [images, across]);

  const renderTile = (image: PalmImage | null, hand: Hand) =>
    image ? (
      <View key={image.id} style={[styles.tile, {width}]}>
        <PalmThumbnail image={image} {...tile} />
        <Text center variant="caption" tone="secondary">
          {dayText(image.takenAt)}
        </Text>
        {hand === 'unknown' && <LeftOrRight image={image} />}
      </View>
    ) : (
      <Touchable
        key="add"
        aria-label={`Add ${handNames[hand].toLowerCase()}`}
        onPress={() => addPhotos(hand)}
        style={[styles.add, tile, {borderColor: palette.secondary}]}>
        <Icon name="add-a-photo" tone="primaryText" />
        <Text variant="caption" tone="primaryText">
          Add
        </Text>
      </Touchable>
    );

  return (
    <FlatList
      data={rows}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ContactCard client={client} />}
      renderItem={({item: {hand, heading, tiles}}) => (
        <View>
          {heading !== undefined && (
            <View style={styles.heading}>
              <Text role="heading" variant="title" bold>
                {handNames[hand]}
              </Text>
              <Text variant="caption" tone="secondary">
                {hand === 'unknown' ? 'Which hand is it?' : heading}
              </Text>
            </View>
          )}
          <View style={styles.row}>
            {tiles.map(image => renderTile(image, hand))}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {...column, padding: sizes.margin, gap: GAP},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingVertical: 6,
  },
  row: {flexDirection: 'row', gap: GAP},
  tile: {gap: 2},
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: sizes.rowRadius,
  },
  choice: {gap: 4},
  hand: {minWidth: sizes.touch},
});
