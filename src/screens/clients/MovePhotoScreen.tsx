import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clientName, counted} from '../../../rules/labels';
import {isBlank} from '../../../rules/text';
import {Button, ButtonRow} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {ToggleRow} from '../../components/Rows';
import {Notice, StateCard, Unavailable} from '../../components/States';
import {Text} from '../../components/Text';
import {toast, useTask} from '../../context/feedback';
import {useChildren, useRecord} from '../../context/records';
import {useServices} from '../../context/services';
import {useOnline} from '../../context/session';
import {useRemove} from '../../context/useRemove';
import {column, sizes} from '../../theme';
import type {ClientSummary, PalmImage} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {KeepOutToggle} from '../shared/KeepOutToggle';
import {ClientSearch} from './ClientSearch';

/** Offers to delete a draft that holds nothing any more. */
function useDraftTidying() {
  const {records} = useServices();
  const online = useOnline();
  const remove = useRemove();
  return async (clientId: string) => {
    const [draft, ...children] = await Promise.all([
      records.get('client', clientId),
      records.children('image', clientId),
      records.children('event', clientId),
      records.children('submission', clientId),
      records.children('link', clientId),
    ]);
    const empty =
      draft?.isDraft &&
      isBlank(draft.contextNotes) &&
      !draft.facePhotoKey &&
      !draft.birthDate &&
      children.every(list => list.length === 0);
    if (empty && online) {
      await remove('client', clientId, {
        title: 'Remove the empty draft?',
        message: 'The draft that this came from now holds nothing.',
      });
    }
  };
}

type MoveProps = {
  image: PalmImage;
  target: ClientSummary;
  onCancel: () => void;
  onMoved: () => void;
};

function MoveDialog({image, target, onCancel, onMoved}: MoveProps) {
  const {records} = useServices();
  const {run, busy} = useTask('Couldn’t move the photo');
  const source = useRecord('client', image.clientId).data;
  const destination = useRecord('client', target.id).data;
  const others = (useChildren('image', image.clientId).data ?? []).filter(
    ({id}) => id !== image.id,
  );
  const [withOthers, setWithOthers] = useState(false);
  const [keptOut, setKeptOut] = useState(image.keepOutOfPool);

  const move = () =>
    run(async () => {
      await records.save(
        ...[image, ...(withOthers ? others : [])].map(
          ({id, keepOutOfPool}) => ({
            kind: 'image' as const,
            id,
            fields: {
              clientId: target.id,
              keepOutOfPool: keptOut || (id !== image.id && keepOutOfPool),
            },
          }),
        ),
      );
      onMoved();
    });

  return (
    <Dialog
      title={`Move to ${clientName(target)}?`}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button kind="outline" title="Cancel" onPress={onCancel} />
          <Button
            title="Move"
            loading={busy}
            disabled={!destination}
            onPress={move}
          />
        </ButtonRow>
      }>
      <Text>Its lines and notes go with it.</Text>
      {source?.isDraft && others.length > 0 && (
        <ToggleRow
          title={`Also move the draft’s ${counted(others.length, 'other photo')}`}
          value={withOthers}
          onChange={setWithOthers}
        />
      )}
      {destination?.contributeEnabled && (
        <KeepOutToggle value={keptOut} onChange={setKeptOut} />
      )}
    </Dialog>
  );
}

export function MovePhotoScreen({route, navigation}: ScreenProps<'MovePhoto'>) {
  const query = useRecord('image', route.params.imageId);
  const tidyDraft = useDraftTidying();
  const {run} = useTask('Couldn’t remove the draft');
  const [target, setTarget] = useState<ClientSummary>();
  const image = query.data;
  if (!image) {
    return <Unavailable query={query} what="photo" />;
  }

  function showMoved(to: ClientSummary, fromId: string) {
    setTarget(undefined);
    toast(`Moved to ${clientName(to)}`);
    navigation.reset({
      index: 1,
      routes: [
        {name: 'Home'},
        {name: 'ClientDetail', params: {clientId: to.id}},
      ],
    });
    void run(() => tidyDraft(fromId));
  }

  return (
    <>
      <ClientSearch
        exceptId={image.clientId}
        onChoose={setTarget}
        empty={
          <StateCard
            icon="people"
            message="There is no other client to move it to."
            action={{title: 'Go back', onPress: navigation.goBack}}
          />
        }>
        <View style={styles.notice}>
          <Notice message="Whose hand is this?" icon="drive-file-move" />
        </View>
      </ClientSearch>
      {target && (
        <MoveDialog
          image={image}
          target={target}
          onCancel={() => setTarget(undefined)}
          onMoved={() => showMoved(target, image.clientId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {...column, padding: sizes.margin, paddingBottom: 0},
});
