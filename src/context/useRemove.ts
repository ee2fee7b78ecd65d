import {useRef} from 'react';
import type {DeletableKind} from '../../rules/contract';
import {hasCode, messageOf} from '../utils/problem';
import {explainWait} from './explainWait';
import {confirm, tell} from './feedback';
import {useServices} from './services';

const CHANGED =
  'It has just changed on another device, and those changes will be deleted too.';
const NEEDS_CONNECTION =
  'Deleting needs a connection, so that it reaches all your devices. Connect and try again.';

/** The whole delete flow. Resolves true when the record is gone. */
export function useRemove() {
  const {sync} = useServices();
  const underWay = useRef(false);
  return async function remove(
    kind: DeletableKind,
    id: string,
    {title, message}: {title: string; message: string},
  ) {
    if (underWay.current) {
      return false;
    }
    underWay.current = true;
    try {
      for (let again = false; ; again = true) {
        const seen = await explainWait(
          'Checking with the server…',
          sync.prepareRemoval(kind, id),
        );
        const agreed = await confirm({
          title,
          message: again ? `${CHANGED} ${message}` : message,
          confirmTitle: 'Delete',
          destructive: true,
        });
        if (!agreed || (await sync.remove(kind, id, seen))) {
          return agreed;
        }
      }
    } catch (error) {
      const offline = hasCode(error, 'offline');
      void tell(
        'Couldn’t delete',
        offline ? NEEDS_CONNECTION : messageOf(error),
      );
      return false;
    } finally {
      underWay.current = false;
    }
  };
}
