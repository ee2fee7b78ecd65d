import {memo} from 'react';
import {View} from 'react-native';
import {clientName} from '../../../rules/labels';
import {Chip} from '../../components/States';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes, themed} from '../../theme';
import type {ClientSummary} from '../../types/records';
import {localDayText} from '../../utils/dateText';
import {Photo} from '../shared/Photo';
import {SyncBadge} from '../shared/SyncBadge';

const GAP = 8;
const THREE_LINES = 63;

/** Every row is as tall as the next, so the list has none to measure. It includes the gap below. */
export const rowHeight = (fontScale: number) =>
  Math.ceil(Math.max(sizes.avatar, THREE_LINES * fontScale)) +
  2 * (sizes.margin + 1) +
  GAP;

type Props = {
  client: ClientSummary;
  fontScale: number;
  onPress: (client: ClientSummary) => void;
};

export const ClientRow = memo(function Row({
  client,
  fontScale,
  onPress,
}: Props) {
  const styles = useStyles();
  const {isDraft, pendingSubmissions, phone, syncState} = client;
  const name = (
    <Text variant="title" numberOfLines={1} style={styles.name}>
      {clientName(client)}
    </Text>
  );
  const badge = syncState !== 'synced' && (
    <SyncBadge kind="client" record={client} />
  );
  const failed = syncState === 'failed';
  const row = (
    <Touchable
      onPress={() => onPress(client)}
      style={[
        styles.card,
        failed && styles.besideRetry,
        {height: rowHeight(fontScale) - GAP},
      ]}>
      <Photo
        storageKey={client.thumbnailKey}
        icon="person"
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        {pendingSubmissions > 0 ? (
          <View style={styles.line}>
            {name}
            <Chip kind="primary" title={`${pendingSubmissions} new in inbox`} />
          </View>
        ) : (
          name
        )}
        {isDraft && <Chip title="Details needed" />}
        {phone ? <Text numberOfLines={1}>{phone}</Text> : null}
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {`Last visit ${localDayText(client.lastVisitAt)}`}
        </Text>
      </View>
      {!failed && badge}
    </Touchable>
  );
  // A failed upload's badge is a button, and cannot be inside another.
  return failed ? (
    <View>
      {row}
      <View style={styles.retry}>{badge}</View>
    </View>
  ) : (
    row
  );
});

const useStyles = themed(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: GAP,
    paddingHorizontal: sizes.margin,
    borderWidth: 1,
    borderRadius: sizes.rowRadius,
    backgroundColor: palette.card,
    borderColor: palette.border,
  },
  thumbnail: {width: sizes.avatar, height: sizes.avatar},
  texts: {flex: 1},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  name: {flexShrink: 1},
  besideRetry: {paddingRight: 80},
  retry: {
    position: 'absolute',
    right: 6,
    top: 0,
    bottom: GAP,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
}));
