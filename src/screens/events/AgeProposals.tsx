import {StyleSheet, View} from 'react-native';
import {ageOn, ageText, isBeforeBirth, yearAtAge} from '../../../rules/ages';
import {readDateEntry} from '../../../rules/dateEntry';
import {ageInput, type EventTyping} from '../../../rules/forms';
import {limits} from '../../../rules/limits';
import {Pill} from '../../components/Choices';
import {Notice} from '../../components/States';
import {dateText} from '../../utils/dateText';

type Props = {
  birthDate: string;
  typed: EventTyping;
  onAge: (age: number) => void;
  onYear: (year: number) => void;
};

/** Offers the age that a date gives, and queries a date and an age that disagree. */
export function AgeProposals({birthDate, typed, onAge, onYear}: Props) {
  const {date} = readDateEntry(typed.date);
  const age = ageInput.safeParse(typed.ageAtEvent).data ?? null;
  if (date === null) {
    return null;
  }
  const range = ageOn(birthDate, date);
  if (age !== null && range && age >= range.min && age <= range.max) {
    return null;
  }
  const ages = [...new Set(range ? [range.min, range.max] : [])].filter(
    each => each <= limits.maxAge.max,
  );
  const year = age === null ? null : yearAtAge(birthDate, age);
  return (
    <>
      {isBeforeBirth(birthDate, date) && (
        <Notice
          kind="warning"
          message={`This is before the birth date, ${dateText(birthDate)}.`}
        />
      )}
      {range && age !== null && (
        <Notice
          kind="warning"
          message={`That date gives age ${ageText(range)}, not ${age}.`}
        />
      )}
      <View style={styles.pills}>
        {ages.map(each => (
          <Pill
            key={each}
            icon="cake"
            title={`Use age ${each}`}
            onPress={() => onAge(each)}
          />
        ))}
        {year !== null && (
          <Pill
            icon="event"
            title={`Use year ${year}`}
            onPress={() => onYear(year)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -6,
  },
});
