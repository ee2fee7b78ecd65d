import {useState} from 'react';

type Dated = {id: string; createdAt: string};

/** The id of the latest record to be created since the timeline opened. */
export function useJustAdded(...lists: Dated[][]) {
  const [known] = useState(() => new Set(lists.flat().map(({id}) => id)));
  const [openedAt] = useState(() => Date.now() - 1000);
  // Old records that a restore brings in are new to the list, but must not move it.
  return lists
    .flatMap(list =>
      list.filter(
        ({id, createdAt}) =>
          !known.has(id) && Date.parse(createdAt) >= openedAt,
      ),
    )
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))[0]?.id;
}
