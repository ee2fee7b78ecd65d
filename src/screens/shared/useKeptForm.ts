import {zodResolver} from '@hookform/resolvers/zod';
import equal from 'fast-deep-equal';
import {useEffect, useRef} from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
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
  // Fixed at mount: edits that sync in meanwhile must not pass for edits that were seen.
  const {current: start} = useRef({
    store,
    ...(store.kept ?? {opened: initial, typed: initial}),
  });
  const {opened} = start;
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: start.typed as DefaultValues<Values>,
    mode: 'onTouched',
  });
  const typed = useWatch({control: form.control}) as Values;
  const changed = !equal(typed, opened);

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) =>
          equal(values, start.opened)
            ? start.store.discard()
            : start.store.keep({opened: start.opened, typed: values}),
      }),
    [form, start],
  );

  const leave = useLeaveGuard(changed || alsoUnsaved, store.discard);
  return {
    form,
    typed,
    opened,
    /** Forgets the typing and leaves without asking. */
    async finish(navigate?: () => void) {
      await store.discard();
      leave(navigate);
    },
  };
}
