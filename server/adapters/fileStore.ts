import path from 'node:path';
import type {Config} from '../config';
import {folderStore} from './folderStore';
import {s3Store} from './s3Store';

/** JPEG files by path. A path is `<account id>/<random name>` and is written only once. */
export type FileStore = {
  /** Resolves once the file would survive a power cut. */
  put(path: string, bytes: Buffer): Promise<void>;
  get(path: string): Promise<Buffer | null>;
  /** Paths that are already gone are no error. */
  remove(paths: string[]): Promise<void>;
  /** The paths under `<folder>/`. */
  list(folder: string): Promise<string[]>;
  /** Removes every file under `<folder>/`. */
  removeFolder(folder: string): Promise<void>;
};

export const openFileStore = async ({
  s3,
  dataDir,
}: Pick<Config, 's3' | 'dataDir'>) =>
  s3 ? s3Store(s3) : folderStore(path.join(dataDir, 'photos'));
