import type * as RealFs from '@dr.pogodin/react-native-fs';
import type * as RealSqlite from '@op-engineering/op-sqlite';
import Sqlite from 'better-sqlite3';
import * as disk from 'node:fs/promises';
import {existsSync, mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type * as RealKeychain from 'react-native-keychain';

export const sandbox = mkdtempSync(path.join(tmpdir(), 'phone with spaces-'));
export const excludedFromBackup = new Set<string>();

/** Over a real folder, with iOS's refusal to overwrite and both systems' refusal to unlink nothing. */
export const fs = {
  LibraryDirectoryPath: `${sandbox}/Library`,
  DocumentDirectoryPath: `${sandbox}/Documents`,
  CachesDirectoryPath: sandbox,
  exists: async file => existsSync(file),
  async mkdir(folder, options) {
    await disk.mkdir(folder, {recursive: true});
    if (options?.NSURLIsExcludedFromBackupKey) {
      excludedFromBackup.add(folder);
    }
  },
  copyFile: (from, to) => disk.copyFile(from, to, disk.constants.COPYFILE_EXCL),
  async moveFile(from, to) {
    await disk.link(from, to);
    await disk.unlink(from);
  },
  unlink: file => disk.rm(file, {recursive: true}),
  writeFile: (file, content, encoding) =>
    disk.writeFile(file, content, encoding as BufferEncoding),
} satisfies Partial<typeof RealFs>;

export const sqlite = {
  open({name, location = ''}: Parameters<typeof RealSqlite.open>[0]) {
    const database = new Sqlite(path.join(location, name));
    return {
      async execute(sql, params = []) {
        const statement = database.prepare<unknown[], Record<string, string>>(
          sql,
        );
        return statement.reader
          ? {rows: statement.all(...params), rowsAffected: 0}
          : {rows: [], rowsAffected: statement.run(...params).changes};
      },
      close() {
        database.close();
      },
    } satisfies Partial<RealSqlite.DB>;
  },
};

export const keychainItems = new Map<
  string | undefined,
  RealKeychain.UserCredentials & RealKeychain.SetOptions
>();

export const keychain = {
  async setGenericPassword(username, password, options) {
    const {service = '', storage} = options!;
    const result = {service, storage: storage!};
    keychainItems.set(service, {...options, ...result, username, password});
    return result;
  },
  getGenericPassword: async options =>
    keychainItems.get(options?.service) ?? false,
  resetGenericPassword: async options => keychainItems.delete(options?.service),
} satisfies Partial<typeof RealKeychain>;
