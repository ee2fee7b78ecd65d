import {randomInt} from 'node:crypto';
import {limits} from '../../../rules/limits';
import {day, hour, minute} from '../../rates';
import {Refusal} from '../../refusal';
import type {Services} from '../../services';
import {hashOf} from './tokens';

/** Sends a new code, which replaces any earlier one. It never looks whether an account exists. */
export async function issueCode(services: Services, email: string) {
  const {db, rates, now} = services;
  const emailHash = hashOf(email);
  const rate = {
    key: `codes:${emailHash}`,
    max: limits.codesPerHour,
    perMs: hour,
    message: `An address can ask for ${limits.codesPerHour} codes an hour.`,
  };
  await rates.count(rate);

  const code = String(randomInt(1e6)).padStart(6, '0');
  const fresh = {
    codeHash: hashOf(`${email}:${code}`),
    guesses: 0,
    expiresAt: now() + limits.codeMinutes * minute,
  };
  await db
    .insertInto('codes')
    .values({emailHash, ...fresh})
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(fresh))
    .execute();
  try {
    await services.sendCode(email, code);
  } catch (error) {
    await rates.refund(rate);
    throw error;
  }
}

/** Uses up the code, or refuses. Guesses are counted before they are judged, so none races past. */
export async function redeemCode(
  {db, rates, now}: Services,
  email: string,
  code: string,
) {
  const emailHash = hashOf(email);
  const rate = {
    key: `guesses:${emailHash}`,
    max: limits.wrongGuessesPerDay,
    perMs: day,
    message: `An address can have ${limits.wrongGuessesPerDay} wrong codes a day.`,
  };
  await rates.count(rate);

  const open = await db
    .updateTable('codes')
    .set(row => ({guesses: row('guesses', '+', 1)}))
    .where('emailHash', '=', emailHash)
    .where('guesses', '<', limits.guessesPerCode)
    .where('expiresAt', '>', now())
    .returning('emailHash')
    .executeTakeFirst();
  const used =
    open &&
    (await db
      .deleteFrom('codes')
      .where('emailHash', '=', emailHash)
      .where('codeHash', '=', hashOf(`${email}:${code}`))
      .returning('emailHash')
      .executeTakeFirst());
  if (!used) {
    const message = open
      ? 'That code is wrong. Check it and try again.'
      : 'That code has expired or was tried too often. Ask for a new one.';
    throw new Refusal(401, 'wrong_code', message);
  }
  await rates.refund(rate);
}
