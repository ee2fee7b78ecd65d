import {useRef, useState} from 'react';
import {isBeforeBirth, yearAtAge} from '../../../rules/ages';
import {dateEntryOf} from '../../../rules/dateEntry';
import {knownDate} from '../../../rules/dates';
import {
  ageInput,
  eventForm,
  eventTyping,
  type EventTyping,
} from '../../../rules/forms';
import {eventTitle, eventTypeNames} from '../../../rules/labels';
import {eventTypes} from '../../../rules/records';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Pills} from '../../components/Choices';
import {Page} from '../../components/Page';
import {Loading, Unavailable} from '../../components/States';
import {confirm, useTask} from '../../context/feedback';
import {newId, useRecord} from '../../context/records';
import {useServices} from '../../context/services';
import {useRemove} from '../../context/useRemove';
import {eventLooks} from '../../theme/eventLooks';
import type {Client, LifeEvent} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {dateText} from '../../utils/dateText';
import {ConflictNotice} from '../shared/ConflictNotice';
import {FormDate, FormText} from '../shared/FormFields';
import {NotesField} from '../shared/NotesField';
import {
  useKeptForm,
  useTypingStore,
  type TypingStore,
} from '../shared/useKeptForm';
import {DeletedNotice, useLastKnown} from '../shared/useLastKnown';
import {AgeProposals} from './AgeProposals';
import {ShowOnPalm} from './ShowOnPalm';

const typeOptions = eventTypes.map(value => ({
  value,
  title: eventTypeNames[value],
  icon: eventLooks[value].icon,
}));

const yearEntry = (year: number) => dateEntryOf(String(year));

function typingAtAge({birthDate}: Client, age: number): EventTyping {
  const blank = eventTyping();
  return {
    ...blank,
    ageAtEvent: String(age),
    date: birthDate ? yearEntry(yearAtAge(birthDate, age)) : blank.date,
  };
}

type Props = ScreenProps<'EventEdit'>;

export function EventEditScreen({route, navigation}: Props) {
  const {clientId, eventId: editedId, age} = route.params;
  const [eventId] = useState(() => editedId ?? newId());
  const clientQuery = useRecord('client', clientId);
  const eventQuery = useRecord('event', editedId);
  const store = useTypingStore<EventTyping>(
    `event:${editedId ?? `new:${clientId}:${age ?? ''}`}`,
  );
  const client = useLastKnown(clientQuery.data);
  const event = useLastKnown(eventQuery.data);
  const deleted = !clientQuery.data || Boolean(event && !eventQuery.data);
  if (!client) {
    return <Unavailable query={clientQuery} what="client" />;
  }
  if (editedId && !event) {
    return <Unavailable query={eventQuery} what="event" />;
  }
  const initial =
    age === undefined || event ? eventTyping(event) : typingAtAge(client, age);
  return store.ready ? (
    <EventForm
      {...{client, event, deleted, eventId, initial, store, navigation}}
    />
  ) : (
    <Loading />
  );
}

function EventForm({
  client: {id: clientId, birthDate},
  event,
  deleted,
  eventId,
  initial,
  store,
  navigation,
}: Pick<Props, 'navigation'> & {
  client: Client;
  event?: LifeEvent;
  deleted: boolean;
  eventId: string;
  initial: EventTyping;
  store: TypingStore<EventTyping>;
}) {
  const {records} = useServices();
  const remove = useRemove();
  const deleting = useTask('Couldn’t delete the event');
  const {run, busy} = useTask('Couldn’t save the event');
  const {form, typed, opened, submit, finish} = useKeptForm({
    store,
    schema: eventForm,
    initial,
  });
  const {control, setValue} = form;
  const setYear = (year: number) =>
    setValue('date', yearEntry(year), {shouldValidate: true});

  // A typed age fills in the year until the practitioner gives a date of their own.
  const dateFollowsAge = useRef(
    Object.values(typed.date).every(part => part === ''),
  );
  function proposeYear(text: string) {
    const age = ageInput.safeParse(text).data ?? null;
    if (birthDate && age !== null && dateFollowsAge.current) {
      setYear(yearAtAge(birthDate, age));
    }
  }

  const save = submit(async fields => {
    const date = knownDate(fields);
    const queried =
      birthDate &&
      isBeforeBirth(birthDate, date) &&
      !(event && knownDate(event) === date);
    const meant =
      !queried ||
      (await confirm({
        title: 'Before the birth date?',
        message: `${dateText(date)} is before the client was born (${dateText(birthDate)}).`,
        confirmTitle: 'Save anyway',
        cancelTitle: 'Change date',
      }));
    if (meant) {
      await run(async () => {
        await records.save({
          kind: 'event',
          id: eventId,
          fields: {...fields, clientId},
          opened: event && {...event, ...eventForm.safeParse(opened).data},
        });
        await finish();
      });
    }
  });

  async function deleteEvent(saved: LifeEvent) {
    const question = {
      title: `Delete “${eventTitle(saved)}”?`,
      message: 'The event is erased on every device. This cannot be undone.',
    };
    if (await remove('event', eventId, question)) {
      await finish();
    }
  }

  return (
    <Page>
      {deleted && !deleting.busy && <DeletedNotice />}
      {event && <ConflictNotice kind="event" record={event} />}
      <Card>
        <Pills
          label="Type"
          options={typeOptions}
          value={typed.type}
          onChange={type => setValue('type', type)}
        />
        <FormText
          control={control}
          name="title"
          label="Title"
          icon="title"
          placeholder={eventTypeNames[typed.type]}
          autoComplete="off"
        />
        <FormDate
          control={control}
          name="date"
          label="Date"
          hint="The year alone is enough. Add the month and day if known."
          onEdit={() => (dateFollowsAge.current = false)}
        />
        <FormText
          control={control}
          name="ageAtEvent"
          label="Age at the time"
          icon="cake"
          placeholder="at 28"
          inputMode="numeric"
          hint={
            birthDate
              ? 'Optional. An age fills in the year.'
              : 'Optional. It places the event on an age timeline.'
          }
          onEdit={proposeYear}
        />
        {birthDate && (
          <AgeProposals
            birthDate={birthDate}
            typed={typed}
            onYear={setYear}
            onAge={age =>
              setValue('ageAtEvent', String(age), {shouldValidate: true})
            }
          />
        )}
        <FormText control={control} name="note" label="Note" as={NotesField} />
        <ButtonRow>
          <Button kind="outline" title="Cancel" onPress={navigation.goBack} />
          <Button title="Save" loading={busy} onPress={save} />
        </ButtonRow>
      </Card>
      {event && (
        <>
          <Card>
            <ShowOnPalm event={event} />
          </Card>
          <Button
            kind="clear"
            tone="errorText"
            icon="delete-outline"
            title="Delete event"
            onPress={() => deleting.run(() => deleteEvent(event))}
          />
        </>
      )}
    </Page>
  );
}
