import {z} from 'zod';
import {pageOf, rowSchema} from '../../../rules/contract';
import {
  contributeSchema,
  poolFilterSchema,
  poolItemSchema,
} from '../../../rules/pool';
import {idSchema} from '../../../rules/records';
import {idParams, jpegResponse, type Routes} from '../../http/types';
import {Refusal} from '../../refusal';
import {fileOf} from '../files/storage';
import type {AccountWrite} from '../records/accountWrite';
import {checkSeen} from '../records/delete';
import {followContributions} from './follow';
import {findItem, poolPage, storedItem} from './items';

const withdrawn = () =>
  new Refusal(404, 'withdrawn', 'This palm is no longer shared.');

/** `?hand=&cursor=` means no filter and the first page. */
const orBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(value => (value === '' ? undefined : value), schema);
const pageQuery = z.object({
  hand: orBlank(poolFilterSchema.shape.hand),
  lineType: orBlank(poolFilterSchema.shape.lineType),
  cursor: orBlank(idSchema.optional()),
});

async function setConsent(
  write: AccountWrite,
  clientId: string,
  {enabled, seen}: z.infer<typeof contributeSchema>,
) {
  const client = await write.get('client', clientId);
  if (client.fields.contributeEnabled === enabled) {
    return client;
  }
  if (enabled) {
    await checkSeen(write, client, seen);
  }
  const fields = {...client.fields, contributeEnabled: enabled};
  return write.save('client', clientId, fields);
}

export const poolRoutes: Routes = async app => {
  const {services} = app;
  const {db} = services;
  services.followers.push(followContributions(services));

  app.put(
    '/clients/:id/contribute',
    {
      schema: {
        summary: "Share a client's palms with the pool, or withdraw them",
        params: idParams,
        body: contributeSchema,
        response: {200: rowSchema},
      },
    },
    ({accountId, params, body}) =>
      services.write(accountId, write => setConsent(write, params.id, body)),
  );

  app.post(
    '/pool/withdraw-all',
    {
      schema: {
        summary: 'Turn contribution off for every client',
        response: {200: z.object({})},
      },
    },
    ({accountId}) =>
      services.write(accountId, async write => {
        const clients = await write.db
          .selectFrom('poolClients')
          .select('clientId')
          .where('accountId', '=', accountId)
          .execute();
        for (const {clientId} of clients) {
          await setConsent(write, clientId, {enabled: false});
        }
        return {};
      }),
  );

  app.get(
    '/pool',
    {
      schema: {
        summary: 'A page of contributed palms',
        querystring: pageQuery,
        response: {200: pageOf(poolItemSchema)},
      },
    },
    ({query}) => poolPage(db, query, query.cursor),
  );

  app.get(
    '/pool/:id',
    {
      schema: {
        summary: 'One contributed palm',
        params: idParams,
        response: {200: poolItemSchema},
      },
    },
    async ({params}) => {
      const item = await findItem(db, params.id);
      if (!item) {
        throw withdrawn();
      }
      return item;
    },
  );

  app.get(
    '/pool/:id/image',
    {
      schema: {
        summary: "A contributed palm's photo",
        params: idParams,
        querystring: z.object({
          size: z.enum(['full', 'thumb']).default('full'),
        }),
        response: {200: jpegResponse},
      },
    },
    async ({params, query}, reply) => {
      const path = (await storedItem(db, params.id))?.path;
      const bytes =
        path && (await services.files.get(fileOf(path, query.size)));
      // Asked again, since a withdrawal can overtake a slow read.
      if (!bytes || !(await storedItem(db, params.id))) {
        throw withdrawn();
      }
      return reply.type('image/jpeg').send(bytes);
    },
  );
};
