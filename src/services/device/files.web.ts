import type {PhotoFolder} from './platformTypes';

const FOLDER = 'photos';
const objectUrls = new Map<string, string>();

const root = () => navigator.storage.getDirectory();
let opened: Promise<FileSystemDirectoryHandle> | undefined;
const folder = () =>
  (opened ??= root().then(top =>
    top.getDirectoryHandle(FOLDER, {create: true}),
  ));
const contentOf = async (uri: string) => (await fetch(uri)).blob();

function unlessAbsent(error: DOMException) {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
}

function forgetUrl(name: string) {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

async function write(name: string, content: Blob) {
  const handle = await (await folder()).getFileHandle(name, {create: true});
  await content.stream().pipeTo(await handle.createWritable());
  forgetUrl(name);
}

export const photos: PhotoFolder = {
  write,
  copyIn: async (name, uri) => write(name, await contentOf(uri)),
  async uriOf(name) {
    if (!objectUrls.has(name)) {
      const handle = await (
        await folder()
      )
        .getFileHandle(name)
        .catch(unlessAbsent);
      const file = await handle?.getFile();
      // A file stays empty until its write completes.
      if (file?.size && !objectUrls.has(name)) {
        objectUrls.set(name, URL.createObjectURL(file));
      }
    }
    return objectUrls.get(name) ?? null;
  },
  async remove(name) {
    forgetUrl(name);
    await (await folder()).removeEntry(name).catch(unlessAbsent);
  },
  async clear() {
    [...objectUrls.keys()].forEach(forgetUrl);
    await (
      await root()
    )
      .removeEntry(FOLDER, {recursive: true})
      .catch(unlessAbsent);
    opened = undefined;
  },
  removeTemporary: async uri => URL.revokeObjectURL(uri),
  formPart: async (uri, type) => new Blob([await contentOf(uri)], {type}),
};
