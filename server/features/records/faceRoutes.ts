import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {editSchema, rowSchema} from '../../../rules/contract';
import {idSchema} from '../../../rules/records';
import {idParams, type Routes} from '../../http/types';
import {jsonPart, readUpload} from '../../http/upload';
import {preparePhoto} from '../../photos/prepare';
import {keyInUse} from '../files/storage';
import {editRecord} from './edit';

const response = {200: rowSchema};
const faceUpload = z.object({
  record: jsonPart(
    editSchema('client').pick({opId: true, base: true, dismiss: true}),
  ).optional(),
});

export const faceRoutes: Routes = async app => {
  const {services} = app;

  app.put(
    '/clients/:id/face',
    {
      config: {upload: faceUpload},
      schema: {
        summary: "Set a client's face photo",
        params: idParams,
        response,
      },
    },
    async request => {
      const {accountId} = request;
      const {fields, file} = await readUpload(request, faceUpload);
      // The operation's id is the photo's key, so the app knows the key while offline.
      const opId = fields.record?.opId ?? randomUUID();
      const photo = await preparePhoto(file);
      return services.storage.stagePhoto(accountId, photo, keep =>
        services.write(accountId, async write => {
          const before = await write.get('client', request.params.id);
          const edit = {...fields.record, opId, facePhotoKey: opId};
          const row = await editRecord(write, 'client', before.id, edit);
          const isShown = row.fields.facePhotoKey === opId;
          const wasShown = before.fields.facePhotoKey === opId;
          if (isShown && !(await keep(write, opId)) && !wasShown) {
            throw keyInUse();
          }
          return row;
        }),
      );
    },
  );

  app.delete(
    '/clients/:id/face',
    {
      schema: {
        summary: "Remove a client's face photo",
        params: idParams,
        querystring: z.object({
          opId: idSchema.optional(),
          base: idSchema
            .optional()
            .describe('The key of the face to remove. A newer face stays.'),
        }),
        response,
      },
    },
    ({accountId, params, query: {opId, base}}) =>
      services.write(accountId, async write => {
        const client = await write.get('client', params.id);
        return base && base !== client.fields.facePhotoKey
          ? client
          : editRecord(write, 'client', client.id, {opId, facePhotoKey: null});
      }),
  );
};
