import {jpeg} from '../../__tests__/support/photos';
import {precisionOf} from '../../rules/dates';
import type {Account} from '../../scripts/support/account';

export const morningOf = (day: string) => `${day}T10:00:00+05:30`;

/**
 * Asha's record, with photos as `[day, hand, fields]` and events as
 * `[date, title, fields]`, where a date may be partial. Gives the photos' ids.
 */
export async function addRecord(
  account: Account,
  {photos = [], events = [], ...client} = {},
) {
  const clientId = await account.addClient({name: 'Asha', ...client});
  const picture = await jpeg();
  const imageIds = [];
  for (const [day, hand, fields] of photos) {
    imageIds.push(
      await account.addImage(
        {clientId, hand, takenAt: morningOf(day), ...fields},
        picture,
      ),
    );
  }
  for (const [date, title, fields] of events) {
    await account.addEvent({
      clientId,
      title,
      datePrecision: precisionOf(date),
      date: `${date}-01-01`.slice(0, 10),
      type: 'career',
      ...fields,
    });
  }
  return imageIds;
}

export async function addFace(account: Account, clientId: string) {
  const face = new FormData();
  face.set('file', new Blob([await jpeg()]), 'face.jpg');
  await account.call('PUT', `/clients/${clientId}/face`, face);
}

export const addIntakeLink = (
  account: Account,
  clientId: string,
  maxImages: number,
) =>
  account.call<{url: string; token: string}>('POST', '/intake-links', {
    clientId,
    expiresInHours: 24,
    maxImages,
  });
