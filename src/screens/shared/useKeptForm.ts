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
import type {useKept} from '../../context/useKeptText';
import {useLeaveGuard} from './useLeaveGuard';

/** A form's typing, with the values that it started from. */
export type Typing<Values> = {opened: Values; typed: Values};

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
}: {
  store: ReturnType<typeof useKept<Typing<Values>>>;
  schema: z.ZodType<Output, Values>;
  initial: Values;
  alsoUnsaved?: boolean;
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

  const leave = useLeaveGuard(changed || alsoUnsaved, discard);
  return {
    form,
    typed,
    opened,
    /** Forgets the typing and leaves without asking. */
    async finish(navigate?: () => void) {
      keeping.current = 'finished';
      await discard();
      leave(navigate);
    },
  };
}
