import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {CompareScreen} from '../../src/screens/palms/CompareScreen';
import {MeasureScreen} from '../../src/screens/palms/MeasureScreen';
import {PalmViewerScreen} from '../../src/screens/palms/PalmViewerScreen';
import {press, startApp} from './support';

// Skia is native code. What it paints is checked in the browser tests.
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('../../src/services/device/microphone', () => ({
  microphone: {
    isBlocked: async () => false,
    record: async () => ({cancel() {}}),
  },
}));
jest.mock('../../src/components/canvas/Surface', () => ({}));
jest.mock('../../src/components/canvas/assets', () => ({
  useFonts: () => undefined,
  useDecodedPhoto: () => undefined,
}));

const frame = {width: 300, height: 400};
const upright = [
  {x: 0.5, y: 0.25},
  {x: 0.5, y: 0.75},
];
const reference = [
  {x: 0.25, y: 0.9},
  {x: 0.75, y: 0.9},
];

async function withPhoto(client = {}) {
  const app = await startApp();
  // Offline, so that the server does not give the photo the size of its tiny file.
  await app.setOnline(false);
  const clientId = await app.addClient(client);
  const addPhoto = (takenAt: string) =>
    app.addImage(clientId, {hand: 'left', width: 3000, height: 4000, takenAt});
  const imageId = await addPhoto('2024-03-14T10:00:00+05:30');
  const lines = () => app.records.children('line', imageId);
  return {app, clientId, imageId, addPhoto, lines};
}

const layOutCanvas = async () =>
  fireEvent(await screen.findByRole('img', {name: /^Left hand/}), 'layout', {
    nativeEvent: {layout: frame},
  });
const touch = (gesture: string, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(gesture), events));
const tap = (x: number, y: number) => touch('tap', [{x, y}]);
const drag = (...spots) =>
  touch(
    'drag',
    spots.map(([x, y, numberOfPointers = 1], index) => ({
      x,
      y,
      numberOfPointers,
      state: index ? State.ACTIVE : State.BEGAN,
    })),
  );
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

describe('Measurement Editor', () => {
  test('guides the palm width, then saves it with the tapped line', async () => {
    const {app, imageId, lines} = await withPhoto();
    const view = app.show(MeasureScreen, {imageId});
    await layOutCanvas();
    await tap(90, 200);
    await tap(91, 200);
    await screen.findByText(/^2 of 2/);
    await tap(210, 200);
    await tap(150, 80);
    await tap(150, 200);
    await screen.findByText('100% of palm width');
    await press('Save');

    await waitFor(() => expect(view.went).toHaveLength(1));
    expect(await lines()).toMatchObject([
      {
        lineType: 'life',
        points: [
          {x: 0.5, y: 0.2},
          {x: 0.5, y: 0.5},
        ],
      },
    ]);
    expect((await app.records.get('image', imageId)).reference).toEqual([
      {x: 0.3, y: 0.5},
      {x: 0.7, y: 0.5},
    ]);
  });

  test('a second finger puts a dragged point back', async () => {
    const {app, imageId} = await withPhoto();
    await app.records.save({kind: 'image', id: imageId, fields: {reference}});
    const lineId = await app.addLine({palmImageId: imageId, points: upright});
    app.show(MeasureScreen, {imageId, lineId});
    await layOutCanvas();
    await drag([150, 300], [150, 310], [150, 350], [150, 350, 2]);
    await screen.findByText('133.3% of palm width');
    await drag([150, 300], [150, 290], [150, 250]);
    await screen.findByText('100% of palm width');
  });

  test('names each fault of a scale and saves none', async () => {
    const {app, imageId, lines} = await withPhoto();
    const lineId = await app.addLine({palmImageId: imageId, points: upright});
    app.show(MeasureScreen, {imageId, lineId});
    await press('Age timeline', 'switch');
    for (const [maxAge, interval, message] of [
      ['20', '25', 'Interval cannot be greater than the maximum age.'],
      ['19', '1', 'Maximum age must be at least 20.'],
      ['', '10', 'Maximum age must be a number.'],
      ['100', '2.5', 'Interval must be a whole number.'],
    ]) {
      await type('Maximum age', maxAge);
      await type('Interval', interval);
      await press('Save');
      await screen.findByText(message);
    }
    expect(await lines()).toMatchObject([{timelineEnabled: false}]);

    await type('Interval', '२५');
    await press('Save');
    await waitFor(async () =>
      expect(await lines()).toMatchObject([
        {timelineEnabled: true, interval: 25},
      ]),
    );
  });

  test('an unsaved line is there after the screen was killed', async () => {
    const {app, imageId, lines} = await withPhoto();
    const first = app.show(MeasureScreen, {imageId});
    await layOutCanvas();
    await press('Line', 'radio');
    await press('Heart', 'radio');
    await tap(30, 100);
    await tap(270, 100);
    first.unmount();

    app.show(MeasureScreen, {imageId});
    await screen.findByText('Your unsaved tracing is back');
    await press('Save');
    await waitFor(async () =>
      expect(await lines()).toMatchObject([{lineType: 'heart'}]),
    );
  });
});

