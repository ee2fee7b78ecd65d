import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {emailSchema} from '../../../rules/contract';
import {Button} from '../../components/Button';
import {Notice} from '../../components/States';
import {TextField} from '../../components/TextField';
import {useServices} from '../../context/services';
import {useSession} from '../../context/session';
import {messageOf} from '../../utils/problem';
import type {SentCode} from './CodeForm';

const resolver = zodResolver(z.object({email: emailSchema}));

type Props = {lastEmail: string; onSent: (sent: SentCode) => void};

export function EmailForm({lastEmail, onSent}: Props) {
  const {account} = useServices();
  const ownerEmail = useSession(({email}) => email);
  const {control, handleSubmit, setError, formState} = useForm({
    resolver,
    defaultValues: {email: ownerEmail ?? lastEmail},
  });
  const {field} = useController({control, name: 'email'});
  const {errors, isSubmitting} = formState;

  const submit = handleSubmit(async ({email}) => {
    try {
      onSent({email, ...(await account.sendCode(email))});
    } catch (error) {
      setError('root', {message: messageOf(error)});
    }
  });

  return (
    <>
      <TextField
        ref={field.ref}
        label="E-mail"
        icon="mail-outline"
        hint={
          ownerEmail
            ? 'To use another address, sign out in Settings first.'
            : 'We send you a one-time code. A new address starts a new account.'
        }
        value={field.value}
        error={errors.email?.message}
        readOnly={ownerEmail !== null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
      />
      {errors.root?.message && (
        <Notice kind="error" message={errors.root.message} />
      )}
      <Button
        title="Send code"
        loading={isSubmitting}
        onPress={() => submit()}
      />
    </>
  );
}
