import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  ageAtEvent,
  ageOn,
  ageText,
  isBeforeBirth,
  type AgeRange,
} from '../../../rules/ages';
import {precisionOf} from '../../../rules/dates';
import {eventTitle, eventTypeNames} from '../../../rules/labels';
import type {Happening, Visit} from '../../../rules/timeline';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes, usePalette} from '../../theme';
import type {LifeEvent, PalmImage} from '../../types/records';
import {dateText, whenText} from '../../utils/dateText';
import {opening} from '../../utils/opening';
import {PalmThumbnail} from '../shared/PalmThumbnail';
import {SyncBadge} from '../shared/SyncBadge';
import {
  CARD_PADDING,
  isGuessed,
  PHOTOS_SHOWN,
  TILE_GAP,
  tileSize,
  visitNote,
  type Placed,
} from './layout';

type CardProps = Pick<Placed, 'titleLines' | 'noteLines'> & {
  birthDate: string | null;
};

function ageLine(age: AgeRange | null, birthDate: string | null, date: string) {
  if (age) {
    return `Age ${ageText(age)}`;
  }
  return isBeforeBirth(birthDate, date) ? 'Before birth' : '';
}

const Caption = ({
  text,
  lines = 1,
  quiet = true,
}: {
  text: string | false;
  lines?: number;
  quiet?: boolean;
}) =>
  text ? (
    <Text
      variant="caption"
      tone={quiet ? 'secondary' : 'text'}
      numberOfLines={lines}>
      {text}
    </Text>
  ) : null;

export function VisitCard({
  visit,
  birthDate,
  noteLines,
  laneWidth,
  onShowImages,
}: CardProps & {
  visit: Visit<PalmImage>;
  laneWidth: number;
  onShowImages: () => void;
}) {
  const palette = usePalette();
  const {photos, date} = visit;
  const hidden = photos.length - PHOTOS_SHOWN;
  return (
    <View
      role="group"
      aria-label={`Visit, ${dateText(date)}`}
      style={[
        styles.card,
        {backgroundColor: palette.card, borderColor: palette.border},
      ]}>
      <Text bold numberOfLines={1} adjustsFontSizeToFit>
        {dateText(date)}
      </Text>
      <Caption text={isGuessed(visit) && 'Date guessed'} />
      <Caption text={ageLine(ageOn(birthDate, date), birthDate, date)} />
      <View style={styles.tiles}>
        {photos.slice(0, PHOTOS_SHOWN).map(photo => (
          <PalmThumbnail
            key={photo.id}
            image={photo}
            {...tileSize(photos.length, laneWidth)}
          />
        ))}
      </View>
      {hidden > 0 && (
        <Button kind="clear" title={`${hidden} more`} onPress={onShowImages} />
      )}
      <Caption text={visitNote(visit)} lines={noteLines} quiet={false} />
    </View>
  );
}

export function EventCard({
  happening,
  birthDate,
  titleLines,
  noteLines,
}: CardProps & {happening: Happening<LifeEvent>}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const {event, date} = happening;
  const approximate = precisionOf(date) !== 'day';
  const title = eventTitle(event);
  const type = eventTypeNames[event.type];
  const when = whenText(date);
  const age = ageLine(ageAtEvent(birthDate, event), birthDate, date);
  const note = opening(event.note);
  const conflict = event.conflicts.length > 0 && 'Has another version';
  return (
    <View style={styles.fitted}>
      <Touchable
        aria-label={[title, when, age, conflict, note, type !== title && type]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('EventEdit', {
            clientId: event.clientId,
            eventId: event.id,
          })
        }
        style={[
          styles.card,
          approximate && styles.approximate,
          {
            backgroundColor: palette.card,
            borderColor: approximate ? palette.secondary : palette.border,
          },
        ]}>
        <Text bold numberOfLines={titleLines}>
          {title}
        </Text>
        <Caption text={when} lines={2} />
        <Caption text={age} />
        {conflict && (
          <Text variant="caption" bold tone="errorText" numberOfLines={1}>
            {conflict}
          </Text>
        )}
        <Caption text={note} lines={noteLines} quiet={false} />
      </Touchable>
      {event.syncState !== 'synced' && (
        <View style={styles.badge}>
          <SyncBadge kind="event" record={event} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    padding: CARD_PADDING,
    borderWidth: 1,
    borderRadius: sizes.rowRadius,
    overflow: 'hidden',
  },
  fitted: {flexShrink: 1},
  approximate: {borderStyle: 'dashed'},
  // The slack keeps rounding from wrapping the second tile.
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TILE_GAP,
    marginVertical: TILE_GAP,
    marginRight: -2,
  },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: -8,
    pointerEvents: 'box-none',
  },
});
