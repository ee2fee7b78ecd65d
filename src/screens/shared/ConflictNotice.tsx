import {Image, ScrollView, StyleSheet, View} from 'react-native';
import type {Conflict} from '../../../rules/contract';
import {clientName} from '../../../rules/labels';
import type {EditableKind} from '../../../rules/records';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useTask} from '../../context/feedback';
import {usePhotoUri, useRecord} from '../../context/records';
import {useServices} from '../../context/services';
import {sizes, usePalette} from '../../theme';
import {bothVersions, describeVersion} from '../../utils/versionText';
import {askToContribute} from './askToContribute';

type Props = {
  kind: EditableKind;
  record: {id: string; conflicts: Conflict[]};
};

function OtherClient({id}: {id: string}) {
  const {data: client} = useRecord('client', id);
  return <Text>{client ? clientName(client) : 'A deleted client'}</Text>;
}

function OtherFace({storageKey}: {storageKey: string}) {
  const {data: uri} = usePhotoUri(storageKey, 'thumb');
  return (
    <Image
      aria-label="The other face photo"
      source={uri ? {uri} : undefined}
      style={styles.face}
    />
  );
}

function OtherVersion({kind, record, conflict}: Props & {conflict: Conflict}) {
  const palette = usePalette();
  const {records, sync} = useServices();
  const {run, busy} = useTask('Couldn’t save your choice');
  const {values} = conflict;
  const {facePhotoKey, clientId} = values as Record<string, string | null>;
  const {label, text} = describeVersion(values);
  const both = bothVersions(record, values);

  const settle = (fields?: Conflict['values']) =>
    records.settle(kind, record.id, conflict.id, fields);
  async function takeIt() {
    if (facePhotoKey) {
      await sync.photoUri(facePhotoKey, 'full');
      return records.settleFace(record.id, conflict.id, facePhotoKey);
    }
    if (facePhotoKey === null) {
      await records.setFace(record.id, null);
      return settle();
    }
    const joinsPool =
      kind === 'image' &&
      clientId &&
      (await records.get('client', clientId))?.contributeEnabled;
    const keptOut = joinsPool && !(await askToContribute(1));
    return settle(keptOut ? {...values, keepOutOfPool: true} : values);
  }
  const choice = (title: string, task: () => Promise<void>) => (
    <Button
      kind="clear"
      title={title}
      disabled={busy}
      onPress={() => run(task)}
    />
  );

  return (
    <View style={[styles.notice, {backgroundColor: palette.warningTint}]}>
      <View style={styles.heading}>
        <Icon name="call-split" size={20} tone="text" />
        <Text bold>Another version</Text>
        <Text style={styles.label}>{label}</Text>
      </View>
      <ScrollView
        nestedScrollEnabled
        style={[styles.version, {backgroundColor: palette.card}]}
        contentContainerStyle={styles.versionContent}>
        {facePhotoKey ? (
          <OtherFace storageKey={facePhotoKey} />
        ) : clientId ? (
          <OtherClient id={clientId} />
        ) : (
          <Text selectable>{text}</Text>
        )}
      </ScrollView>
      <View style={styles.choices}>
        {choice('Use this', takeIt)}
        {both && choice('Keep both', () => settle(both))}
        {choice('Dismiss', () => settle())}
      </View>
    </View>
  );
}

/** What another device wrote in the same place, until the practitioner chooses. */
export const ConflictNotice = (props: Props) =>
  props.record.conflicts.map(conflict => (
    <OtherVersion key={conflict.id} {...props} conflict={conflict} />
  ));

const styles = StyleSheet.create({
  notice: {
    gap: 6,
    padding: sizes.margin,
    paddingBottom: 0,
    borderRadius: sizes.rowRadius,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flex: 1, textAlign: 'right'},
  version: {flexGrow: 0, maxHeight: 160, borderRadius: sizes.rowRadius},
  versionContent: {padding: sizes.margin},
  face: {width: sizes.avatar, height: sizes.avatar, borderRadius: sizes.avatar},
  choices: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
});
