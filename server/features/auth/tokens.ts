import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {limits} from '../../../rules/limits';
import {idSchema} from '../../../rules/records';
import {prepared} from '../../db/prepared';
import type {Tables} from '../../db/tables';
import {day, minute} from '../../rates';
import type {Services} from '../../services';
import type {AccountWrite} from '../records/accountWrite';

type Token = Tables['tokens'];

const lifetimes = {
  access: limits.accessTokenMinutes * minute,
  refresh: limits.idleSignInDays * day,
};

export const hashOf = (text: string) =>
  createHash('sha256').update(text).digest('base64url');

const tokensByHash = prepared((db, {hash}: {hash: string}) =>
  db.selectFrom('tokens').selectAll().where('hash', '=', hash).compile(),
);

/**
 * Whose token this is. A token begins with its account's id, so that a deleted
 * account, of which nothing else is kept, is still recognised.
 */
export async function identify(
  {db, now}: Services,
  text: string,
  purpose: Token['purpose'],
) {
  const [token] = await tokensByHash(db, {hash: hashOf(text)});
  if (token) {
    const valid = token.purpose === purpose && token.expiresAt > now();
    return valid ? ({...token, deleted: false} as const) : undefined;
  }
  const {data: accountId} = idSchema.safeParse(text.split('.')[0]);
  const gone =
    accountId &&
    (await db
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', accountId)
      .where('state', '!=', 'active')
      .executeTakeFirst());
  return gone ? ({accountId: gone.id, deleted: true} as const) : undefined;
}

export async function issueTokens(
  {db, accountId}: AccountWrite,
  now: number,
  signInId: string = randomUUID(),
  generation = 0,
) {
  const issue = async (purpose: Token['purpose']) => {
    const text = `${accountId}.${randomBytes(32).toString('base64url')}`;
    const expiresAt = now + lifetimes[purpose];
    const hash = hashOf(text);
    await db
      .insertInto('tokens')
      .values({hash, accountId, signInId, purpose, generation, expiresAt})
      .execute();
    return text;
  };
  return {
    accessToken: await issue('access'),
    refreshToken: await issue('refresh'),
  };
}

export const endSignIn = (write: AccountWrite, {signInId}: Token) =>
  write.db
    .deleteFrom('tokens')
    .where('accountId', '=', write.accountId)
    .where('signInId', '=', signInId);

/**
 * Gives a refresh token's successor. The token itself lasts until a successor is
 * used, which proves that a reply arrived, so a lost reply signs nobody out.
 */
export async function rotateTokens(
  write: AccountWrite,
  now: number,
  used: Token,
) {
  const [stillValid] = await tokensByHash(write.db, {hash: used.hash});
  if (!stillValid) {
    return undefined;
  }
  await endSignIn(write, used)
    .where('purpose', '=', 'refresh')
    .where('generation', '<=', used.generation)
    .where('hash', '!=', used.hash)
    .execute();
  return issueTokens(write, now, used.signInId, used.generation + 1);
}
