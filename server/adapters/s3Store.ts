import {S3mini} from 's3mini';
import type {Config} from '../config';
import {Refusal} from '../refusal';
import type {FileStore} from './fileStore';

const orUnavailable = <T>(work: Promise<T>) =>
  work.catch((cause: unknown) => {
    throw new Refusal(
      503,
      'storage_unavailable',
      "The server's photo storage is not answering. Try again in a moment.",
      {cause},
    );
  });

export async function s3Store(
  options: NonNullable<Config['s3']>,
): Promise<FileStore> {
  const s3 = new S3mini({...options, requestAbortTimeout: 30_000});

  // Without this, a mistyped bucket would look like a store that has lost its photos.
  const exists = await s3.bucketExists().catch((cause: unknown) => {
    throw new Error('S3_ENDPOINT cannot be reached, or refuses the S3 keys.', {
      cause,
    });
  });
  if (!exists) {
    throw new Error('S3_BUCKET does not exist, or the S3 keys may not use it.');
  }

  async function remove(paths: string[]) {
    const removed = await s3.deleteObjects(paths);
    if (removed.includes(false)) {
      throw new Error('Some objects were not deleted.');
    }
  }

  async function list(folder: string) {
    const objects = await s3.listObjects('/', `${folder}/`);
    return objects?.map(object => object.Key) ?? [];
  }

  return {
    async put(path, bytes) {
      const reply = await orUnavailable(
        s3.putObject(path, bytes, 'image/jpeg'),
      );
      await reply.body?.cancel();
    },
    async get(path) {
      const bytes = await orUnavailable(s3.getObjectArrayBuffer(path));
      return bytes && Buffer.from(bytes);
    },
    remove: paths => orUnavailable(remove(paths)),
    list: folder => orUnavailable(list(folder)),
    removeFolder: folder => orUnavailable(list(folder).then(remove)),
  };
}
