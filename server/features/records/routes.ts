import {z} from 'zod';
import {
  editSchema,
  newImageSchema,
  recordPaths,
  rowSchema,
  type DeletableKind,
} from '../../../rules/contract';
import {idParams, seqParam, type Routes} from '../../http/types';
import {jsonPart, readUpload} from '../../http/upload';
import {preparePhoto} from '../../photos/prepare';
import {keyInUse} from '../files/storage';
import {deleteRecord} from './delete';
import {editRecord} from './edit';
import {addImage} from './images';

const response = {200: rowSchema};
const imageUpload = z.object({record: jsonPart(newImageSchema)});

export const recordRoutes: Routes = async app => {
  const {services} = app;

  for (const kind of ['client', 'event', 'line'] as const) {
    app.put(
      `${recordPaths[kind]}/:id`,
      {
        schema: {
          summary: `Create or edit one ${kind}`,
          params: idParams,
          body: editSchema(kind),
          response,
        },
      },
      ({accountId, params, body}) =>
        services.write(accountId, write =>
          editRecord(write, kind, params.id, body),
        ),
    );
  }

  app.put(
    `${recordPaths.image}/:id`,
    {
      config: {upload: imageUpload},
      schema: {
        summary: 'Upload a palm photo (multipart), or edit its fields (JSON)',
        params: idParams,
        body: editSchema('image').nullish(),
        response,
      },
    },
    async request => {
      const {accountId, body} = request;
      const {id} = request.params;
      if (body) {
        return services.write(accountId, async write => {
          await write.get('image', id);
          return editRecord(write, 'image', id, body);
        });
      }
      const {fields, file} = await readUpload(request, imageUpload);
      const photo = await preparePhoto(file);
      return services.storage.stagePhoto(accountId, photo, keep =>
        services.write(accountId, async write => {
          const isNew = !(await write.find('image', id));
          const row = await addImage(write, id, fields.record, photo);
          if (!(await keep(write, id)) && isNew) {
            throw keyInUse();
          }
          return row;
        }),
      );
    },
  );

  for (const [kind, path] of Object.entries(recordPaths)) {
    app.delete(
      `${path}/:id`,
      {
        schema: {
          summary: `Delete one ${kind} and everything under it`,
          params: idParams,
          querystring: z.object({seen: seqParam.optional()}),
          response,
        },
      },
      ({accountId, params, query}) =>
        services.write(accountId, write =>
          deleteRecord(write, kind as DeletableKind, params.id, query.seen),
        ),
    );
  }
};
