import NetInfo from '@react-native-community/netinfo';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {AppState} from 'react-native';
import {idSchema} from '../../rules/records';
import {createStore} from '../../src/services/records/store';
import {tinyJpeg} from '../support/tinyJpeg';
import {
  excludedFromBackup,
  fs,
  keychainItems,
  sandbox,
} from './doubles/nativeStorage';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./doubles/nativeStorage').fs,
);
jest.mock(
  '@op-engineering/op-sqlite',
  () => require('./doubles/nativeStorage').sqlite,
);
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  ...require('./doubles/nativeStorage').keychain,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('../../src/services/device/dataUri', () => ({
  dataUri: async blob =>
    `data:image/jpeg;base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`,
}));

const {platform} = jest.requireActual('../../src/services/device/platform');
const {photos, secret, serverAddress} = platform;

afterAll(() => rmSync(sandbox, {recursive: true}));

test('the database migrates in a folder that is not backed up, and destroying leaves no file', async () => {
  const folder = `${fs.LibraryDirectoryPath}/database`;
  const store = createStore(platform.openDatabase);
  const values = sql => sql('SELECT value FROM named_values');
  await store.write(sql =>
    sql('INSERT INTO named_values VALUES (?, ?)', 'name', 'Asha'),
  );
  expect(await store.read(values)).toEqual([{value: 'Asha'}]);
  expect(excludedFromBackup).toContain(folder);

  await store.destroy();
  expect(existsSync(folder)).toBe(false);
  expect(await store.read(values)).toEqual([]);
  await store.destroy();
});

test('a photo leaves the cache for a folder that is not backed up, whatever its path holds', async () => {
  const temporary = pathToFileURL(`${sandbox}/shot 1.jpg`).href;
  writeFileSync(fileURLToPath(temporary), tinyJpeg);
  expect(await photos.uriOf('a.jpg')).toBeNull();
  await photos.copyIn('a.jpg', temporary);
  await photos.removeTemporary(temporary);

  const uri = await photos.uriOf('a.jpg');
  expect(readFileSync(fileURLToPath(uri)).equals(tinyJpeg)).toBe(true);
  expect(existsSync(fileURLToPath(temporary))).toBe(false);
  expect(excludedFromBackup).toContain(`${fs.LibraryDirectoryPath}/photos`);
  expect(await photos.formPart(uri, 'image/jpeg')).toEqual({
    uri,
    type: 'image/jpeg',
    name: 'file',
  });
  await photos.clear();
});

test('a download replaces what a kill left behind, and removing twice is harmless', async () => {
  const folder = `${fs.LibraryDirectoryPath}/photos`;
  await photos.write('b.jpg', new Blob(['old']));
  writeFileSync(`${folder}/b.jpg.part`, 'half');
  await photos.write('b.jpg', new Blob([tinyJpeg]));
  expect(readFileSync(`${folder}/b.jpg`).equals(tinyJpeg)).toBe(true);

  writeFileSync(`${folder}/b.jpg.part`, 'half');
  await photos.remove('b.jpg');
  await photos.remove('b.jpg');
  expect(readdirSync(folder)).toEqual([]);
});

test('tokens stay in this device’s keychain, readable without a prompt', async () => {
  expect(await secret.read()).toBeNull();
  await secret.write('{"refreshToken":"r"}');
  expect(await secret.read()).toBe('{"refreshToken":"r"}');
  expect([...keychainItems.values()]).toMatchObject([
    {
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  ]);
  await secret.write(null);
  expect(keychainItems.size).toBe(0);
});

test('a server address that was set overrides the build’s', async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://built.example.com';
  expect(await serverAddress.read()).toBe('https://built.example.com');
  await serverAddress.write('https://own.example.com');
  expect(await serverAddress.read()).toBe('https://own.example.com');
});

test('the connection is watched without probing anyone, and an unknown state counts as online', () => {
  const watcher = {onOnline: jest.fn(), onForeground: jest.fn()};
  platform.watchConnection(watcher);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );

  const [onNetwork] = NetInfo.addEventListener.mock.lastCall;
  [null, false, true].forEach(isConnected => onNetwork({isConnected}));
  expect(watcher.onOnline.mock.calls.flat()).toEqual([true, false, true]);
  ['background', 'inactive', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );
  expect(watcher.onForeground).toHaveBeenCalledTimes(1);
});

test('ids are distinct UUIDs that rise with time', () => {
  const ids = [0, 1e12, 1e12, 2e12].map(time => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(time);
    return idSchema.parse(platform.newId());
  });
  expect(new Set(ids).size).toBe(4);
  expect(ids[0] < ids[1] && ids[2] < ids[3]).toBe(true);
});
