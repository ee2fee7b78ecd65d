import {knownDate} from '../../../rules/dates';
import {
  clientName,
  eventTitle,
  handNames,
  lineName,
} from '../../../rules/labels';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Page} from '../../components/Page';
import {IconRow} from '../../components/Rows';
import {Notice, StateCard, Unavailable} from '../../components/States';
import {confirm, useTask} from '../../context/feedback';
import {useRecoveredWork} from '../../context/records';
import {useServices} from '../../context/services';
import type {ScreenProps} from '../../types/routes';
import type {RecoveredWork} from '../../types/sync';
import {dateText, dayText} from '../../utils/dateText';

const lines = (...texts: (string | null)[]) => texts.filter(Boolean).join('\n');

const Contents = ({work: {records, faceKey}}: {work: RecoveredWork}) => (
  <>
    {Object.entries(records.client).map(([id, {phone, contextNotes}]) => (
      <IconRow
        key={id}
        icon="person"
        title="Client details"
        detail={lines(phone, contextNotes)}
      />
    ))}
    {faceKey && <IconRow icon="face" title="Face photo" />}
    {Object.entries(records.image).map(([id, {hand, takenAt, notes}]) => (
      <IconRow
        key={id}
        icon="image"
        title={`${handNames[hand]} photo`}
        detail={lines(dayText(takenAt), notes)}
      />
    ))}
    {Object.entries(records.line).map(([id, line]) => (
      <IconRow key={id} icon="timeline" title={lineName(line)} />
    ))}
    {Object.entries(records.event).map(([id, event]) => (
      <IconRow
        key={id}
        icon="event"
        title={eventTitle(event)}
        detail={lines(dateText(knownDate(event)), event.note)}
      />
    ))}
  </>
);

export function RecoveredScreen({navigation}: ScreenProps<'Recovered'>) {
  const {recovered} = useServices().records;
  const {run, busy} = useTask('Couldn’t change the recovered work');
  const query = useRecoveredWork();
  if (!query.data) {
    return <Unavailable query={query} what="list" />;
  }
  if (query.data.length === 0) {
    return <StateCard icon="restore" message="There is no recovered work." />;
  }

  async function save(work: RecoveredWork) {
    const clientId = await recovered.saveAsDraft(work);
    navigation.navigate('ClientDetail', {clientId});
  }
  async function discard(work: RecoveredWork) {
    const agreed = await confirm({
      title: 'Discard this work?',
      message: 'It exists only on this device, so it is lost for good.',
      confirmTitle: 'Discard',
      destructive: true,
    });
    if (agreed) {
      await recovered.discard(work);
    }
  }

  return (
    <Page>
      <Notice message="Another device deleted these records before your changes reached the server. Only this device has the changes." />
      {query.data.map(work => (
        <Card
          key={work.clientId}
          title={clientName({name: work.clientName})}
          gap={8}>
          <Contents work={work} />
          <ButtonRow>
            <Button
              kind="outline"
              tone="errorText"
              title="Discard"
              disabled={busy}
              onPress={() => run(() => discard(work))}
            />
            <Button
              title="Save as new draft"
              disabled={busy}
              onPress={() => run(() => save(work))}
            />
          </ButtonRow>
        </Card>
      ))}
    </Page>
  );
}
