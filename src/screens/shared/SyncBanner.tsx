import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {counted} from '../../../rules/labels';
import {Notice} from '../../components/States';
import {useSyncCounts} from '../../context/records';
import {useServices} from '../../context/services';
import {useOnline, useSession, useSyncStatus} from '../../context/session';
import {column, sizes} from '../../theme';

function RestoreNotice({
  fraction,
  problem,
}: {
  fraction: number;
  problem: string | null;
}) {
  const {sync} = useServices();
  if (problem) {
    return (
      <Notice
        kind="warning"
        message={`Not all your records are on this device yet. ${problem}`}
        action={{title: 'Try again', onPress: sync.now}}
      />
    );
  }
  const percent = Math.floor(fraction * 100);
  return (
    <Notice
      icon="cloud-download"
      message={`Restoring your records… ${percent}%`}
    />
  );
}

/** What the practitioner should know about syncing; nothing when all is well. */
export function SyncBanner() {
  const navigation = useNavigation();
  const expired = useSession(({status}) => status === 'expired');
  const restoring = useSyncStatus(status => status.restoring);
  const problem = useSyncStatus(status => status.problem);
  const online = useOnline();
  const {failed = 0, recovered = 0} = useSyncCounts().data ?? {};

  const starting = restoring === 0 && !problem;
  if (
    online &&
    !expired &&
    (restoring === null || starting) &&
    failed + recovered === 0
  ) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {expired ? (
        <Notice
          kind="warning"
          message="Your sign-in has expired. Your work is kept on this device."
          action={{
            title: 'Sign in again',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      ) : restoring !== null ? (
        <RestoreNotice fraction={restoring} problem={problem} />
      ) : (
        !online && (
          <Notice
            icon="cloud-off"
            message="Offline. Your work is saved here, and syncs when you reconnect."
          />
        )
      )}
      {failed > 0 && (
        <Notice
          kind="error"
          message={`The server refused ${counted(failed, 'change')}.`}
          action={{
            title: 'See why',
            onPress: () => navigation.navigate('Uploads'),
          }}
        />
      )}
      {recovered > 0 && (
        <Notice
          kind="warning"
          icon="restore"
          message="Some of your work was on records that another device deleted."
          action={{
            title: 'Recovered',
            onPress: () => navigation.navigate('Recovered'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {...column, gap: 8, padding: sizes.margin, paddingBottom: 0},
});
