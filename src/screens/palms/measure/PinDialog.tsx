import {useState} from 'react';
import {ageSchema, type AgeScale, type Pin} from '../../../../rules/ageScale';
import {ageText} from '../../../../rules/ages';
import {
  ageAtFraction,
  pinProblem,
  withoutPin,
  withPin,
} from '../../../../rules/geometry';
import {eventTitle} from '../../../../rules/labels';
import {limits} from '../../../../rules/limits';
import type {LifeMoment} from '../../../../rules/moments';
import {parseNumber} from '../../../../rules/text';
import {Button, ButtonRow} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {Stepper} from '../../../components/Stepper';
import {FieldLabel, Text} from '../../../components/Text';
import {EventRow, FirstFew} from '../EventRow';

/** A place on the line, with its age if it is already pinned. */
export type PinPlace = {fraction: number; age?: number};

type Props = {
  place: PinPlace;
  scale: AgeScale;
  moments: LifeMoment[];
  onChange: (pins: Pin[]) => void;
  onClose: () => void;
};

export function PinDialog({place, scale, moments, onChange, onClose}: Props) {
  const {fraction} = place;
  // The maximum age may be half typed.
  const maxAge = scale.maxAge || limits.maxAge.max;
  const here =
    place.age ?? Math.round(ageAtFraction({...scale, maxAge}, fraction));
  const [typed, setTyped] = useState(String(here));
  const others = withoutPin(scale.pins, place.age ?? -1);
  const problemWith = (age: number) =>
    ageSchema.safeParse(age).error?.issues[0]?.message ??
    pinProblem({...scale, maxAge, pins: others}, {age, fraction});

  function finish(pins: Pin[]) {
    onChange(pins);
    onClose();
  }

  function pin(age: number) {
    if (!problemWith(age)) {
      finish(withPin(others, {age, fraction}));
    }
  }

  const nearestFirst = moments
    .flatMap(({event, ages}) => (event ? [{event, ages}] : []))
    .sort((a, b) => Math.abs(a.ages.min - here) - Math.abs(b.ages.min - here));

  return (
    <Dialog
      title={place.age === undefined ? 'Pin an age' : `Pinned age ${place.age}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button kind="outline" title="Cancel" onPress={onClose} />
          <Button title="Pin" onPress={() => pin(parseNumber(typed))} />
        </ButtonRow>
      }>
      <Text tone="secondary">
        {{0: 'At the start of the line.', 1: 'At the end of the line.'}[
          fraction
        ] ?? `${Math.round(100 * fraction)}% along the line.`}
      </Text>
      <Stepper
        label="Age"
        value={typed}
        onChangeText={setTyped}
        range={{min: 0, max: maxAge}}
        error={problemWith(parseNumber(typed))}
      />
      {place.age !== undefined && (
        <Button
          kind="clear"
          tone="errorText"
          icon="delete-outline"
          title="Remove pin"
          onPress={() => finish(others)}
        />
      )}
      {nearestFirst.length > 0 && <FieldLabel>Or pin an event here</FieldLabel>}
      <FirstFew items={nearestFirst} count={4}>
        {({event, ages}) => (
          <EventRow
            key={event.id}
            event={event}
            ages={ages}
            label={`Pin ${eventTitle(event)}, age ${ageText(ages)}`}
            onPress={() => {
              setTyped(String(ages.min));
              // Which year of a range to pin is the practitioner's choice.
              if (ages.min === ages.max) {
                pin(ages.min);
              }
            }}
          />
        )}
      </FirstFew>
    </Dialog>
  );
}
