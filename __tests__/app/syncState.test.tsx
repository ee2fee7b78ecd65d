import {screen, waitFor} from '@testing-library/react-native';
import {Button} from '../../src/components/Button';
import {useRecord} from '../../src/context/records';
import {useRemove} from '../../src/context/useRemove';
import {RecoveredScreen} from '../../src/screens/settings/RecoveredScreen';
import {UploadsScreen} from '../../src/screens/settings/UploadsScreen';
import {SyncBadge} from '../../src/screens/shared/SyncBadge';
import {SyncBanner} from '../../src/screens/shared/SyncBanner';
import {useSignOut} from '../../src/screens/shared/useSignOut';
import {press, startApp} from './support';

function RecordState({route: {params}}) {
  const {data} = useRecord(params.kind, params.id);
  const remove = useRemove();
  const signOut = useSignOut();
  const question = {title: 'Delete this?', message: 'It is gone for good.'};
  return (
    <>
      <SyncBanner />
      {data && <SyncBadge kind={params.kind} record={data} />}
      <Button
        title="Remove"
        onPress={() => remove(params.kind, params.id, question)}
      />
      <Button title="Leave" onPress={signOut} />
    </>
  );
}

async function twoDevices() {
  const here = await startApp();
  const id = await here.addClient({name: 'Asha', contextNotes: 'First'});
  await here.sync.flush();
  const there = await startApp({email: here.email});
  const note = (app, contextNotes) =>
    app.records.save({kind: 'client', id, fields: {contextNotes}});
  return {here, there, id, note};
}

test('a queued photo reads uploading, and synced after reconnecting', async () => {
  const app = await startApp();
  app.setOnline(false);
  const id = await app.addImage(await app.addClient());
  app.show(RecordState, {kind: 'image', id});
  await screen.findByText('uploading');
  await screen.findByText(/^Offline/);
  app.setOnline(true);
  await screen.findByLabelText('synced');
});

test('deleting needs a connection, and asks again when the record has changed', async () => {
  const {here, there, id, note} = await twoDevices();
  here.show(RecordState, {kind: 'client', id});
  here.setOnline(false);
  await press('Remove');
  await screen.findByText(/Deleting needs a connection/);
  await press('OK');

  here.setOnline(true);
  await press('Remove');
  await screen.findByText('It is gone for good.');
  await note(there, 'Newer');
  await there.sync.flush();
  await press('Delete');
  await screen.findByText(/just changed on another device/);
  expect((await here.records.get('client', id)).contextNotes).toBe('Newer');
  await press('Delete');
  await waitFor(async () =>
    expect(await here.records.get('client', id)).toBeNull(),
  );
});

test('signing out with unsent work asks, and staying loses nothing', async () => {
  const app = await startApp();
  app.setOnline(false);
  const id = await app.addClient({name: 'Asha'});
  app.show(RecordState, {kind: 'client', id});
  await press('Leave');
  await press('Sign out');
  await screen.findByText(/does not have 1 change yet/);
  await press('Stay signed in');
  expect(await app.records.get('client', id)).not.toBeNull();

  await press('Leave');
  await press('Sign out');
  await press('Discard and sign out');
  await waitFor(() =>
    expect(app.account.session.getState().status).toBe('signedOut'),
  );
  expect(await app.records.get('client', id)).toBeNull();
});

test('Uploads says what waits and why, and a refused photo can be discarded', async () => {
  const app = await startApp();
  const clientId = await app.addClient({name: 'Asha'});
  const damaged = app.photo();
  app.disk.files.set(damaged.uri, Buffer.from('%PDF-1.4 not a photo'));
  await app.records.addPhoto(damaged, {clientId, hand: 'left'});
  await app.sync.flush();
  app.setOnline(false);
  await app.addEvent({clientId, title: 'Wedding', date: '2015-01-01'});

  app.show(UploadsScreen);
  await screen.findByLabelText('Failed: 1');
  screen.getByText(/^Asha · .*JPEG/);
  screen.getByText('Event: Wedding');
  screen.getByText('Asha · Waiting for a connection.');
  screen.getByRole('button', {name: 'Retry Left hand photo'});

  await press('Discard Left hand photo');
  await press('Discard');
  app.setOnline(true);
  await screen.findByText(/Everything saved on this device has reached/);
});

test('recovered work can be saved as a new draft', async () => {
  const {here, there, id, note} = await twoDevices();
  await there.sync.remove(
    'client',
    id,
    await there.sync.prepareRemoval('client', id),
  );
  await note(here, 'Written too late');
  const {went} = here.show(RecoveredScreen);
  await screen.findByText('Written too late');
  await press('Save as new draft');
  await waitFor(() => expect(went).toHaveLength(1));
  expect(
    await here.records.get('client', went[0].params.clientId),
  ).toMatchObject({
    name: 'Asha',
    contextNotes: 'Written too late',
  });
  await screen.findByText('There is no recovered work.');
});
