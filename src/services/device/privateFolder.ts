import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

export const privatePath = (name: string) =>
  `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/${name}`;

/** Makes a folder that iOS leaves out of backups. On Android the manifest sees to that. */
export const makePrivateFolder = (path: string) =>
  mkdir(path, {NSURLIsExcludedFromBackupKey: true});

/** Dictations on their way to the server. */
export const recordingsFolder = `${CachesDirectoryPath}/dictation`;
