import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {editableSchemas} from '../../../../rules/records';
import {useServices} from '../../../context/services';
import {useIsDictating} from '../../../context/useDictation';
import {useKept} from '../../../context/useKeptText';
import type {PalmImage} from '../../../types/records';
import {messageOf} from '../../../utils/problem';
import {NotesField} from '../../shared/NotesField';
import {useLeaveGuard} from '../../shared/useLeaveGuard';

/** The notes as typed, and the saved notes that they were typed over. */
type Typing = {text: string; base: string};
type Props = {image: PalmImage; keeper: ReturnType<typeof useKept<Typing>>};

const PAUSE_MILLISECONDS = 1500;

function Field({image, keeper}: Props) {
  const {records} = useServices();
  const [typing, setTyping] = useState(keeper.kept);
  const [failure, setFailure] = useState<string | null>(null);
  // A save outlasts the render that began it, and typing goes on meanwhile.
  const latest = useRef(typing);
  const saves = useRef(Promise.resolve());
  const tooLong = editableSchemas.image.shape.notes.safeParse(
    typing?.text ?? '',
  ).error?.issues[0]?.message;

  function hold(next: Typing | null) {
    latest.current = next;
    setTyping(next);
    return next ? keeper.keep(next) : keeper.discard();
  }

  async function saveLatest() {
    const sent = latest.current;
    if (sent) {
      await records.save({
        kind: 'image',
        id: image.id,
        fields: {notes: sent.text},
        opened: {notes: sent.base},
      });
      const now = latest.current;
      await hold(now && now !== sent ? {...now, base: sent.text} : null);
      setFailure(null);
    }
  }

  function save() {
    saves.current = saves.current
      .then(saveLatest)
      .catch(error => setFailure(messageOf(error)));
  }

  useLeaveGuard(useIsDictating());

  const saveSoon = useEffectEvent(save);
  useEffect(() => {
    const pause = setTimeout(() => saveSoon(), PAUSE_MILLISECONDS);
    return () => clearTimeout(pause);
  }, [typing]);
  useEffect(() => () => saveSoon(), []);

  return (
    <NotesField
      label="Notes"
      value={typing?.text ?? image.notes}
      onChangeText={text =>
        hold({text, base: latest.current?.base ?? image.notes})
      }
      onBlur={save}
      error={tooLong ?? failure}
    />
  );
}

/** Saves after a pause and on leaving. Until then, and while they cannot be saved, the notes are kept on the device. */
export function PhotoNotes({image}: {image: PalmImage}) {
  const keeper = useKept<Typing>(`notes/${image.id}`);
  return keeper.ready ? <Field image={image} keeper={keeper} /> : null;
}
