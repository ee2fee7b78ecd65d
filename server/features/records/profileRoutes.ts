import {z} from 'zod';
import {
  editSchema,
  practitionerSchema,
  rowSchema,
} from '../../../rules/contract';
import type {Routes} from '../../http/types';
import {readPractitioner} from '../auth/accounts';
import {countContributions} from '../pool/items';
import {editRecord} from './edit';

export const profileRoutes: Routes = async app => {
  const {services} = app;

  app.get(
    '/me',
    {
      schema: {
        summary: 'The practitioner and their settings',
        response: {
          200: practitionerSchema.extend({contributionCount: z.number()}),
        },
      },
    },
    async ({accountId}) => ({
      ...(await readPractitioner(services.db, accountId)),
      contributionCount: await countContributions(services.db, accountId),
    }),
  );

  app.put(
    '/me',
    {
      schema: {
        summary: 'Edit the display name and timeline defaults',
        body: editSchema('profile'),
        response: {200: practitionerSchema.extend({row: rowSchema})},
      },
    },
    ({accountId, body}) =>
      services.write(accountId, async write => ({
        row: await editRecord(write, 'profile', accountId, body),
        ...(await readPractitioner(write.db, accountId)),
      })),
  );
};
