import {
  CachesDirectoryPath,
  copyFile,
  exists,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {dataUri} from './dataUri';
import type {PhotoFolder} from './platformTypes';
import {
  makePrivateFolder,
  privatePath,
  recordingsFolder,
} from './privateFolder';

const folder = privatePath('photos');
const pathOf = (name: string) => `${folder}/${name}`;
const partialOf = (name: string) => pathOf(`${name}.part`);
const pathFromUri = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

async function removePath(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Fills a file under another name first, so that a kill never leaves half a photo. */
async function place(name: string, fill: (path: string) => Promise<void>) {
  const partial = partialOf(name);
  await makePrivateFolder(folder);
  // On iOS neither copying nor moving overwrites.
  await removePath(partial);
  await fill(partial);
  await removePath(pathOf(name));
  await moveFile(partial, pathOf(name));
}

export const photos: PhotoFolder = {
  copyIn: (name, uri) => place(name, path => copyFile(pathFromUri(uri), path)),
  async write(name, content) {
    const encoded = await dataUri(content);
    const base64 = encoded.slice(encoded.indexOf(',') + 1);
    await place(name, path => writeFile(path, base64, 'base64'));
  },
  uriOf: async name =>
    (await exists(pathOf(name))) ? `file://${encodeURI(pathOf(name))}` : null,
  async remove(name) {
    await removePath(pathOf(name));
    await removePath(partialOf(name));
  },
  async clear() {
    await removePath(folder);
    // Photos that were prepared and never saved, such as a face on a cancelled form.
    await removePath(`${CachesDirectoryPath}/ImageManipulator`);
    // A recording stays behind if the app is killed before its transcript arrives.
    await removePath(recordingsFolder);
  },
  removeTemporary: uri => removePath(pathFromUri(uri)),
  // React Native's FormData streams a file that is described this way.
  formPart: async (uri, type) => ({uri, type, name: 'file'}) as unknown as Blob,
};