describe('Palm Image Viewer', () => {
  test('gives a screen reader each marker and event, and reads a slide', async () => {
    const {app, clientId, imageId} = await withPhoto({birthDate: '1990-08-15'});
    await app.addEvent({
      clientId,
      type: 'marriage',
      date: '2015-01-01',
      datePrecision: 'year',
    });
    await app.addLine({
      palmImageId: imageId,
      lineType: 'life',
      points: upright,
      timelineEnabled: true,
      maxAge: 80,
      interval: 20,
    });
    const view = app.show(PalmViewerScreen, {imageId});
    await layOutCanvas();
    await screen.findByRole('img', {name: 'Age 20, 25% along the life line'});
    await screen.findByRole('button', {
      name: 'Marriage, age 24–25, 31% along the life line',
    });

    await drag([150, 280], [150, 260], [160, 200]);
    await press('Add an event at age 40');
    expect(view.went).toEqual([
      {name: 'EventEdit', params: {clientId, age: 40}},
    ]);
  });

  test('notes too long to save are refused and kept', async () => {
    const {app, imageId} = await withPhoto();
    const tooLong = 'a'.repeat(100_001);
    const first = app.show(PalmViewerScreen, {imageId});
    await type('Notes', tooLong);
    await screen.findByText('A note can have at most 100,000 characters.');
    first.unmount();

    const second = app.show(PalmViewerScreen, {imageId});
    expect((await screen.findByLabelText('Notes')).props.value).toBe(tooLong);
    await type('Notes', 'A fork at the end');
    second.unmount();
    await waitFor(async () =>
      expect((await app.records.get('image', imageId)).notes).toBe(
        'A fork at the end',
      ),
    );
  });

  test('a contributing client’s photo can be kept out of the pool, and put back', async () => {
    const {app, clientId, imageId} = await withPhoto();
    await app.setOnline(true);
    await app.sync.flush();
    const keepOut = 'Keep out of the pool';
    const expectShared = count =>
      waitFor(async () =>
        expect(await app.backend.request({url: '/me'})).toMatchObject({
          contributionCount: count,
        }),
      );
    app.show(PalmViewerScreen, {imageId});
    await screen.findByText('Delete photo');
    expect(screen.queryByText(keepOut)).toBeNull();

    await app.backend.request({
      method: 'PUT',
      url: `/clients/${clientId}/contribute`,
      data: {enabled: true},
    });
    await app.sync.flush();
    await expectShared(1);
    await press(keepOut, 'switch');
    await screen.findByRole('switch', {name: keepOut, checked: true});
    await expectShared(0);
    await press(keepOut, 'switch');
    await expectShared(1);
  });

  test('leaving during dictation asks first', async () => {
    const {app, imageId} = await withPhoto();
    await app.setOnline(true);
    const view = app.show(PalmViewerScreen, {imageId});
    await press(/^Dictate/);
    await screen.findByText(/^Recording/);
    act(() => view.navigation.goBack());
    await press('Keep editing');
    expect(view.hasLeft()).toBe(false);
    screen.getByText(/^Recording/);

    act(() => view.navigation.goBack());
    await press('Discard');
    await waitFor(() => expect(view.hasLeft()).toBe(true));
  });
});

test('Compare asks for a second photo, then lists what came between', async () => {
  const {app, clientId, addPhoto} = await withPhoto();
  await app.addEvent({clientId, title: 'New job', date: '2022-05-01'});
  app.show(CompareScreen, {clientId});
  await screen.findByText(/^Comparing takes two photos/);
  await addPhoto('2020-01-01T10:00:00+05:30');
  await screen.findByRole('button', {
    name: 'First photo: Left hand, 1 Jan 2020',
  });
  await screen.findByText('New job');
});
