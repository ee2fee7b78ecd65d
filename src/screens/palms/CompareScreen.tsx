import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {ageAtEvent} from '../../../rules/ages';
import {firstPair, pairings, pairWith} from '../../../rules/compare';
import type {Pair} from '../../../rules/compare';
import {dayOf} from '../../../rules/dates';
import {eventsBetween} from '../../../rules/timeline';
import {inLineOrder} from '../../../rules/records';
import {Card} from '../../components/Card';
import {Pill} from '../../components/Choices';
import {StateCard, Unavailable} from '../../components/States';
import {Text} from '../../components/Text';
import {useChildren, useRecord} from '../../context/records';
import {sizes, usePalette} from '../../theme';
import type {PalmImage} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {CanvasLayout} from './CanvasLayout';
import {LengthsCard} from './compare/LengthsCard';
import {Panes, type Side} from './compare/Panes';
import {PhotoChoice} from './compare/PhotoChoice';
import {EventRow, FirstFew} from './EventRow';

const pairingNames = {time: 'Then and now', hands: 'Left and right'};

function headingsOf([a, b]: Pair<PalmImage>): Pair<string> {
  if (a.hand === 'left' && b.hand === 'right') {
    return ['Left', 'Right'];
  }
  return a.hand === b.hand && dayOf(a.takenAt) < dayOf(b.takenAt)
    ? ['Then', 'Now']
    : ['First', 'Second'];
}

function useSide(photo: PalmImage): Side {
  const {data} = useChildren('line', photo.id);
  return useMemo(
    () => ({photo, lines: inLineOrder(data ?? [])}),
    [photo, data],
  );
}

function EventsBetween({pair: [first, second]}: {pair: Pair<PalmImage>}) {
  const navigation = useNavigation();
  const {clientId} = first;
  const birthDate = useRecord('client', clientId).data?.birthDate ?? null;
  const events = eventsBetween(
    first,
    second,
    useChildren('event', clientId).data ?? [],
  );
  return (
    <Card title="Events between these photos" gap={4}>
      <FirstFew items={events} count={20}>
        {event => (
          <EventRow
            key={event.id}
            event={event}
            ages={ageAtEvent(birthDate, event)}
            onPress={() =>
              navigation.navigate('EventEdit', {clientId, eventId: event.id})
            }
          />
        )}
      </FirstFew>
      {events.length === 0 && <Text tone="secondary">None logged.</Text>}
    </Card>
  );
}

type Props = {
  pair: Pair<PalmImage>;
  photos: PalmImage[];
  onChange: (pair: Pair<PalmImage>) => void;
};

function Comparison({pair, photos, onChange}: Props) {
  const palette = usePalette();
  const {height} = useWindowDimensions();
  const [showLines, setShowLines] = useState(true);
  const [first, second] = pair;
  const sides: Pair<Side> = [useSide(first), useSide(second)];
  const headings = headingsOf(pair);
  return (
    <CanvasLayout
      panelHeight={Math.round(height * 0.48)}
      canvas={<Panes sides={sides} showLines={showLines} />}>
      <View style={[styles.choices, {borderColor: palette.border}]}>
        <PhotoChoice
          label="First photo"
          photo={first}
          photos={photos}
          onChange={photo => onChange([photo, second])}
        />
        <PhotoChoice
          label="Second photo"
          photo={second}
          photos={photos}
          onChange={photo => onChange([first, photo])}
        />
      </View>
      <ScrollView
        style={{backgroundColor: palette.background}}
        contentContainerStyle={styles.cards}>
        <View style={styles.pills}>
          {pairings.map(pairing => {
            const other =
              pairWith(second, photos, pairing) ??
              pairWith(first, photos, pairing);
            const chosen =
              headings[0] === (pairing === 'time' ? 'Then' : 'Left');
            return (
              other && (
                <Pill
                  key={pairing}
                  role="radio"
                  title={pairingNames[pairing]}
                  chosen={chosen}
                  onPress={() => chosen || onChange(other)}
                />
              )
            );
          })}
          <Pill
            role="checkbox"
            icon={showLines ? 'visibility' : 'visibility-off'}
            title="Lines"
            chosen={showLines}
            onPress={() => setShowLines(!showLines)}
          />
        </View>
        <LengthsCard sides={sides} headings={headings} />
        {dayOf(first.takenAt) !== dayOf(second.takenAt) && (
          <EventsBetween pair={pair} />
        )}
      </ScrollView>
    </CanvasLayout>
  );
}

export function CompareScreen({navigation, route}: ScreenProps<'Compare'>) {
  const {clientId, imageId} = route.params;
  const query = useChildren('image', clientId);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const photos = query.data;
  if (!photos) {
    return <Unavailable query={query} what="client" />;
  }
  const [first, second] = chosenIds.map(id =>
    photos.find(photo => photo.id === id),
  );
  const pair: Pair<PalmImage> | null =
    first && second ? [first, second] : firstPair(photos, imageId);
  return pair ? (
    <Comparison
      pair={pair}
      photos={photos}
      onChange={next => setChosenIds(next.map(photo => photo.id))}
    />
  ) : (
    <StateCard
      icon="compare"
      message="Comparing takes two photos. Add another to this client."
      action={{title: 'Back to the client', onPress: navigation.goBack}}
    />
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', borderBottomWidth: 1},
  cards: {padding: sizes.margin, paddingTop: 4, gap: 6},
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
