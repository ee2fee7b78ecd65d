import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {clientName} from '../../../rules/labels';
import {Chip} from '../../components/States';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes, usePalette} from '../../theme';
import type {ClientSummary} from '../../types/records';
import {localDayText} from '../../utils/dateText';
import {Photo} from '../shared/Photo';
import {SyncBadge} from '../shared/SyncBadge';

type Props = {client: ClientSummary; onPress: (client: ClientSummary) => void};

export const ClientRow = memo(function Row({client, onPress}: Props) {
  const palette = usePalette();
  const {isDraft, pendingSubmissions, phone} = client;
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: palette.card, borderColor: palette.border},
      ]}>
      <Touchable onPress={() => onPress(client)} style={styles.row}>
        <Photo
          storageKey={client.thumbnailKey}
          icon="person"
          style={styles.thumbnail}
        />
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={1}>
            {clientName(client)}
          </Text>
          {phone ? <Text numberOfLines={1}>{phone}</Text> : null}
          <Text variant="caption" tone="secondary">
            Last visit {localDayText(client.lastVisitAt)}
          </Text>
          {(isDraft || pendingSubmissions > 0) && (
            <View style={styles.chips}>
              {isDraft && <Chip title="Details needed" />}
              {pendingSubmissions > 0 && (
                <Chip
                  kind="primary"
                  title={`${pendingSubmissions} new in inbox`}
                />
              )}
            </View>
          )}
        </View>
      </Touchable>
      {client.syncState !== 'synced' && (
        <View style={styles.badge}>
          <SyncBadge kind="client" record={client} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: sizes.rowRadius,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: sizes.margin,
  },
  thumbnail: {width: sizes.avatar, height: sizes.avatar},
  texts: {flex: 1},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 2},
  badge: {paddingRight: sizes.margin},
});
