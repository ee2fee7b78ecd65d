import {pageOf, rowSchema} from '../../../rules/contract';
import {
  acceptSchema,
  linkSchema,
  newLinkSchema,
  submissionSchema,
} from '../../../rules/intake';
import {idParams, type Routes} from '../../http/types';
import {notFound} from '../../refusal';
import {childRows, findRow} from '../records/rows';
import {activeLinks, createLink} from './links';
import {accept, reject} from './submissions';

const flat = <Fields>({id, fields}: {id: string; fields: Fields}) => ({
  id,
  ...fields,
});

/** The practitioner's side of intake. */
export const intakeRoutes: Routes = async app => {
  const {services} = app;
  const {db, now} = services;

  app.post(
    '/intake-links',
    {
      schema: {
        summary: 'Create a link for a client to send photos through',
        body: newLinkSchema,
        response: {200: linkSchema},
      },
    },
    ({accountId, body}) =>
      services.write(accountId, async write =>
        flat(await createLink(write, body, app.publicUrl(), now())),
      ),
  );

  app.get(
    '/intake-links',
    {
      schema: {
        summary: 'The active links, in one page',
        response: {200: pageOf(linkSchema)},
      },
    },
    async ({accountId}) => ({
      items: (await activeLinks(db, accountId, now())).map(flat),
      nextCursor: null,
    }),
  );

  app.delete(
    '/intake-links/:id',
    {
      schema: {
        summary: 'Revoke a link',
        params: idParams,
        response: {200: rowSchema},
      },
    },
    ({accountId, params}) =>
      services.write(accountId, async write => {
        const {id, fields} = await write.get('link', params.id);
        return write.save('link', id, {...fields, status: 'revoked'});
      }),
  );

  app.get(
    '/clients/:id/submissions',
    {
      schema: {
        summary: "A client's pending photos, in one page",
        params: idParams,
        response: {200: pageOf(submissionSchema)},
      },
    },
    async ({accountId, params}) => {
      const client = await findRow(db, accountId, 'client', params.id);
      if (!client || client.deleted) {
        throw notFound();
      }
      const rows = await childRows(db, accountId, 'submission', client.id);
      return {
        items: rows.map(flat).filter(({status}) => status === 'pending'),
        nextCursor: null,
      };
    },
  );

  app.post(
    '/submissions/:id/accept',
    {
      schema: {
        summary: 'Make a pending photo a palm image',
        params: idParams,
        body: acceptSchema,
        response: {200: rowSchema},
      },
    },
    ({accountId, params, body}) =>
      services.write(accountId, write => accept(write, params.id, body)),
  );

  app.post(
    '/submissions/:id/reject',
    {
      schema: {
        summary: 'Erase a pending photo',
        params: idParams,
        response: {200: rowSchema},
      },
    },
    ({accountId, params}) =>
      services.write(accountId, write => reject(write, params.id)),
  );
};
