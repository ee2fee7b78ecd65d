import {useState} from 'react';
import {
  birthEntryForAge,
  clientForm,
  clientTyping,
  type ClientTyping,
} from '../../../rules/forms';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Segments} from '../../components/Choices';
import {Page} from '../../components/Page';
import {Loading, Unavailable} from '../../components/States';
import {FieldError} from '../../components/Text';
import {useTask} from '../../context/feedback';
import {newId, useRecord} from '../../context/records';
import {useServices} from '../../context/services';
import type {Client} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {ContributeToggle} from '../community/ContributeToggle';
import {FormDate, FormText} from '../shared/FormFields';
import {NotesField} from '../shared/NotesField';
import {
  useKeptForm,
  useTypingStore,
  type TypingStore,
} from '../shared/useKeptForm';
import {DeletedNotice, useLastKnown} from '../shared/useLastKnown';
import {FacePicker, type FaceChange} from './FacePicker';
import {SamePhoneNotice} from './SamePhoneNotice';

const dominantHands = [
  {value: 'left', title: 'Left'},
  {value: 'right', title: 'Right'},
  {value: null, title: 'Not known'},
] as const;

type Props = ScreenProps<'ClientEdit'>;

export function ClientEditScreen({route, navigation}: Props) {
  const editedId = route.params?.clientId;
  const [clientId] = useState(() => editedId ?? newId());
  const query = useRecord('client', clientId);
  const store = useTypingStore<ClientTyping>(`client:${editedId ?? 'new'}`);
  const client = useLastKnown(editedId ? query.data : null);
  if (editedId && !client) {
    return <Unavailable query={query} what="client" />;
  }
  return store.ready ? (
    <ClientForm
      {...{clientId, client, store, navigation}}
      deleted={Boolean(client && !query.data)}
    />
  ) : (
    <Loading />
  );
}

function ClientForm({
  clientId,
  client,
  deleted,
  store,
  navigation,
}: Pick<Props, 'navigation'> & {
  clientId: string;
  client?: Client;
  deleted: boolean;
  store: TypingStore<ClientTyping>;
}) {
  const {records} = useServices();
  const {run, busy} = useTask('Couldn’t save the client');
  const [face, setFace] = useState<FaceChange>();
  const {form, typed, opened, submit, finish} = useKeptForm({
    store,
    schema: clientForm,
    initial: clientTyping(client),
    alsoUnsaved: face !== undefined,
  });
  const {control, setValue, formState} = form;

  const save = submit(fields =>
    run(async () => {
      await records.save({
        kind: 'client',
        id: clientId,
        fields,
        opened: client && clientForm.safeParse(opened).data,
      });
      if (face !== undefined) {
        await records.setFace(clientId, face);
      }
      await finish(() =>
        deleted
          ? navigation.popToTop()
          : navigation.popTo('ClientDetail', {clientId}),
      );
    }),
  );

  function fillBirthYear(age: string) {
    const entry = birthEntryForAge(age);
    if (entry) {
      setValue('birthDate', entry, {shouldValidate: true});
    }
  }

  return (
    <Page>
      {deleted && <DeletedNotice />}
      <Card>
        <FacePicker
          savedKey={client?.facePhotoKey ?? null}
          change={face}
          onChange={setFace}
        />
        <FormText
          control={control}
          name="name"
          label="Name"
          icon="person"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormText
          control={control}
          name="phone"
          label="Phone"
          icon="phone"
          inputMode="tel"
          autoComplete="off"
        />
        <SamePhoneNotice phone={typed.phone} clientId={clientId} />
        <FormText
          control={control}
          name="contextNotes"
          label="Context notes"
          as={NotesField}
        />
      </Card>
      <Card>
        <FormDate
          control={control}
          name="birthDate"
          label="Birth date"
          hint="Optional. The year alone is enough for ages on the timeline."
          onEdit={() => setValue('age', '', {shouldValidate: true})}
        />
        {(typed.age !== '' ||
          (typed.birthDate.month === '' && typed.birthDate.day === '')) && (
          <FormText
            control={control}
            name="age"
            label="Or about how old"
            icon="cake"
            placeholder="about 45"
            inputMode="numeric"
            onEdit={fillBirthYear}
          />
        )}
        <Segments
          label="Dominant hand"
          options={dominantHands}
          value={typed.dominantHand}
          onChange={hand => setValue('dominantHand', hand)}
        />
      </Card>
      <Card>
        <ContributeToggle clientId={clientId} />
      </Card>
      {formState.isSubmitted && Object.keys(formState.errors).length > 0 && (
        <FieldError message="Not saved yet: check the marked fields above." />
      )}
      <ButtonRow>
        <Button kind="outline" title="Cancel" onPress={navigation.goBack} />
        <Button title="Save" loading={busy} onPress={save} />
      </ButtonRow>
    </Page>
  );
}
