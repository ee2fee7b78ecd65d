import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {entryParts, monthNames, type DateEntry} from '../../rules/dateEntry';
import {dateParts, daysInMonth, today} from '../../rules/dates';
import {limits} from '../../rules/limits';
import {sizes, usePalette} from '../theme';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ROWS_SHOWN = 5;
const YEARS_AHEAD = 10;

const numbers = (from: number, to: number) =>
  Array.from({length: to - from + 1}, (_, index) => from + index);

type WheelProps = {
  label: string;
  values: (number | undefined)[];
  chosen: number | undefined;
  /** Where the wheel opens while nothing is chosen. */
  start?: number;
  titleOf?: (value: number) => string | undefined;
  onChoose: (text: string) => void;
};

function Wheel({
  label,
  values,
  chosen,
  start,
  titleOf = String,
  onChoose,
}: WheelProps) {
  const palette = usePalette();
  const scroll = useRef<ScrollView>(null);
  const showChosen = () => {
    const row = values.indexOf(chosen ?? start) - Math.floor(ROWS_SHOWN / 2);
    scroll.current?.scrollTo({
      y: Math.max(0, row) * sizes.touch,
      animated: false,
    });
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.wheel}>
      <Text center variant="caption" tone="secondary">
        {label}
      </Text>
      <ScrollView
        ref={scroll}
        nestedScrollEnabled
        snapToInterval={sizes.touch}
        showsVerticalScrollIndicator={false}
        onLayout={showChosen}
        style={styles.window}>
        {values.map(value => (
          <Touchable
            key={value ?? 'none'}
            role="radio"
            aria-checked={value === chosen}
            onPress={() => onChoose(String(value ?? ''))}
            style={[
              styles.row,
              value === chosen && {backgroundColor: palette.primary},
            ]}>
            <Text
              center
              numberOfLines={1}
              tone={value === chosen ? 'onPrimary' : 'text'}>
              {value === undefined ? 'Unknown' : titleOf(value)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

type Props = {
  title: string;
  value: DateEntry;
  onChange: (value: DateEntry) => void;
  onClose: () => void;
};

export function DateWheels({title, value, onChange, onClose}: Props) {
  const {day, month, year} = entryParts(value);
  const thisYear = dateParts(today()).year;
  const days = year && month ? daysInMonth(year, month) : 31;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}>
      <View style={styles.wheels}>
        <Wheel
          label="Day"
          values={[undefined, ...numbers(1, days || 31)]}
          chosen={day}
          onChoose={text => onChange({...value, day: text})}
        />
        <Wheel
          label="Month"
          values={[undefined, ...numbers(1, 12)]}
          chosen={month}
          titleOf={number => monthNames[number - 1]?.slice(0, 3)}
          onChoose={text => onChange({...value, month: text})}
        />
        <Wheel
          label="Year"
          values={numbers(limits.years.min, thisYear + YEARS_AHEAD)}
          chosen={year}
          start={thisYear}
          onChoose={text => onChange({...value, year: text})}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  wheels: {flexDirection: 'row', gap: 6},
  wheel: {flex: 1, gap: 4},
  window: {height: ROWS_SHOWN * sizes.touch, flexGrow: 0},
  row: {
    height: sizes.touch,
    justifyContent: 'center',
    borderRadius: sizes.rowRadius,
  },
});
