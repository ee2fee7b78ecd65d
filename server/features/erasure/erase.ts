import {setImmediate as breathe} from 'node:timers/promises';
import type {Services} from '../../services';
import {readPractitioner} from '../auth/accounts';
import {hashOf} from '../auth/tokens';
import {forgetContributions} from '../pool/items';
import type {AccountWrite} from '../records/accountWrite';

/** Records go in runs of this many `seq`s, so that other accounts' requests pass between. */
const RUN_LENGTH = 2_000;

/** Ends the identity, its sign-ins, links and pool items. No write gets the account's lock afterwards. */
export async function closeAccount({db, accountId}: AccountWrite) {
  const {email} = await readPractitioner(db, accountId);
  await db
    .updateTable('accounts')
    .set({state: 'erasing', email: null, createdAt: ''})
    .where('id', '=', accountId)
    .execute();
  await db.deleteFrom('tokens').where('accountId', '=', accountId).execute();
  await db.deleteFrom('codes').where('emailHash', '=', hashOf(email)).execute();
  await forgetContributions(db, accountId);
}

/** Removes all that a closed account left. Any step can be cut short and repeated. */
export async function purgeAccount(
  {db, files, scrub}: Services,
  accountId: string,
) {
  const account = await db
    .selectFrom('accounts')
    .select('seq')
    .where('id', '=', accountId)
    .where('state', '=', 'erasing')
    .executeTakeFirst();
  if (!account) {
    return;
  }
  for (let done = 0; done < account.seq; done += RUN_LENGTH) {
    await db
      .deleteFrom('records')
      .where('accountId', '=', accountId)
      .where('seq', '<=', done + RUN_LENGTH)
      .execute();
    await breathe();
  }
  for (const table of ['operations', 'photos'] as const) {
    await db.deleteFrom(table).where('accountId', '=', accountId).execute();
  }
  await files.removeFolder(accountId);
  await scrub();
  await db
    .updateTable('accounts')
    .set({state: 'erased', seq: 0, restoredSeq: 0, clientCount: 0})
    .where('id', '=', accountId)
    .execute();
}
