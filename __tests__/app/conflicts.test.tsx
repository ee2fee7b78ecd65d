import {screen, waitFor} from '@testing-library/react-native';
import {useRecord} from '../../src/context/records';
import {ConflictNotice} from '../../src/screens/shared/ConflictNotice';
import {press, startApp} from './support';

function Versions({route: {params}}) {
  const {data} = useRecord(params.kind, params.id);
  return data && <ConflictNotice kind={params.kind} record={data} />;
}

/** Both devices change one record, `there` first, so that its change becomes the other version. */
async function conflictOver(here, kind, id, {theirs, mine}) {
  await here.sync.flush();
  const there = await startApp({email: here.email});
  await here.setOnline(false);
  await theirs(there);
  await there.sync.flush();
  await mine(here);
  await here.setOnline(true);
  await here.sync.flush();
  here.show(Versions, {kind, id});
  await screen.findByText('Another version');

  /** The record as the other device has it once the choice is made. */
  return async () => {
    await waitFor(() =>
      expect(screen.queryByText('Another version')).toBeNull(),
    );
    await here.sync.flush();
    await there.sync.flush();
    return there.records.get(kind, id);
  };
}

test.each([
  ['Use this', 'Theirs'],
  ['Keep both', 'Mine\n\nTheirs'],
  ['Dismiss', 'Mine'],
])('%s settles another version on both devices', async (choice, expected) => {
  const app = await startApp();
  const id = await app.addClient({name: 'Asha', contextNotes: 'First'});
  const note = contextNotes => device =>
    device.records.save({kind: 'client', id, fields: {contextNotes}});
  const settled = await conflictOver(app, 'client', id, {
    theirs: note('Theirs'),
    mine: note('Mine'),
  });
  await screen.findByText('Theirs');
  await press(choice);
  expect(await settled()).toMatchObject({
    contextNotes: expected,
    conflicts: [],
  });
});

test('using the version without a face photo removes the face', async () => {
  const app = await startApp();
  const id = await app.addClient({name: 'Asha'});
  const takeFace = device => device.records.setFace(id, device.photo());
  await takeFace(app);
  const settled = await conflictOver(app, 'client', id, {
    theirs: device => device.records.setFace(id, null),
    mine: takeFace,
  });
  screen.getByText('(empty)');
  expect((await app.records.get('client', id)).facePhotoKey).not.toBeNull();
  await press('Use this');
  expect(await settled()).toMatchObject({facePhotoKey: null, conflicts: []});
});

describe('using the version of a photo that was moved', () => {
  /** The other device moved it to Asha, and this one to Ravi. */
  async function movedTwice({ashaContributes}) {
    const app = await startApp();
    const asha = await app.addClient({name: 'Asha'});
    const ravi = await app.addClient({name: 'Ravi'});
    const id = await app.addImage(await app.addClient());
    await app.sync.flush();
    await app.backend.request({
      method: 'PUT',
      url: `/clients/${asha}/contribute`,
      data: {enabled: ashaContributes},
    });
    const moveTo = clientId => device =>
      device.records.save({kind: 'image', id, fields: {clientId}});
    const settled = await conflictOver(app, 'image', id, {
      theirs: moveTo(asha),
      mine: moveTo(ravi),
    });
    await screen.findByText('Asha');
    return {asha, settled};
  }

  test('moves it to that client', async () => {
    const {asha, settled} = await movedTwice({ashaContributes: false});
    await press('Use this');
    expect(await settled()).toMatchObject({
      clientId: asha,
      keepOutOfPool: false,
      conflicts: [],
    });
  });

  test.each([
    ['Keep out', true],
    ['Contribute', false],
  ])(
    'asks first when that client contributes: %s',
    async (answer, keepOutOfPool) => {
      const {asha, settled} = await movedTwice({ashaContributes: true});
      await press('Use this');
      await screen.findByText('Contribute this photo?');
      await press(answer);
      expect(await settled()).toMatchObject({
        clientId: asha,
        keepOutOfPool,
        conflicts: [],
      });
    },
  );
});
