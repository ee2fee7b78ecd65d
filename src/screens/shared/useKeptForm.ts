import {zodResolver} from '@hookform/resolvers/zod';
import equal from 'fast-deep-equal';
import {useEffect, useRef, useState} from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type {z} from 'zod';
import {finishDictation, useIsDictating} from '../../context/useDictation';
import {useKept} from '../../context/useKeptText';
import {useLeaveGuard} from './useLeaveGuard';

/** A form's typing, with the values that it started from. */
type Typing<Values> = {opened: Values; typed: Values};
export type TypingStore<Values> = ReturnType<typeof useKept<Typing<Values>>>;

export const useTypingStore = <Values>(key: string) =>
  useKept<Typing<Values>>(key);

/**
 * A form whose typing survives the app being killed and is never left without
 * a question. Mount it once `store` is ready.
 */
export function useKeptForm<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  store,
  schema,
  initial,
  alsoUnsaved = false,
  staysOpen = false,
}: {
  store: TypingStore<Values>;
  schema: z.ZodType<Output, Values>;
  initial: Values;
  alsoUnsaved?: boolean;
  /** A tab's form is never left, so it asks nothing. */
  staysOpen?: boolean;
}) {
  const {keep, discard} = store;
  const [start] = useState(store.kept ?? {opened: initial, typed: initial});
  const [opened, setOpened] = useState(start.opened);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: start.typed as DefaultValues<Values>,
    mode: 'onTouched',
  });
  const typed = useWatch({control: form.control}) as Values;
  const changed = !equal(typed, opened);

  const keeping = useRef<'no' | 'yes' | 'finished'>(store.kept ? 'yes' : 'no');
  useEffect(() => {
    if (changed && keeping.current !== 'finished') {
      keeping.current = 'yes';
      keep({opened, typed});
    } else if (keeping.current === 'yes') {
      keeping.current = 'no';
      void discard();
    }
  }, [changed, opened, typed, keep, discard]);

  // Untouched fields follow the record. A touched one keeps the value that it
  // started from, so that a change made meanwhile is kept as another version.
  useEffect(() => {
    for (const name of Object.keys(initial) as Path<Values>[]) {
      if (
        !equal(initial[name], opened[name]) &&
        equal(typed[name], opened[name])
      ) {
        form.setValue(name, initial[name]);
        setOpened(before => ({...before, [name]: initial[name]}));
      }
    }
  }, [form, initial, opened, typed]);

  const dictating = useIsDictating();
  const leave = useLeaveGuard(
    !staysOpen && (changed || alsoUnsaved || dictating),
    discard,
  );
  return {
    form,
    typed,
    opened,
    changed,
    /** Waits for words that are still being dictated, then validates and saves. */
    submit: (save: (fields: Output) => unknown) => async () => {
      if (await finishDictation()) {
        await form.handleSubmit(save)();
      }
    },
    markSaved: setOpened,
    /** Forgets the typing and leaves without asking. */
    async finish(navigate?: () => void) {
      keeping.current = 'finished';
      await discard();
      leave(navigate);
    },
  };
}
