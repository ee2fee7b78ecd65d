import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import type {Row} from '../../../rules/contract';
import type {Services} from '../../services';
import {filesOf} from '../files/storage';
import type {AccountWrite, Follower} from '../records/accountWrite';
import {makeCopy} from './copies';
import {eventAgesOf, list, palmOf} from './items';

/** How long a reply waits for new copies, so that a few photos are in the pool when it arrives. */
const COPY_WAIT_MS = 2_000;

type Stale = {imageIds: Set<string>; clientIds: Set<string>};

const contributes = (client: Row<'client'> | undefined) =>
  client?.deleted === false && client.fields.contributeEnabled;

/** The client whose consent covers a row, and the photo that the row shows on. */
async function placeOf(write: AccountWrite, row: Row | undefined) {
  if (!row || row.deleted) {
    return undefined;
  }
  switch (row.kind) {
    case 'event':
      return {clientId: row.fields.clientId};
    case 'image':
      return {clientId: row.fields.clientId, imageId: row.id};
    case 'line':
      return placeOf(write, await write.find('image', row.fields.palmImageId));
  }
}

/**
 * Keeps the pool equal to what is consented to, in the transaction of each change.
 * So no withdrawal, deletion or move is acknowledged while its item can still be seen.
 */
export function followContributions(services: Services): Follower {
  const {jobs, storage} = services;
  const queueCopy = jobs.define('copy-to-pool', (itemId: string) =>
    makeCopy(services, itemId),
  );
  const staleIn = new WeakMap<AccountWrite, Stale>();

  async function remove(
    write: AccountWrite,
    by: 'imageId' | 'clientId',
    id: string,
  ) {
    const removed = await write.db
      .deleteFrom('poolItems')
      .where(by, '=', id)
      .returning('path')
      .execute();
    const paths = removed.flatMap(({path}) => (path ? filesOf(path) : []));
    await storage.removeFiles(write, paths);
  }

  async function refreshClient(write: AccountWrite, clientId: string) {
    const {db, accountId} = write;
    await db
      .deleteFrom('poolClients')
      .where('clientId', '=', clientId)
      .execute();
    if (!contributes(await write.find('client', clientId))) {
      return remove(write, 'clientId', clientId);
    }
    const events = await write.children('event', clientId);
    const eventAges = JSON.stringify(
      eventAgesOf(events.map(row => row.fields)),
    );
    await db
      .insertInto('poolClients')
      .values({clientId, accountId, eventAges})
      .execute();
  }

  /** True when the photo is new to the pool. */
  async function refreshImage(write: AccountWrite, imageId: string) {
    const {db, accountId} = write;
    const image = await write.find('image', imageId);
    if (
      image?.deleted !== false ||
      image.fields.keepOutOfPool ||
      !contributes(await write.find('client', image.fields.clientId))
    ) {
      await remove(write, 'imageId', imageId);
      return false;
    }
    const lines = await write.children('line', imageId);
    const palm = palmOf(
      image.fields,
      lines.map(row => row.fields),
    );
    const current = {
      clientId: image.fields.clientId,
      palm: JSON.stringify(palm),
    };
    const id = randomUUID();
    const item = await db
      .insertInto('poolItems')
      .values({id, accountId, imageId, ...current})
      .onConflict(conflict => conflict.column('imageId').doUpdateSet(current))
      .returning(['id', 'path'])
      .executeTakeFirstOrThrow();
    if (item.path) {
      await list(db, item.id, palm);
    } else if (item.id === id) {
      await queueCopy(db, id);
    }
    return item.id === id;
  }

  async function refresh(write: AccountWrite, {clientIds, imageIds}: Stale) {
    for (const clientId of clientIds) {
      await refreshClient(write, clientId);
    }
    let needsCopies = false;
    for (const imageId of imageIds) {
      needsCopies = (await refreshImage(write, imageId)) || needsCopies;
    }
    if (needsCopies) {
      write.afterCommit.push(() =>
        Promise.race([jobs.runDue(), pause(COPY_WAIT_MS, null, {ref: false})]),
      );
    }
  }

  function staleOf(write: AccountWrite) {
    const known = staleIn.get(write);
    const stale = known ?? {imageIds: new Set(), clientIds: new Set()};
    if (!known) {
      staleIn.set(write, stale);
      write.beforeCommit.push(() => refresh(write, stale));
    }
    return stale;
  }

  return async (write, {before, after}) => {
    if (after.kind === 'client') {
      if (contributes(before as Row<'client'>) !== contributes(after)) {
        const {clientIds, imageIds} = staleOf(write);
        clientIds.add(after.id);
        const images = contributes(after)
          ? await write.children('image', after.id)
          : [];
        images.forEach(image => imageIds.add(image.id));
      }
      return;
    }
    for (const row of [before, after]) {
      const place = await placeOf(write, row);
      if (place && contributes(await write.find('client', place.clientId))) {
        const {clientIds, imageIds} = staleOf(write);
        if (place.imageId) {
          imageIds.add(place.imageId);
        } else {
          clientIds.add(place.clientId);
        }
      }
    }
  };
}
