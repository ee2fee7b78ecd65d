import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ageAtEvent} from '../../../../rules/ages';
import {agesCovered, alongText} from '../../../../rules/geometry';
import {eventTitle} from '../../../../rules/labels';
import {eventsNear} from '../../../../rules/moments';
import {Button, IconButton} from '../../../components/Button';
import type {LifeTrace} from '../../../components/canvas/shapes';
import {Card} from '../../../components/Card';
import {EventIcon} from '../../../components/EventIcon';
import {Text} from '../../../components/Text';
import {EventRow, whenText} from '../EventRow';
import type {Palm} from '../usePalm';
import {whereOnLines} from './EventsOnLines';
import {ageAndYear, locate, type Reading} from './reading';

type Props = {
  palm: Palm;
  traces: LifeTrace[];
  reading: Reading;
  onRead: (reading: Reading | null) => void;
};

function AgeCard({palm, traces, reading, onRead}: Props) {
  const navigation = useNavigation();
  const found = locate(reading, traces);
  if (!found) {
    return null;
  }
  const {trace, scale, age, fraction} = found;
  const {min, max} = agesCovered(scale);
  const step = (by: number) => onRead({lineId: trace.line.id, age: age + by});
  return (
    <Card gap={4} style={styles.card}>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.texts}>
          <Text variant="section">{ageAndYear(age, palm.birthDate)}</Text>
          <Text variant="caption" tone="secondary">
            {alongText(trace.line, fraction)}
          </Text>
        </View>
        <IconButton
          icon="remove-circle-outline"
          label="A year earlier"
          disabled={age <= min}
          onPress={() => step(-1)}
        />
        <IconButton
          icon="add-circle-outline"
          label="A year later"
          disabled={age >= max}
          onPress={() => step(1)}
        />
        <IconButton
          icon="close"
          label="Close reading"
          tone="secondary"
          onPress={() => onRead(null)}
        />
      </View>
      {eventsNear(palm.moments, age)
        .slice(0, 5)
        .map(event => (
          <EventRow
            key={event.id}
            event={event}
            ages={ageAtEvent(palm.birthDate, event)}
            onPress={() => onRead({eventId: event.id})}
          />
        ))}
      <Button
        kind="outline"
        icon="add"
        title={`Add an event at age ${age}`}
        onPress={() =>
          navigation.navigate('EventEdit', {clientId: palm.image.clientId, age})
        }
      />
      {!palm.birthDate && (
        <Text variant="caption" tone="secondary">
          With the client’s birth date, the calendar year shows too.
        </Text>
      )}
    </Card>
  );
}

/** The age or event that was touched on the palm. */
export function ReadingCard(props: Props) {
  const {palm, traces, reading, onRead} = props;
  const navigation = useNavigation();
  if ('age' in reading) {
    return <AgeCard {...props} />;
  }
  const event = palm.events.find(({id}) => id === reading.eventId);
  if (!event) {
    return null;
  }
  return (
    <Card gap={4} style={styles.card}>
      <View style={styles.row}>
        <EventIcon type={event.type} size={36} />
        <View aria-live="polite" style={[styles.texts, styles.afterIcon]}>
          <Text variant="dialog">{eventTitle(event)}</Text>
          <Text tone="secondary">
            {whenText(event, ageAtEvent(palm.birthDate, event))}
          </Text>
        </View>
        <IconButton
          icon="edit"
          label="Edit event"
          onPress={() =>
            navigation.navigate('EventEdit', {
              clientId: event.clientId,
              eventId: event.id,
            })
          }
        />
        <IconButton
          icon="close"
          label="Close reading"
          tone="secondary"
          onPress={() => onRead(null)}
        />
      </View>
      {event.note !== '' && <Text numberOfLines={8}>{event.note}</Text>}
      <Text variant="caption" tone="secondary">
        {whereOnLines(event, palm.birthDate, traces).text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 8},
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  texts: {flex: 1},
  afterIcon: {marginLeft: 10},
});
