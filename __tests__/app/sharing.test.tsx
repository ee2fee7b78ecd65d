import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';
import {ClientEditScreen} from '../../src/screens/clients/ClientEditScreen';
import {CommunityScreen} from '../../src/screens/community/CommunityScreen';
import {IntakeInboxScreen} from '../../src/screens/intake/IntakeInboxScreen';
import {IntakeLinksScreen} from '../../src/screens/intake/IntakeLinksScreen';
import {DeleteAccountScreen} from '../../src/screens/settings/DeleteAccountScreen';
import {SettingsScreen} from '../../src/screens/settings/SettingsScreen';
import {press, startApp} from './support';

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('the first link asks for a display name, and can be copied, shared and revoked', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  const app = await startApp();
  const clientId = await app.addClient({name: 'Asha'});
  app.show(IntakeLinksScreen, {clientId});
  await press('Create link');
  await screen.findByText('Enter the name that clients know you by.');
  await type('Display name', 'Pandit Sharma');
  await press('Create link');
  await screen.findByText(/works only on this computer/);

  const [{url}] = await app.records.children('link', clientId);
  await press('Copy link');
  await press('Share link');
  expect(Clipboard.setString).toHaveBeenCalledWith(url);
  expect(share).toHaveBeenCalledWith({message: url});
  await press('Revoke');
  await press('Revoke link');
  await waitFor(() => expect(screen.queryByText(url)).toBeNull());
});

test('intake, the pool and account deletion say that they need a connection', async () => {
  const app = await startApp();
  const clientId = await app.addClient();
  for (const [Screen, message] of [
    [IntakeLinksScreen, 'Connect to send an intake link.'],
    [IntakeInboxScreen, 'Connect to review sent photos.'],
    [CommunityScreen, 'Connect to browse the community pool.'],
    [DeleteAccountScreen, 'Connect to delete your account.'],
  ]) {
    app.setOnline(true);
    const {unmount} = app.show(Screen, {clientId});
    app.setOnline(false);
    expect(await screen.findByText(message)).toBeVisible();
    unmount();
  }
});

test('turning contribution off while offline says that it is still shared', async () => {
  const app = await startApp();
  const clientId = await app.addClient({name: 'Asha'});
  app.show(ClientEditScreen, {clientId});
  await press('Contribute palm images', 'switch');
  await screen.findByText(/A palm can identify a person/);
  await press('Contribute');
  await screen.findByText(/In the community pool now/);

  app.setOnline(false);
  await press('Contribute palm images', 'switch');
  await screen.findByText('Still shared until you reconnect');
  app.setOnline(true);
  expect(await screen.findByText(/palms are private/)).toBeVisible();
});

test('Settings checks the default scale, and saves twice without a conflict', async () => {
  const app = await startApp();
  app.show(SettingsScreen);
  await type('Maximum age of the scale', '20');
  await type('Interval', '25');
  await screen.findByText('Interval cannot be greater than the maximum age.');
  for (const interval of [5, 7]) {
    await type('Interval', String(interval));
    await press('Save');
    await waitFor(() =>
      expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled(),
    );
    await app.sync.flush();
    expect(await app.records.profile()).toMatchObject({
      defaultMaxAge: 20,
      defaultInterval: interval,
      conflicts: [],
    });
  }
});

/** Sync goes on meanwhile, so the next request may be another one. */
function failNextDeletion({backend}) {
  const {request} = backend;
  backend.request = async options => {
    if (options.method !== 'DELETE') {
      return request(options);
    }
    backend.request = request;
    throw new Error('storage is down');
  };
}

test('a failed account deletion can be tried again', async () => {
  const app = await startApp();
  app.show(DeleteAccountScreen);
  expect(
    await screen.findByRole('button', {name: 'Delete account'}),
  ).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE');
  failNextDeletion(app);
  await press('Delete account');
  await screen.findByText(/The deletion did not finish/);
  await press('Try again');
  await waitFor(() =>
    expect(app.account.session.getState().status).toBe('signedOut'),
  );
});

test('after a failed deletion is given up, deleting from another device wipes this one', async () => {
  const app = await startApp();
  const clientId = await app.addClient({name: 'Asha'});
  const view = app.show(DeleteAccountScreen);
  await type('Type DELETE to confirm', 'DELETE');
  failNextDeletion(app);
  await press('Delete account');
  await screen.findByText(/The deletion did not finish/);
  await press('Cancel');
  await waitFor(() => expect(view.hasLeft()).toBe(true));

  await (await startApp({email: app.email})).account.erase();
  await app.sync.now();
  await waitFor(() =>
    expect(app.account.session.getState().status).toBe('signedOut'),
  );
  expect(await app.records.get('client', clientId)).toBeNull();
});
