import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ageAtEvent} from '../../../../rules/ages';
import {counted} from '../../../../rules/labels';
import {eventsAround} from '../../../../rules/timeline';
import {Card} from '../../../components/Card';
import {HandChoice} from '../../../components/HandChoice';
import {IconRow} from '../../../components/Rows';
import {FieldLabel, Text} from '../../../components/Text';
import {useTask} from '../../../context/feedback';
import {useRecord} from '../../../context/records';
import {useServices} from '../../../context/services';
import {useRemove} from '../../../context/useRemove';
import type {LifeEvent} from '../../../types/records';
import {TurnPhotoButtons} from '../../capture/TurnPhotoButtons';
import {KeepOutToggle} from '../../shared/KeepOutToggle';
import {SyncBadge} from '../../shared/SyncBadge';
import {EventRow} from '../EventRow';
import type {Palm} from '../usePalm';
import {PhotoDate} from './PhotoDate';
import {PhotoNotes} from './PhotoNotes';

const eventsEachSide = 3;

function EventsAround({image, events, birthDate}: Palm) {
  const navigation = useNavigation();
  const {before, after} = useMemo(
    () => eventsAround(image, events),
    [image, events],
  );
  const side = (title: string, listed: LifeEvent[]) =>
    listed.length > 0 && (
      <View role="group" aria-label={title}>
        <FieldLabel>{title}</FieldLabel>
        {listed.map(event => (
          <EventRow
            key={event.id}
            event={event}
            ages={ageAtEvent(birthDate, event)}
            onPress={() =>
              navigation.navigate('EventEdit', {
                clientId: image.clientId,
                eventId: event.id,
              })
            }
          />
        ))}
      </View>
    );
  return (
    <Card title="Around this photo" gap={8}>
      {side('Just before', before.slice(-eventsEachSide))}
      {side('Just after', after.slice(0, eventsEachSide))}
    </Card>
  );
}

/** Everything about the photo except its lines. */
export const PhotoDetails = memo(function Details({
  onReplaced,
  ...palm
}: Palm & {onReplaced: (imageId: string) => void}) {
  const {image, lines, events, photos} = palm;
  const {id, clientId} = image;
  const navigation = useNavigation();
  const {records} = useServices();
  const {run} = useTask('Couldn’t save the change');
  const contributing = useRecord('client', clientId).data?.contributeEnabled;
  const remove = useRemove();

  async function deletePhoto() {
    const withLines =
      lines.length > 0 ? ` and ${counted(lines.length, 'measured line')}` : '';
    const gone = await remove('image', id, {
      title: 'Delete this photo?',
      message: `It will be deleted for good, with its notes${withLines}.`,
    });
    if (gone) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Card>
        <PhotoNotes image={image} />
      </Card>
      {events.length > 0 && <EventsAround {...palm} />}
      <Card gap={8}>
        <View style={styles.heading}>
          <Text role="heading" variant="title" bold>
            Photo
          </Text>
          <SyncBadge kind="image" record={image} />
        </View>
        <HandChoice
          value={image.hand}
          onChange={hand =>
            run(() => records.save({kind: 'image', id, fields: {hand}}))
          }
        />
        <PhotoDate image={image} />
        {contributing && (
          <KeepOutToggle
            value={image.keepOutOfPool}
            onChange={keepOutOfPool =>
              run(() =>
                records.save({kind: 'image', id, fields: {keepOutOfPool}}),
              )
            }
          />
        )}
        <TurnPhotoButtons image={image} onReplaced={onReplaced} />
        {photos.length > 1 && (
          <IconRow
            icon="compare"
            title="Compare"
            onPress={() =>
              navigation.navigate('Compare', {clientId, imageId: id})
            }
          />
        )}
        <IconRow
          icon="drive-file-move-outline"
          title="Move to another client"
          onPress={() => navigation.navigate('MovePhoto', {imageId: id})}
        />
        <IconRow
          icon="delete-outline"
          tone="errorText"
          title="Delete photo"
          right={null}
          onPress={deletePhoto}
        />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
