import {unlink} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import type {Platform} from './platformTypes';
import {makePrivateFolder, privatePath} from './privateFolder';

export const openDatabase: Platform['openDatabase'] = async () => {
  const location = privatePath('database');
  await makePrivateFolder(location);
  const connection = open({name: 'records.sqlite', location});
  return {
    run: async (sql, params) => (await connection.execute(sql, params)).rows,
    async destroy() {
      connection.close();
      await unlink(location);
    },
  };
};
