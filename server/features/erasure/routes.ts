import {z} from 'zod';
import type {Routes} from '../../http/types';
import {accountDeleted, Refusal} from '../../refusal';
import {closeAccount, purgeAccount} from './erase';

export const erasureRoutes: Routes = async app => {
  const {services} = app;

  // The request, its repeats and the job share one purge while it is under way.
  const purges = new Map<string, Promise<void>>();
  function purge(accountId: string) {
    const running =
      purges.get(accountId) ??
      purgeAccount(services, accountId).finally(() => purges.delete(accountId));
    purges.set(accountId, running);
    return running;
  }
  const queuePurge = services.jobs.define('purge-account', purge);

  app.delete(
    '/account',
    {
      config: {access: 'evenDeleted'},
      schema: {
        summary: 'Erase the account and all its data. Safe to repeat',
        response: {200: z.object({})},
      },
    },
    async ({accountId}) => {
      try {
        await services.write(accountId, async write => {
          await closeAccount(write);
          // Finishes the work even if this process dies and nobody asks again.
          await queuePurge(write.db, accountId);
        });
      } catch (error) {
        const isRepeat =
          error instanceof Refusal && error.code === accountDeleted().code;
        if (!isRepeat) {
          throw error;
        }
      }
      await purge(accountId);
      return {};
    },
  );
};
