import {z} from 'zod';
import {linkStatus} from '../../../rules/intake';
import {limits} from '../../../rules/limits';
import {handSchema} from '../../../rules/records';
import type {Routes} from '../../http/types';
import {readUpload} from '../../http/upload';
import {closedPage, pageHeaders, uploadPage} from '../../intake-page';
import {hour} from '../../rates';
import {Refusal} from '../../refusal';
import {readProfile} from '../records/rows';
import {checkOpen, linkByToken} from './links';
import {receive} from './submissions';

const params = z.object({token: z.string()});
const upload = z.object({
  hand: handSchema.default('unknown'),
  uploadId: z.string().max(100).optional(),
});
const html = {content: {'text/html': {schema: z.string()}}};

/** The client's side of intake. The token is all that it takes. */
export const intakePageRoutes: Routes = async app => {
  const {services} = app;
  const {db, now} = services;

  async function render(token: string) {
    try {
      const {accountId, fields} = await linkByToken(db, token);
      checkOpen(fields, now());
      const {displayName} = await readProfile(db, accountId);
      const slots = fields.maxImages - fields.usedCount;
      return {status: 200, page: uploadPage(displayName, slots)} as const;
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const status = error.status as 409 | 410;
      return {status, page: closedPage(error.message)};
    }
  }

  app.get(
    '/i/:token',
    {
      config: {access: 'public'},
      schema: {
        summary: 'The page on which a client sends photos',
        params,
        response: {200: html, 409: html, 410: html},
      },
    },
    async (request, reply) => {
      const {status, page} = await render(request.params.token);
      return reply.code(status).headers(pageHeaders).send(page);
    },
  );

  app.post(
    '/i/:token/images',
    {
      config: {access: 'public', upload},
      schema: {
        summary: 'Send one photo through a link',
        params,
        response: {200: z.object({received: z.literal(true)})},
      },
    },
    async request => {
      const link = await linkByToken(db, request.params.token);
      // A full link still answers the repeat of an upload whose reply was lost.
      if (linkStatus(link.fields, now()) !== 'exhausted') {
        checkOpen(link.fields, now());
      }
      await services.rates.count({
        key: `link:${link.id}`,
        max: limits.linkUploadsPerHour,
        perMs: hour,
        message: `A link takes ${limits.linkUploadsPerHour} tries an hour.`,
      });
      const {fields, file} = await readUpload(request, upload);
      await receive(services, link, {...fields, file});
      return {received: true} as const;
    },
  );
};
