import {randomUUID} from 'node:crypto';
import type {z} from 'zod';
import {linkStatus, type acceptSchema} from '../../../rules/intake';
import type {Hand} from '../../../rules/records';
import {preparePhoto, type Upload} from '../../photos/prepare';
import {Refusal} from '../../refusal';
import type {Services} from '../../services';
import type {AccountWrite} from '../records/accountWrite';
import {editRecord} from '../records/edit';
import {findRow} from '../records/rows';
import {checkOpen, idFrom, refuseLink, type linkByToken} from './links';

type Sent = {hand: Hand; uploadId?: string; file: Upload};

/** Takes a client's photo into a free slot of the link. The same `uploadId` again changes nothing. */
export async function receive(
  {db, storage, write: writeAs, now}: Services,
  {accountId, ...link}: Awaited<ReturnType<typeof linkByToken>>,
  {hand, uploadId, file}: Sent,
) {
  const id = uploadId ? idFrom(`${link.id}/${uploadId}`) : randomUUID();
  if (await findRow(db, accountId, 'submission', id)) {
    return;
  }
  checkOpen(link.fields, now());
  const photo = await preparePhoto(file);

  await storage.stagePhoto(accountId, photo, keep =>
    writeAs(accountId, async write => {
      if (await write.find('submission', id)) {
        return;
      }
      // Checked again under the lock: the link may have closed while the photo was stored.
      const {fields} = await write.get('link', link.id);
      checkOpen(fields, now());
      const used = {...fields, usedCount: fields.usedCount + 1};
      const status = linkStatus(used, now());
      await write.save('link', link.id, {...used, status});
      await write.save('submission', id, {
        clientId: fields.clientId,
        linkId: link.id,
        storageKey: id,
        width: photo.width,
        height: photo.height,
        takenAt: photo.takenAt,
        dateGuessed: photo.dateGuessed,
        handHint: hand,
        submittedAt: new Date(now()).toISOString(),
        status: 'pending',
      });
      await keep(write, id);
    }).catch(error => {
      // That the client or the account was deleted is not the sender's to know.
      const isGone = error instanceof Refusal && error.status === 410;
      throw isGone ? refuseLink('expired') : error;
    }),
  );
}

/** Settles a pending submission. Settling it the same way again changes nothing. */
async function settle(
  write: AccountWrite,
  id: string,
  status: 'accepted' | 'rejected',
) {
  const row = await write.get('submission', id);
  if (row.fields.status === 'pending') {
    return write.save('submission', id, {...row.fields, status});
  }
  if (row.fields.status !== status) {
    const message = `This photo has already been ${row.fields.status}.`;
    throw new Refusal(409, 'already_settled', message);
  }
  return row;
}

/** The file goes with its last row, so this erases it. */
export const reject = (write: AccountWrite, id: string) =>
  settle(write, id, 'rejected');

/** Gives the palm image, which takes over the submission's id and file. */
export async function accept(
  write: AccountWrite,
  id: string,
  choice: z.output<typeof acceptSchema>,
) {
  const {fields} = await settle(write, id, 'accepted');
  const {clientId, takenAt, dateGuessed, storageKey, width, height} = fields;
  return (
    (await write.find('image', id)) ??
    editRecord(
      write,
      'image',
      id,
      {...choice, clientId, takenAt, dateGuessed, source: 'intake'},
      {storageKey, width, height},
    )
  );
}
