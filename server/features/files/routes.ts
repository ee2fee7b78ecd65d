import {z} from 'zod';
import {idSchema} from '../../../rules/records';
import {jpegResponse, type Routes} from '../../http/types';
import {notFound} from '../../refusal';

export const fileRoutes: Routes = async app => {
  app.get(
    '/files/:storageKey',
    {
      schema: {
        summary: "One of the account's photos",
        params: z.object({storageKey: z.string()}),
        querystring: z.object({
          size: z.enum(['full', 'thumb']).default('full'),
        }),
        response: {200: jpegResponse},
      },
    },
    async ({accountId, params, query}, reply) => {
      const {data: key} = idSchema.safeParse(params.storageKey);
      const bytes =
        key &&
        (await app.services.storage.readPhoto(accountId, key, query.size));
      if (!bytes) {
        throw notFound();
      }
      return reply.type('image/jpeg').send(bytes);
    },
  );
};
