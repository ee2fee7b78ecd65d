import {StyleSheet, View} from 'react-native';
import {clientName} from '../../../rules/labels';
import {withCommas} from '../../../rules/limits';
import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Page} from '../../components/Page';
import {IconRow} from '../../components/Rows';
import {Notice, StateCard, Unavailable} from '../../components/States';
import {Text, type Tone} from '../../components/Text';
import {confirm, useTask} from '../../context/feedback';
import {useSyncCounts, useUploads} from '../../context/records';
import {useServices} from '../../context/services';
import {useSession, useSyncStatus} from '../../context/session';
import type {ScreenProps} from '../../types/routes';
import type {SyncStatus, Upload} from '../../types/sync';

function reasonFor(upload: Upload, status: SyncStatus, expired: boolean) {
  if (expired) {
    return 'Waiting for you to sign in.';
  }
  if (!status.online) {
    return 'Waiting for a connection.';
  }
  if (status.sending.includes(upload.recordId)) {
    return 'Uploading now.';
  }
  return status.delays[upload.id] ?? status.problem ?? 'Waiting its turn.';
}

function UploadRow({upload}: {upload: Upload}) {
  const {sync} = useServices();
  const {run} = useTask('Couldn’t change the upload');
  const expired = useSession(({status}) => status === 'expired');
  const waiting = useSyncStatus(status => reasonFor(upload, status, expired));
  const {title, client, failure} = upload;

  async function discard() {
    const agreed = await confirm({
      title: 'Discard this change?',
      message:
        'The server never received it, so it is lost for good, with anything added to it.',
      confirmTitle: 'Discard',
      destructive: true,
    });
    if (agreed) {
      await sync.discard(upload.id);
    }
  }

  return (
    <IconRow
      icon={failure ? 'error-outline' : upload.isPhoto ? 'image' : 'edit-note'}
      tone={failure ? 'errorText' : undefined}
      title={title}
      detail={[client && clientName(client), failure ?? waiting]
        .filter(Boolean)
        .join(' · ')}
      right={
        failure && (
          <View style={styles.row}>
            <IconButton
              icon="refresh"
              label={`Retry ${title}`}
              onPress={() => run(() => sync.retry(upload.recordId))}
            />
            <IconButton
              icon="delete-outline"
              tone="errorText"
              label={`Discard ${title}`}
              onPress={() => run(discard)}
            />
          </View>
        )
      }
    />
  );
}

const Count = ({
  label,
  count,
  tone,
}: {
  label: string;
  count: number;
  tone: Tone;
}) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${count}`}
    style={styles.count}>
    <Text variant="section" tone={count > 0 ? tone : 'secondary'}>
      {withCommas(count)}
    </Text>
    <Text variant="caption" tone="secondary" center>
      {label}
    </Text>
  </View>
);

export function UploadsScreen({navigation}: ScreenProps<'Uploads'>) {
  const {sync} = useServices();
  const {run, busy} = useTask('Couldn’t retry');
  const expired = useSession(({status}) => status === 'expired');
  const problem = useSyncStatus(status => status.problem);
  const counts = useSyncCounts();
  const uploads = useUploads();
  if (!counts.data || !uploads.data) {
    return <Unavailable query={counts.data ? uploads : counts} what="list" />;
  }
  const {records, photos, failed, recovered} = counts.data;
  const unlisted = records + photos + failed - uploads.data.length;

  return (
    <Page>
      {expired ? (
        <Notice
          kind="warning"
          message="Your sign-in has expired."
          action={{
            title: 'Sign in again',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      ) : (
        problem && <Notice kind="warning" icon="cloud-off" message={problem} />
      )}
      <Card>
        <View style={styles.row}>
          <Count label="Changes waiting" count={records} tone="primaryText" />
          <Count label="Photos waiting" count={photos} tone="primaryText" />
          <Count label="Failed" count={failed} tone="errorText" />
        </View>
        <Button
          icon="sync"
          title="Retry all"
          loading={busy}
          disabled={expired}
          onPress={() => run(() => sync.retry())}
        />
        {recovered > 0 && (
          <IconRow
            icon="restore"
            title="Recovered"
            detail="Work on records that another device deleted"
            onPress={() => navigation.navigate('Recovered')}
          />
        )}
      </Card>
      {uploads.data.length === 0 ? (
        <StateCard
          icon="cloud-done"
          message="Everything saved on this device has reached the server."
        />
      ) : (
        <Card title="Not on the server yet" gap={8}>
          {uploads.data.map(upload => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
          {unlisted > 0 && (
            <Text tone="secondary">And {withCommas(unlisted)} more.</Text>
          )}
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  count: {flex: 1, alignItems: 'center'},
});
