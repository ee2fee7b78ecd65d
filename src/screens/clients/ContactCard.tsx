import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {ageOn, ageText} from '../../../rules/ages';
import {today} from '../../../rules/dates';
import {clientName, counted} from '../../../rules/labels';
import {dialString} from '../../../rules/phone';
import {isBlank} from '../../../rules/text';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTask} from '../../context/feedback';
import {useChildren} from '../../context/records';
import {sizes} from '../../theme';
import type {Client} from '../../types/records';
import {dateText} from '../../utils/dateText';
import {opening} from '../../utils/opening';
import {ConflictNotice} from '../shared/ConflictNotice';
import {Photo} from '../shared/Photo';
import {SyncBadge} from '../shared/SyncBadge';

function facts({birthDate, dominantHand, contributeEnabled}: Client) {
  const age = ageOn(birthDate, today());
  return [
    birthDate && age && `Age ${ageText(age)}, born ${dateText(birthDate)}`,
    dominantHand && (dominantHand === 'left' ? 'Left-handed' : 'Right-handed'),
    contributeEnabled && 'Palms shared with the pool',
  ]
    .filter(Boolean)
    .join('\n');
}

function ContextNotes({notes}: {notes: string}) {
  const [whole, setWhole] = useState(false);
  return (
    <Touchable
      aria-expanded={whole}
      accessibilityHint="Shows all of the context notes"
      onPress={() => setWhole(!whole)}
      style={styles.notes}>
      <Text numberOfLines={whole ? undefined : 2} style={styles.texts}>
        {whole ? notes : opening(notes)}
      </Text>
      <Icon name={whole ? 'expand-less' : 'expand-more'} />
    </Touchable>
  );
}

/** Who the client is, and what about the record needs attention. */
export function ContactCard({client}: {client: Client}) {
  const navigation = useNavigation();
  const {run} = useTask('Couldn’t start the call');
  const {id: clientId, phone} = client;
  const pending = (useChildren('submission', clientId).data ?? []).filter(
    ({status}) => status === 'pending',
  ).length;
  const known = facts(client);
  return (
    <View style={styles.stack}>
      <Card gap={4} style={styles.card}>
        <View style={styles.row}>
          <Photo
            storageKey={client.facePhotoKey}
            icon="person"
            style={styles.avatar}
          />
          <View style={styles.texts}>
            <Text variant="title" bold>
              {clientName(client)}
            </Text>
            {phone ? <Text selectable>{phone}</Text> : null}
            {known ? (
              <Text variant="caption" tone="secondary">
                {known}
              </Text>
            ) : null}
          </View>
          {client.syncState !== 'synced' && (
            <SyncBadge kind="client" record={client} />
          )}
          {phone ? (
            <IconButton
              icon="call"
              label="Call"
              onPress={() =>
                run(() => Linking.openURL(`tel:${dialString(phone)}`))
              }
            />
          ) : null}
        </View>
        {!isBlank(opening(client.contextNotes)) && (
          <ContextNotes notes={client.contextNotes} />
        )}
      </Card>
      {client.isDraft && (
        <Notice
          kind="warning"
          icon="badge"
          message="Details needed"
          action={{
            title: 'Add details',
            onPress: () => navigation.navigate('ClientEdit', {clientId}),
          }}
        />
      )}
      {pending > 0 && (
        <Notice
          icon="move-to-inbox"
          message={`${counted(pending, 'photo')} sent by the client`}
          action={{
            title: 'Open inbox',
            onPress: () => navigation.navigate('IntakeInbox', {clientId}),
          }}
        />
      )}
      <ConflictNotice kind="client" record={client} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: 8},
  card: {padding: sizes.margin},
  row: {flexDirection: 'row', alignItems: 'center', gap: sizes.margin},
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: sizes.avatar,
  },
  texts: {flex: 1},
  notes: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
