import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {CaptureScreen} from '../../src/screens/capture/CaptureScreen';
import {tinyJpeg} from '../support/tinyJpeg';
import {willPick} from './doubles/imagePicker';
import {phone, resetPhone} from './doubles/phone';
import {press, startApp} from './support';

async function openCamera(camera = {}, params = async _app => ({})) {
  const app = await startApp();
  resetPhone({files: app.disk.files});
  Object.assign(phone.camera, {shot: tinyJpeg, ...camera});
  const view = app.show(CaptureScreen, await params(app));
  const onlyClient = async () => {
    const clients = await app.records.search('', 10);
    expect(clients).toHaveLength(1);
    return {
      ...clients[0],
      images: await app.records.children('image', clients[0].id),
    };
  };
  return {app, view, onlyClient};
}

async function shoot() {
  await screen.findByRole('button', {name: 'Take photo', disabled: false});
  await press('Take photo');
}

test('check 2: the shutter saves a draft with one unknown-hand photo, offline', async () => {
  const {app, view, onlyClient} = await openCamera({
    permission: 'not-determined',
  });
  app.setOnline(false);
  await shoot();
  await screen.findByText('Saved to a draft client');

  const client = await onlyClient();
  expect(client.isDraft).toBe(true);
  expect(client.images).toMatchObject([
    {hand: 'unknown', source: 'camera', dateGuessed: false},
  ]);
  expect(
    [...phone.files.keys()].filter(uri => uri.includes('/cache/')),
  ).toEqual([]);
  expect(phone.held).toBe(0);
  await press('Add details');
  expect(view.went).toEqual([
    {name: 'ClientEdit', params: {clientId: client.id}},
  ]);
});

test('the other hand goes to the same client', async () => {
  const {view, onlyClient} = await openCamera();
  await shoot();
  await press('Right', 'radio');
  await screen.findByRole('radio', {name: 'Right', checked: true});
  await press('Other hand');
  await shoot();
  await press('Done');

  const {images} = await onlyClient();
  expect(images.map(({hand}) => hand).sort()).toEqual(['left', 'right']);
  expect(view.hasLeft()).toBe(true);
});

test('the torch is on only while framing', async () => {
  await openCamera();
  await screen.findByRole('switch', {name: 'Torch', disabled: false});
  await press('Torch', 'switch');
  expect(phone.camera.torchMode).toBe('on');
  await shoot();
  await waitFor(() => expect(phone.camera.torchMode).toBe('off'));
});

test('a camera without a torch is never asked for one', async () => {
  await openCamera({hasTorch: false});
  await screen.findByRole('button', {name: 'Take photo', disabled: false});
  expect(screen.getByRole('switch', {name: 'Torch'})).toBeDisabled();
  expect(phone.camera.torchMode).toBeUndefined();
});

test.each([
  {permission: 'denied'},
  {permission: 'not-determined', grants: false},
])('a refused camera offers settings and the library: %j', async camera => {
  const openSettings = jest
    .spyOn(Linking, 'openSettings')
    .mockClear()
    .mockResolvedValue();
  const {onlyClient} = await openCamera(camera);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  willPick({'left.jpg': tinyJpeg, 'right.jpg': tinyJpeg});
  await press('Choose from library');
  await screen.findByText('Saved to a draft client');
  expect((await onlyClient()).images).toHaveLength(2);
});

test('a device without a camera says so', async () => {
  await openCamera({exists: false});
  expect(await screen.findByText(/camera could not start/)).toBeVisible();
});

test('a failed save keeps the photo for another try', async () => {
  const {app, onlyClient} = await openCamera();
  app.disk.full = true;
  await shoot();
  await screen.findByText('The photo was not saved');
  app.disk.full = false;
  await press('Try again');
  await screen.findByText('Saved to a draft client');
  expect((await onlyClient()).images).toHaveLength(1);
});

test.each([
  ['Keep out', true],
  ['Contribute', false],
])(
  'a contributing client’s photo is saved with the answer %s',
  async (answer, keepOutOfPool) => {
    const {onlyClient} = await openCamera({}, async app => {
      const clientId = await app.addClient({name: 'Asha Rao'});
      await app.records.setContribution(clientId, true);
      return {clientId};
    });
    await shoot();
    await press(answer);
    await screen.findByText('Photo saved');
    expect((await onlyClient()).images).toMatchObject([{keepOutOfPool}]);
  },
);
