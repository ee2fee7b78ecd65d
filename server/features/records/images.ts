import {holds, pick} from '../../../rules/merge';
import {editableSchemas} from '../../../rules/records';
import type {PreparedPhoto} from '../../photos/prepare';
import {recordDeleted, type AccountWrite} from './accountWrite';
import {editRecord, type EditBody} from './edit';
import type {LiveRow} from './rows';

type NewImage = EditBody & {replaces?: string; seen?: number};

/** What a turned copy takes from its original. The reference points would be in the wrong place. */
const inherited = Object.keys(editableSchemas.image.shape).filter(
  name => name !== 'reference',
);

/**
 * Whether the copy's maker knew the original as it is now. Their own edits may have
 * arrived after `seen`, so the fields that the copy carries are compared too.
 */
async function isSuperseded(
  write: AccountWrite,
  original: LiveRow<'image'>,
  {seen, base, ...copy}: NewImage,
) {
  const isPlain = seen === undefined && !base;
  const known = {
    ...pick(copy, inherited),
    createdAt: original.fields.createdAt,
    ...(isPlain ? {} : {reference: base?.reference ?? null}),
  };
  return (
    (original.seq <= (seen ?? 0) || holds(original.fields, known)) &&
    (await write.children('line', original.id)).length === 0
  );
}

/** Creates the record of an uploaded photo. For a photo that exists it is an edit: pixels never change. */
export async function addImage(
  write: AccountWrite,
  id: string,
  {replaces, seen, ...edit}: NewImage,
  {width, height, takenAt, dateGuessed}: PreparedPhoto,
) {
  const isNew = !(await write.find('image', id));
  const original =
    isNew && replaces ? await write.find('image', replaces) : undefined;
  if (original?.deleted) {
    // Its copy would bring a deleted photo back.
    throw recordDeleted();
  }
  const leaves =
    original && (await isSuperseded(write, original, {...edit, seen}));
  if (leaves) {
    await write.bury('image', original.id);
  }
  const row = await editRecord(write, 'image', id, edit, {
    ...(edit.takenAt ? {} : {takenAt, dateGuessed}),
    ...pick(original?.fields ?? {}, inherited),
    storageKey: id,
    width,
    height,
  });
  const unsettled = leaves
    ? original.conflicts.filter(({values}) => !('reference' in values))
    : [];
  return unsettled.length > 0
    ? write.save('image', id, row.fields, unsettled)
    : row;
}
