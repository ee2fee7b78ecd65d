import type {Hand} from '../../../rules/records';
import {discardPrepared} from '../../context/camera';
import {confirm} from '../../context/feedback';
import {useServices} from '../../context/services';
import type {PreparedPhoto} from '../../types/photos';
import {messageOf} from '../../utils/problem';
import {askToContribute} from '../shared/askToContribute';

export type SavedPhoto = {clientId: string; imageId: string};

const askToRetry = (error: unknown) =>
  confirm({
    title: 'The photo was not saved',
    message: messageOf(error),
    confirmTitle: 'Try again',
    cancelTitle: 'Discard',
  });

/** Saves photos to a client, or without one to a new draft, and resolves with those saved. */
export function useSavePhotos(clientId: string | undefined) {
  const {records} = useServices();

  return async (photos: PreparedPhoto[], hand?: Hand) => {
    const client = clientId ? await records.get('client', clientId) : null;
    const keepOutOfPool =
      photos.length > 0 &&
      client?.contributeEnabled === true &&
      !(await askToContribute(photos.length));
    const saved: SavedPhoto[] = [];
    for (let photo; (photo = photos[saved.length]);) {
      try {
        const place = {
          clientId: saved[0]?.clientId ?? clientId,
          hand,
          keepOutOfPool,
        };
        saved.push(await records.addPhoto(photo, place));
      } catch (error) {
        if (!(await askToRetry(error))) {
          photos.slice(saved.length).forEach(discardPrepared);
          break;
        }
      }
    }
    return saved;
  };
}
