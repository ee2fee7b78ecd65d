import {useState} from 'react';
import {Notice} from '../../components/States';

/** Keeps an open form's record after another device deletes it, so that the typing can still be saved. */
export function useLastKnown<Value>(current: Value | null | undefined) {
  const [last, setLast] = useState(current ?? undefined);
  if (current && current !== last) {
    setLast(current);
  }
  return current ?? last;
}

export const DeletedNotice = () => (
  <Notice
    kind="warning"
    message="This was deleted on another device. Saving keeps your changes under Recovered."
  />
);
