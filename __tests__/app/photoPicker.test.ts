import {Platform} from 'react-native';
import {photoRefusals} from '../../rules/photos';
import {useFeedback} from '../../src/context/feedback';
import {usePhotoPicker as photoPicker} from '../../src/context/usePhotoPicker';
import * as photos from '../support/photos';
import {willPick} from './doubles/imagePicker';
import {addTemporary, phone, resetPhone} from './doubles/phone';

const {pick, takeFace, turn} = photoPicker();
const question = () => useFeedback.getState().questions[0];

beforeEach(() => {
  resetPhone();
  useFeedback.setState({questions: []});
  jest.replaceProperty(Platform, 'OS', 'android');
});
afterEach(() => expect(phone.held).toBe(0));

test('asks for the original files, and dates them by EXIF, by name or by guess', async () => {
  willPick({
    'IMG_1.HEIC': photos.heic(),
    'IMG-20230314-WA0007.jpg': await photos.jpeg(),
    scan: await photos.jpeg(),
  });
  expect(await pick()).toMatchObject([
    {
      takenAt: '2024-01-01T00:30:00+05:30',
      dateGuessed: false,
    },
    {
      takenAt: expect.stringMatching(/^2023-03-14/),
      dateGuessed: false,
    },
    {source: 'library', dateGuessed: true},
  ]);
  expect(phone.picker.options).toEqual({
    mediaType: 'photo',
    selectionLimit: 0,
    assetRepresentationMode: 'current',
  });
});

test('shrinks a large photo, and makes its thumbnail', async () => {
  willPick({'large.jpg': await photos.jpegClaiming(6000, 8000)});
  const [photo] = await pick();
  expect(photo).toMatchObject({width: 3072, height: 4096});
  expect(phone.drawn.get(photo.uri)).toMatchObject({width: 3072, height: 4096});
  expect(phone.drawn.get(photo.thumbUri)).toMatchObject({
    width: 360,
    height: 480,
  });
});

test('paints a PNG over white, and leaves no copy behind', async () => {
  willPick({'cutout.png': await photos.transparentPng()});
  const [{uri, thumbUri}] = await pick(1);
  expect(phone.drawn.get(uri).history).toEqual(['on {"r":1,"g":1,"b":1}']);
  expect([...phone.files.keys()].sort()).toEqual([uri, thumbUri].sort());
});

test.each([
  ['android', 'hand.jpg', 'cut.jpg'],
  ['ios', 'Photo 1', 'Photo 3'],
])(
  'names each bad file on %s, and keeps the good one',
  async (os, first, third) => {
    jest.replaceProperty(Platform, 'OS', os);
    const good = await photos.jpeg();
    willPick({
      'hand.jpg': photos.pdf(),
      'good.jpg': good,
      'cut.jpg': photos.firstHalf(good),
    });
    expect(await pick()).toHaveLength(1);
    expect(question()).toMatchObject({
      title: '2 files not added',
      message: `${first}: ${photoRefusals.format.message}\n\n${third}: ${photoRefusals.incomplete.message}`,
    });
  },
);

test('says nothing when cancelled, and shows the picker’s own failure', async () => {
  expect(await pick()).toEqual([]);
  expect(question()).toBeUndefined();
  phone.picker.reply = {errorCode: 'others', errorMessage: 'Activity error'};
  expect(await pick()).toEqual([]);
  expect(question().message).toContain('Activity error');
});

test('asks for the camera before taking a face', async () => {
  phone.camera.permission = 'not-determined';
  willPick({'face.jpg': await photos.jpeg()});
  expect(await takeFace()).toMatchObject({
    source: 'camera',
    dateGuessed: false,
  });
});

test('offers the library for a face when the camera is refused', async () => {
  phone.camera.permission = 'denied';
  willPick({'face.jpg': await photos.jpeg()});
  const stop = useFeedback.subscribe(({questions}) => questions[0]?.settle(0));
  expect(await takeFace().finally(stop)).toMatchObject({source: 'library'});
});

test.each([
  ['rotate', {width: 400, height: 300, history: ['rotate 90']}],
  ['mirror', {width: 300, height: 400, history: ['flip horizontal']}],
])('can %s a photo, leaving the original', async (how, drawn) => {
  const original = addTemporary(await photos.jpeg());
  const {uri} = await turn(original, {}, how);
  expect(phone.drawn.get(uri)).toEqual(drawn);
  expect(phone.files.has(original)).toBe(true);
});
