import {StyleSheet, View} from 'react-native';
import type {Kind} from '../../../rules/records';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTask} from '../../context/feedback';
import {useServices} from '../../context/services';
import {useSyncStatus} from '../../context/session';
import {sizes, usePalette} from '../../theme';
import type {SyncState} from '../../types/records';

const looks = {
  local: {icon: 'smartphone', tone: 'secondary'},
  uploading: {icon: 'cloud-upload', tone: 'primaryText'},
  synced: {icon: 'cloud-done', tone: 'secondary'},
  failed: {icon: 'refresh', tone: 'errorText'},
} as const;

type Props = {
  kind: Kind;
  /** For a tile too narrow for the longest word with its icon. */
  narrow?: boolean;
  record: {id: string; syncState: SyncState; conflicts?: unknown[]};
};

/** Lists show the badge only where it has news. */
export const needsBadge = ({syncState, conflicts}: Props['record']) =>
  syncState !== 'synced' || Boolean(conflicts?.length);

/** Where a record stands with the server. A failed one is a button that retries. */
export function SyncBadge({
  kind,
  narrow,
  record: {id, syncState, conflicts},
}: Props) {
  const palette = usePalette();
  const {sync} = useServices();
  const {run} = useTask('Couldn’t retry');
  const onWire = useSyncStatus(({sending}) => sending.includes(id));
  const state = onWire && syncState === 'local' ? 'uploading' : syncState;
  const {icon, tone} = looks[state];

  if (state === 'synced' && conflicts?.length) {
    return (
      <View style={[styles.badge, {backgroundColor: palette.warning}]}>
        <Icon name="call-split" size={14} tone="onWarning" />
        <Text variant="caption" tone="onWarning">
          2 versions
        </Text>
      </View>
    );
  }
  // Nearly everything is synced nearly always, so that state is an icon alone.
  const badge = (
    <View
      {...(state === 'synced' && {role: 'img', 'aria-label': state})}
      style={[styles.badge, {backgroundColor: palette.card}]}>
      {!(narrow && state === 'uploading') && (
        <Icon name={icon} size={14} tone={tone} />
      )}
      {state !== 'synced' && (
        <Text variant="caption" tone={tone}>
          {state}
        </Text>
      )}
    </View>
  );
  return state === 'failed' ? (
    <Touchable
      aria-label={`Retry the failed upload of this ${kind}`}
      style={styles.target}
      onPress={() => run(() => sync.retry(id))}>
      {badge}
    </Touchable>
  ) : (
    badge
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 20,
    paddingHorizontal: 4,
    borderRadius: sizes.pillRadius,
  },
  target: {justifyContent: 'center'},
});
