import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {codeSchema} from '../../../rules/contract';
import {limits} from '../../../rules/limits';
import {Button, ButtonRow} from '../../components/Button';
import {Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {toast, useTask} from '../../context/feedback';
import {useServices} from '../../context/services';
import {hasCode, messageOf} from '../../utils/problem';
import {CodeCells} from './CodeCells';

export type SentCode = {email: string; delivery: 'mail' | 'terminal'};

const resolver = zodResolver(z.object({code: codeSchema}));

type Props = {sent: SentCode; onChangeEmail?: () => void};

export function CodeForm({sent: {email, delivery}, onChangeEmail}: Props) {
  const {account} = useServices();
  const resending = useTask('Couldn’t send a code');
  const {control, handleSubmit, setError, reset, formState} = useForm({
    resolver,
    defaultValues: {code: ''},
  });
  const {field} = useController({control, name: 'code'});
  const {errors, isSubmitting} = formState;

  const submit = handleSubmit(({code}) =>
    account.signIn(email, code).catch((error: unknown) =>
      setError(hasCode(error, 'wrong_code') ? 'code' : 'root', {
        message: messageOf(error),
      }),
    ),
  );
  const resend = () =>
    resending.run(async () => {
      await account.sendCode(email);
      reset();
      toast('A new code is on its way.');
    });

  return (
    <>
      <Text>
        {delivery === 'mail'
          ? `We sent a code to ${email}.`
          : `This server sends no mail yet, so look for the code for ${email} in its terminal.`}
        {` It works for ${limits.codeMinutes} minutes.`}
      </Text>
      <CodeCells
        value={field.value}
        error={errors.code?.message}
        onChange={field.onChange}
        onSubmit={() => submit()}
      />
      {errors.root?.message && (
        <Notice kind="error" message={errors.root.message} />
      )}
      <Button title="Sign in" loading={isSubmitting} onPress={() => submit()} />
      <ButtonRow>
        {onChangeEmail && (
          <Button kind="clear" title="Other address" onPress={onChangeEmail} />
        )}
        <Button
          kind="clear"
          title="Send again"
          loading={resending.busy}
          onPress={resend}
        />
      </ButtonRow>
    </>
  );
}
