import {useState} from 'react';
import {dateEntryOf, readDateEntry} from '../../../../rules/dateEntry';
import {dayOf, precisionOf} from '../../../../rules/dates';
import {Button, ButtonRow} from '../../../components/Button';
import {DateField} from '../../../components/DateField';
import {Dialog} from '../../../components/Dialog';
import {IconRow} from '../../../components/Rows';
import {useServices} from '../../../context/services';
import type {PalmImage} from '../../../types/records';
import {dayText} from '../../../utils/dateText';
import {messageOf} from '../../../utils/problem';

function DateDialog({image, onClose}: {image: PalmImage; onClose: () => void}) {
  const {records} = useServices();
  const [{takenAt, dateGuessed}] = useState(image);
  const [entry, setEntry] = useState(dateEntryOf(dayOf(takenAt)));
  const [error, setError] = useState<string | null>(null);

  function save() {
    const {date, problem} = readDateEntry(entry);
    if (!date || precisionOf(date) !== 'day') {
      return setError(problem ?? 'Enter the day, month and year.');
    }
    records
      .save({
        kind: 'image',
        id: image.id,
        // The time and its offset stay, and with them the order within a visit.
        fields: {
          takenAt: takenAt.replace(dayOf(takenAt), date),
          dateGuessed: false,
        },
        opened: {takenAt, dateGuessed},
      })
      .then(onClose, failure => setError(messageOf(failure)));
  }

  return (
    <Dialog
      title="When was this photo taken?"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button kind="outline" title="Cancel" onPress={onClose} />
          <Button title="Save" onPress={save} />
        </ButtonRow>
      }>
      <DateField
        label="Date taken"
        value={entry}
        onChange={next => {
          setEntry(next);
          setError(null);
        }}
        error={error}
      />
    </Dialog>
  );
}

export function PhotoDate({image}: {image: PalmImage}) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <IconRow
        icon="event"
        title={`Taken ${dayText(image.takenAt)}`}
        detail={
          image.dateGuessed
            ? 'Date guessed: the photo carried none. Tap to correct it.'
            : 'Change date'
        }
        onPress={() => setEditing(true)}
      />
      {editing && (
        <DateDialog image={image} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
