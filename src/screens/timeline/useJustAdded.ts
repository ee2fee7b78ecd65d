import {useState} from 'react';

type Dated = {id: string; createdAt: string};

/** The id of the latest record to be created since the timeline opened. */
export function useJustAdded(...lists: Dated[][]) {
  const [opened] = useState({lists, at: Date.now() - 1000});
  return lists
    .flatMap((list, index) => {
      const atOpening = opened.lists[index] ?? [];
      if (list === atOpening) {
        return [];
      }
      const known = new Set(atOpening.map(({id}) => id));
      // Old records that a restore brings in are new to the list, but must not move it.
      return list.filter(
        ({id, createdAt}) =>
          !known.has(id) && Date.parse(createdAt) >= opened.at,
      );
    })
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))[0]?.id;
}
