import {constants} from 'node:zlib';
import compress from '@fastify/compress';
import {z} from 'zod';
import {pullSchema} from '../../../rules/contract';
import {seqParam, type Routes} from '../../http/types';
import {pull} from './pull';

export const syncRoutes: Routes = async app => {
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: {params: {[constants.BROTLI_PARAM_QUALITY]: 4}},
    globalDecompression: false,
  });

  app.get(
    '/sync',
    {
      schema: {
        summary: 'The rows that changed after a cursor',
        querystring: z.object({after: seqParam.default(0)}),
        response: {200: pullSchema},
      },
    },
    ({accountId, query}) => pull(app.services.db, accountId, query.after),
  );
};
