import {StackActions, useNavigation} from '@react-navigation/native';
import {comparePhotos} from '../../../rules/timeline';
import {IconRow} from '../../components/Rows';
import {useChildren, useClientLines} from '../../context/records';
import type {LifeEvent} from '../../types/records';
import {dayText} from '../../utils/dateText';

/** Opens the latest photo that has an age timeline, with the event highlighted. */
export function ShowOnPalm({event}: {event: LifeEvent}) {
  const navigation = useNavigation();
  const lines = useClientLines(event.clientId).data ?? [];
  const timed = new Set(
    lines.filter(line => line.timelineEnabled).map(line => line.palmImageId),
  );
  const latest = (useChildren('image', event.clientId).data ?? [])
    .filter(({id}) => timed.has(id))
    .sort(comparePhotos)
    .at(-1);
  return (
    <IconRow
      icon="front-hand"
      title="Show on palm"
      tone={latest ? undefined : 'secondary'}
      detail={
        latest
          ? `On the photo of ${dayText(latest.takenAt)}`
          : 'First give a measured line an age timeline.'
      }
      onPress={
        latest &&
        (() =>
          navigation.dispatch(
            StackActions.push('PalmViewer', {
              imageId: latest.id,
              eventId: event.id,
            }),
          ))
      }
    />
  );
}
