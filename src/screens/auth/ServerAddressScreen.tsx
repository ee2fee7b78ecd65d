import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Page} from '../../components/Page';
import {TextField} from '../../components/TextField';
import {toast} from '../../context/feedback';
import {useServices} from '../../context/services';
import type {ScreenProps} from '../../types/routes';
import {hasCode, messageOf} from '../../utils/problem';
import {serverAddressSchema} from '../../utils/serverAddress';

const resolver = zodResolver(z.object({address: serverAddressSchema(__DEV__)}));
const NO_ANSWER =
  'No Palmistry server answered at that address. Check it and your connection.';

export function ServerAddressScreen({
  navigation,
}: ScreenProps<'ServerAddress'>) {
  const {account} = useServices();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver,
    defaultValues: async () => ({
      address: (await account.serverAddress()) ?? '',
    }),
  });
  const {field, fieldState} = useController({control, name: 'address'});

  const submit = handleSubmit(async ({address}) => {
    try {
      await account.setServerAddress(address);
      toast('Server address saved.');
      navigation.goBack();
    } catch (error) {
      const message = hasCode(error, 'offline') ? NO_ANSWER : messageOf(error);
      setError('address', {message});
    }
  });

  return (
    <Page>
      <Card>
        <TextField
          ref={field.ref}
          label="Server address"
          icon="dns"
          placeholder="https://records.example.com"
          hint="Whoever runs your practice’s server can give you its address."
          value={field.value ?? ''}
          error={fieldState.error?.message}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={field.onChange}
          onSubmitEditing={() => submit()}
        />
        <ButtonRow>
          <Button kind="outline" title="Cancel" onPress={navigation.goBack} />
          <Button
            title="Save"
            loading={formState.isSubmitting}
            onPress={() => submit()}
          />
        </ButtonRow>
      </Card>
    </Page>
  );
}
