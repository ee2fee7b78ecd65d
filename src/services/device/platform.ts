import {watchConnection} from './connection';
import {openDatabase} from './database';
import {photos} from './files';
import {newId} from './ids';
import type {Platform} from './platformTypes';
import {secret} from './secrets';
import {serverAddress} from './serverAddress';

export const platform: Platform = {
  openDatabase,
  photos,
  secret,
  serverAddress,
  watchConnection,
  newId,
  now: () => new Date(),
  after(milliseconds, task) {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
};
