import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ClientDetailScreen} from '../../src/screens/clients/ClientDetailScreen';
import {ClientEditScreen} from '../../src/screens/clients/ClientEditScreen';
import {ClientListScreen} from '../../src/screens/clients/ClientListScreen';
import {MovePhotoScreen} from '../../src/screens/clients/MovePhotoScreen';
import {EventEditScreen} from '../../src/screens/events/EventEditScreen';
import {press, startApp} from './support';

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('Client List starts empty, follows saves, searches and opens a client', async () => {
  const app = await startApp();
  const {went} = app.show(ClientListScreen);
  await screen.findByText('No clients yet. Capture a hand to start.');
  const clientId = await app.addClient({
    name: 'Asha Rao',
    phone: '+91 98765 43210',
  });
  await app.addClient();
  await screen.findByText('Details needed');

  await type('Search', '98 76');
  await waitFor(() => expect(screen.queryByText('Untitled')).toBeNull());
  await press(/Asha Rao/);
  await press('Quick capture');
  expect(went).toEqual([
    {name: 'ClientDetail', params: {clientId}},
    {name: 'Capture'},
  ]);
});

test('Client Edit refuses a bad phone, then saves only what changed', async () => {
  const app = await startApp();
  const clientId = await app.addClient({name: 'Asha'});
  const {went} = app.show(ClientEditScreen, {clientId});
  await type('Phone', '123');
  await press('Save');
  await screen.findByText('Phone must have 7 to 15 digits.');

  await app.records.save({
    kind: 'client',
    id: clientId,
    fields: {contextNotes: 'Came in meanwhile'},
  });
  await screen.findByDisplayValue('Came in meanwhile');
  await type('Phone', '98765 43210');
  await press('Save');
  await waitFor(() =>
    expect(went).toEqual([{name: 'ClientDetail', params: {clientId}}]),
  );
  expect(await app.records.get('client', clientId)).toMatchObject({
    phone: '98765 43210',
    contextNotes: 'Came in meanwhile',
  });
});

test('a failed save is shown, and the typing stays', async () => {
  const app = await startApp();
  app.show(ClientEditScreen);
  await type('Name', 'Asha');
  jest
    .spyOn(app.records, 'save')
    .mockRejectedValue(new Error('disk I/O error'));
  await press('Save');
  await screen.findByText(/disk I\/O error/);
  await press('OK');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
});

test('Client Detail merges photos and events, and splits photos by hand', async () => {
  const app = await startApp();
  const clientId = await app.addClient({name: 'Asha', birthDate: '1990-08-15'});
  await app.addImage(clientId, {
    hand: 'left',
    takenAt: '2024-06-10T10:00:00+05:30',
  });
  const imageId = await app.addImage(clientId, {
    takenAt: '2024-01-10T10:00:00+05:30',
  });
  await app.addEvent({
    clientId,
    type: 'marriage',
    date: '2024-03-01',
    datePrecision: 'month',
  });
  app.show(ClientDetailScreen, {clientId});
  const entries = await screen.findAllByRole('button', {name: /, .*2024/});
  expect(entries.map(entry => entry.props.accessibilityLabel)).toEqual([
    'Unknown hand, 10 Jan 2024',
    'Marriage, Sometime in Mar 2024, Age 33',
    'Left hand, 10 Jun 2024',
  ]);

  await press('Images', 'tab');
  await press('Right');
  await waitFor(async () =>
    expect((await app.records.get('image', imageId)).hand).toBe('right'),
  );
});

test('Life Event Edit starts at a given age, and asks before dropping changes', async () => {
  const app = await startApp();
  const clientId = await app.addClient({birthDate: '1960'});
  const {hasLeft} = app.show(EventEditScreen, {clientId, age: 28});
  expect(await screen.findByLabelText('Year')).toHaveDisplayValue('1988');
  await press('Career', 'radio');
  await press('Cancel');
  await press('Keep editing');
  await press('Save');
  await waitFor(() => expect(hasLeft()).toBe(true));
  expect(await app.records.children('event', clientId)).toMatchObject([
    {type: 'career', date: '1988-01-01', datePrecision: 'year', ageAtEvent: 28},
  ]);
});

test('a photo moved to a contributing client can be kept out of the pool', async () => {
  const app = await startApp();
  const target = await app.addClient({name: 'Asha'});
  await app.records.setContribution(target, true);
  const imageId = await app.addImage(await app.addClient({name: 'Ravi'}));
  app.show(MovePhotoScreen, {imageId});
  await press(/Asha/);
  await press('Keep out of the pool', 'switch');
  await press('Move');
  await waitFor(async () =>
    expect(await app.records.get('image', imageId)).toMatchObject({
      clientId: target,
      keepOutOfPool: true,
    }),
  );
});

test.each([
  ['client', ClientEditScreen, 'Context notes', 'contextNotes'],
  ['event', EventEditScreen, 'Note', 'note'],
])(
  'typing on a %s that another device deletes can be saved under Recovered',
  async (kind, Screen, label, field) => {
    const app = await startApp();
    const clientId = await app.addClient({name: 'Asha'});
    const eventId = await app.addEvent({clientId, date: '2015-01-01'});
    await app.sync.flush();
    app.show(Screen, {clientId, eventId});
    await type(label, 'Typed meanwhile');
    await app.backend.request({method: 'DELETE', url: `/clients/${clientId}`});
    await app.sync.now();
    await screen.findByText(/deleted on another device/);
    await press('Save');
    await waitFor(async () => {
      const [{records}] = await app.records.recovered.list();
      expect(Object.values(records[kind])[0][field]).toBe('Typed meanwhile');
    });
  },
);
