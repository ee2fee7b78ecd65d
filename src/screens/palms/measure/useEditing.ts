import {useState} from 'react';
import type {LineDraft} from '../../../../rules/lineDraft';

const mostSteps = 200;

type History = {
  past: LineDraft[];
  draft: LineDraft;
  future: LineDraft[];
  /** The field being typed in, whose keystrokes undo as one. */
  typing?: string;
};

export type Editing = ReturnType<typeof useEditing>;

/** A draft with undo and redo. */
export function useEditing(first: LineDraft) {
  const [{past, draft, future}, setHistory] = useState<History>({
    past: [],
    draft: first,
    future: [],
  });
  return {
    draft,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    edit: (change: (from: LineDraft) => LineDraft, typing?: string) =>
      setHistory(now => ({
        past:
          typing && typing === now.typing
            ? now.past
            : [...now.past.slice(-mostSteps), now.draft],
        draft: change(now.draft),
        future: [],
        typing,
      })),
    undo: () =>
      setHistory(now => ({
        past: now.past.slice(0, -1),
        draft: now.past.at(-1) ?? now.draft,
        future: [now.draft, ...now.future],
      })),
    redo: () =>
      setHistory(now => ({
        past: [...now.past, now.draft],
        draft: now.future[0] ?? now.draft,
        future: now.future.slice(1),
      })),
  };
}
