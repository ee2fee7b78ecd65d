import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {counted, eventTitle} from '../../../rules/labels';
import {sinceLastVisit, timeAgo} from '../../../rules/timeline';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes, usePalette} from '../../theme';
import type {LifeEvent} from '../../types/records';
import {dateText} from '../../utils/dateText';
import {Photo} from '../shared/Photo';
import type {TimelineEntry} from './layout';

const TITLES_SHOWN = 3;

function sinceText(events: LifeEvent[]) {
  if (events.length === 0) {
    return 'No events since.';
  }
  const titles = events.slice(-TITLES_SHOWN).map(eventTitle).join(', ');
  return `${counted(events.length, 'event')} since${events.length > TITLES_SHOWN ? ', lately' : ''}: ${titles}`;
}

type Props = {
  clientId: string;
  entries: TimelineEntry[];
  today: string;
  canCompare: boolean;
  onJump: () => void;
};

/** What the hands looked like last time, and what has happened since. */
export function SinceStrip({
  clientId,
  entries,
  today,
  canCompare,
  onJump,
}: Props) {
  const navigation = useNavigation();
  const palette = usePalette();
  const last = sinceLastVisit(entries, today);
  return (
    <View style={[styles.strip, {backgroundColor: palette.primaryTint}]}>
      {last ? (
        <View style={styles.row}>
          {last.visit.photos.slice(0, 2).map(({id, hand, storageKey}) => (
            <Touchable
              key={id}
              aria-label={`Last photo, ${hand} hand`}
              onPress={() => navigation.navigate('PalmViewer', {imageId: id})}>
              <Photo storageKey={storageKey} style={styles.photo} />
            </Touchable>
          ))}
          <View style={styles.texts}>
            <Text bold>
              {last.photographedToday ? 'Previous' : 'Last'} photos{' '}
              {timeAgo(last.visit.date, today)}
            </Text>
            <Text variant="caption" numberOfLines={3}>
              Taken {dateText(last.visit.date)}. {sinceText(last.events)}
            </Text>
          </View>
        </View>
      ) : (
        <Text bold>No photos of the hands yet</Text>
      )}
      <View style={styles.actions}>
        {canCompare && (
          <Button
            kind="clear"
            icon="compare"
            title="Compare"
            onPress={() => navigation.navigate('Compare', {clientId})}
          />
        )}
        {entries.length > 1 && (
          <Button
            kind="clear"
            icon="south"
            title="Jump to latest"
            onPress={onJump}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    padding: sizes.margin,
    paddingBottom: 0,
    borderRadius: sizes.cardRadius,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  photo: {width: 48, height: 64},
  texts: {flex: 1, marginLeft: 6},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: sizes.margin,
    marginRight: -sizes.margin,
  },
});
