import {randomUUID} from 'node:crypto';
import type {Db} from '../../db/tables';
import {accountDeleted} from '../../refusal';
import {readProfile} from '../records/rows';

/** The id of the account with this verified address, which is made on first sign-in. */
export async function accountFor(db: Db, email: string) {
  const {id} = await db
    .insertInto('accounts')
    .values({
      id: randomUUID(),
      email,
      state: 'active',
      createdAt: new Date().toISOString(),
      seq: 0,
      restoredSeq: 0,
      clientCount: 0,
    })
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readPractitioner(db: Db, id: string) {
  const {email, createdAt} = await db
    .selectFrom('accounts')
    .select(['email', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (email === null) {
    throw accountDeleted();
  }
  return {...(await readProfile(db, id)), id, email, createdAt};
}
