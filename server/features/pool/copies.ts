import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {limits} from '../../../rules/limits';
import {toJpeg, tolerant} from '../../photos/prepare';
import type {Services} from '../../services';
import {fileOf} from '../files/storage';
import {list, storedItem} from './items';

/** Re-encodes an item's photo and lists the item, unless it was withdrawn meanwhile. */
export async function makeCopy(services: Services, itemId: string) {
  const {db, storage} = services;
  const wanted = await storedItem(db, itemId);
  if (!wanted || wanted.path) {
    return;
  }
  const {accountId, imageId} = wanted;
  const source = await storage.readPhoto(accountId, imageId, 'full');
  if (!source) {
    await db.deleteFrom('poolItems').where('id', '=', itemId).execute();
    return;
  }
  const full = await toJpeg(sharp(source, tolerant), limits.poolEdge, 85);
  const thumb = await toJpeg(sharp(full.data), limits.thumbnailEdge, 80);
  // In the owner's folder, so that erasing the account takes it along.
  const path = `${accountId}/${randomUUID()}`;
  const contents = {
    [fileOf(path, 'full')]: full.data,
    [fileOf(path, 'thumb')]: thumb.data,
  };
  await storage.stageFiles(contents, keep =>
    services.write(accountId, async write => {
      const item = await write.db
        .updateTable('poolItems')
        .set({path})
        .where('id', '=', itemId)
        .where('path', 'is', null)
        .returning('palm')
        .executeTakeFirst();
      if (item) {
        await keep(write);
        await list(write.db, itemId, JSON.parse(item.palm));
      }
    }),
  );
}
