import fastifyStatic from '@fastify/static';
import {z} from 'zod';
import type {Routes} from '../../http/types';

/** The browser build and the health check. */
export const siteRoutes: Routes = async app => {
  const {config, db} = app.services;
  await app.register(fastifyStatic, {
    root: config.webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  app.get(
    '/health',
    {
      config: {access: 'open'},
      schema: {
        summary: 'Answers 200 while the server can reach its database',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await db.selectFrom('store').select('epoch').execute();
      return {status: 'ok'} as const;
    },
  );

  app.get(
    '/*',
    {
      config: {access: 'open'},
      schema: {hide: true, params: z.object({'*': z.string()})},
    },
    ({params}, reply) => {
      const file = params['*'] || 'index.html';
      // Assets are named by their content's hash. The rest is checked on each use.
      const caching = file.startsWith('assets/')
        ? 'public, max-age=31536000, immutable'
        : 'no-cache';
      return reply.header('cache-control', caching).sendFile(file);
    },
  );
};
