import {StackActions, useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {useEffect, useEffectEvent, useState} from 'react';
import {draftOf, fieldsOf} from '../../../../rules/lineDraft';
import type {LineDraft, LineFields} from '../../../../rules/lineDraft';
import type {PhotoPoint} from '../../../../rules/records';
import {toast, useTask} from '../../../context/feedback';
import {useServices} from '../../../context/services';
import type {useKept} from '../../../context/useKeptText';
import type {Edit} from '../../../types/records';
import {useLeaveGuard} from '../../shared/useLeaveGuard';
import type {Palm} from '../usePalm';
import {useEditing} from './useEditing';

/** All that is needed to go on with a line after the app was closed. */
export type Tracing = {
  lineId: string;
  /** The line and palm width as they were when work began. A new line has no points. */
  opened: {line: LineFields; reference: PhotoPoint[] | null};
  draft: LineDraft;
};

export type Keeper = ReturnType<typeof useKept<Tracing>>;

/** Edits a line, keeps the unsaved work, and saves it together with the palm width. */
export function useTracing({image}: Palm, start: Tracing, keeper: Keeper) {
  const navigation = useNavigation();
  const {records} = useServices();
  const [{lineId, opened}] = useState(start);
  const editing = useEditing(start.draft);
  const {draft} = editing;
  const {run, busy} = useTask('Couldn’t save this line');

  const isNew = opened.line.points.length === 0;
  const reference = draft.reference.length > 0 ? draft.reference : null;
  const widthChanged = !isEqual(reference, opened.reference);
  const untraced = isNew && draft.points.length === 0;
  const lineChanged = !isEqual(
    fieldsOf(draft),
    fieldsOf(draftOf(opened.line, null)),
  );
  const unsaved = widthChanged || (lineChanged && !untraced);
  const widthOnly =
    untraced &&
    widthChanged &&
    draft.reference.length !== 1 &&
    !draft.timelineEnabled;
  const leave = useLeaveGuard(unsaved, keeper.discard);

  const keep = useEffectEvent((latest: LineDraft) =>
    unsaved ? keeper.keep({lineId, opened, draft: latest}) : keeper.discard(),
  );
  useEffect(() => {
    void keep(draft);
  }, [draft]);

  const save = () =>
    run(async () => {
      const edits: Edit[] = [];
      if (widthChanged) {
        edits.push({
          kind: 'image',
          id: image.id,
          fields: {reference},
          opened: {...image, reference: opened.reference},
        });
      }
      if (!widthOnly) {
        edits.push({
          kind: 'line',
          id: lineId,
          fields: {...fieldsOf(draft), ...(isNew && {palmImageId: image.id})},
          opened: isNew ? undefined : opened.line,
        });
      }
      await records.save(...edits);
      await keeper.discard();
      if (widthOnly) {
        toast('Palm width saved');
      }
      leave(() =>
        navigation.dispatch(
          StackActions.popTo('PalmViewer', {imageId: image.id}, {merge: true}),
        ),
      );
    });

  return {editing, lineId, widthOnly, save, saving: busy};
}
