import {useEffect, useState} from 'react';
import {plainText} from '../../../rules/text';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Page} from '../../components/Page';
import {Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useOnline} from '../../context/session';
import {useServices} from '../../context/services';
import type {ScreenProps} from '../../types/routes';
import {messageOf} from '../../utils/problem';

const CONFIRMATION = 'DELETE';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const {account} = useServices();
  const isOnline = useOnline();
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  useEffect(() => account.stopErasing, [account]);

  async function erase() {
    setBusy(true);
    try {
      await account.erase();
    } catch (error) {
      setFailure(messageOf(error));
      setBusy(false);
    }
  }

  return (
    <Page>
      <Card title="Erase everything, at once">
        <Text>
          Your clients, photos, measurements, life events, intake links and pool
          contributions are erased from the server and from this device. Your
          other devices erase their copies when they next connect.
        </Text>
        <Text bold>There is no waiting period and no way back.</Text>
        <TextField
          label={`Type ${CONFIRMATION} to confirm`}
          icon="warning-amber"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        {!isOnline && (
          <Notice icon="cloud-off" message="Connect to delete your account." />
        )}
        {failure && (
          <Notice
            kind="error"
            message={`The deletion did not finish. ${failure}`}
          />
        )}
        <ButtonRow>
          <Button kind="outline" title="Cancel" onPress={navigation.goBack} />
          <Button
            kind="danger"
            title={failure ? 'Try again' : 'Delete account'}
            loading={busy}
            disabled={!isOnline || plainText(typed) !== CONFIRMATION}
            onPress={erase}
          />
        </ButtonRow>
      </Card>
    </Page>
  );
}
