import {createHash, randomInt} from 'node:crypto';
import type {z} from 'zod';
import {
  linkRefusals,
  linkStatus,
  type newLinkSchema,
} from '../../../rules/intake';
import type {Fields} from '../../../rules/records';
import type {Db} from '../../db/tables';
import {hour} from '../../rates';
import {Refusal} from '../../refusal';
import type {AccountWrite} from '../records/accountWrite';
import {toRow, type LiveRow} from '../records/rows';

const TOKEN_CHARACTERS = 21;
/** No "-" or "_", which chat apps take for formatting or leave off the end of a link. */
const TOKEN_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const newToken = () =>
  Array.from(
    {length: TOKEN_CHARACTERS},
    () => TOKEN_ALPHABET[randomInt(TOKEN_ALPHABET.length)],
  ).join('');

/** An id that follows from a text and does not reveal it. */
export const idFrom = (text: string) =>
  createHash('sha256')
    .update(text)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

export const refuseLink = (reason: keyof typeof linkRefusals) =>
  new Refusal(
    reason === 'expired' ? 410 : 409,
    linkRefusals[reason].code,
    linkRefusals[reason].message,
  );

/** Refuses a link that takes no more photos. To a client, a revoked link has expired. */
export function checkOpen(link: Fields<'link'>, now: number) {
  const status = linkStatus(link, now);
  if (status !== 'active') {
    throw refuseLink(status === 'exhausted' ? status : 'expired');
  }
}

export async function createLink(
  write: AccountWrite,
  {clientId, expiresInHours, maxImages}: z.output<typeof newLinkSchema>,
  publicUrl: string,
  now: number,
) {
  await write.get('client', clientId);
  const token = newToken();
  // The token leads to the record by its id, so it needs no index of its own.
  return write.save('link', idFrom(token), {
    clientId,
    token,
    url: `${publicUrl}/i/${token}`,
    expiresAt: new Date(now + expiresInHours * hour).toISOString(),
    maxImages,
    usedCount: 0,
    status: 'active',
  });
}

/** A token's link and its owner. An unknown token, or one whose client or account is gone, has expired. */
export async function linkByToken(db: Db, token: string) {
  const stored = await db
    .selectFrom('records')
    .innerJoin('accounts', 'accounts.id', 'records.accountId')
    .selectAll('records')
    .where('records.id', '=', idFrom(token))
    .where('kind', '=', 'link')
    .where('deleted', '=', 0)
    .where('state', '=', 'active')
    .executeTakeFirst();
  if (!stored) {
    throw refuseLink('expired');
  }
  return {accountId: stored.accountId, ...(toRow(stored) as LiveRow<'link'>)};
}

export async function activeLinks(db: Db, accountId: string, now: number) {
  const stored = await db
    .selectFrom('records')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('kind', '=', 'link')
    .where('deleted', '=', 0)
    .orderBy('seq')
    .execute();
  return stored
    .map(each => toRow(each) as LiveRow<'link'>)
    .filter(link => linkStatus(link.fields, now) === 'active');
}
