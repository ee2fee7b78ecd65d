import {StyleSheet, View} from 'react-native';
import {eventTypeNames, handNames} from '../../../rules/labels';
import {
  eventTypes,
  hands,
  type EventType,
  type Hand,
} from '../../../rules/records';
import {Pill} from '../../components/Choices';
import {choose, type Answer} from '../../context/feedback';
import {eventLooks} from '../../theme/eventLooks';
import {SPINE} from './layout';

export type Filter = {hand: Hand | 'all'; type: EventType | 'all'};
export const noFilter: Filter = {hand: 'all', type: 'all'};

const handAnswers: Answer<Filter['hand']>[] = [
  {value: 'all', title: 'Both hands'},
  ...hands.map(value => ({value, title: handNames[value]})),
];
const typeAnswers: Answer<Filter['type']>[] = [
  {value: 'all', title: 'All events', icon: 'event'},
  ...eventTypes.map(value => ({
    value,
    title: eventTypeNames[value],
    icon: eventLooks[value].icon,
  })),
];

function LaneFilter<Value extends string>({
  title,
  answers,
  value,
  onChange,
}: {
  title: string;
  answers: Answer<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}) {
  const current = answers.find(answer => answer.value === value)?.title ?? '';
  return (
    <View style={styles.lane}>
      <Pill
        icon="filter-list"
        title={current}
        label={`${title}: ${current}`}
        chosen={value !== 'all'}
        onPress={async () =>
          onChange((await choose({title, answers})) ?? value)
        }
      />
    </View>
  );
}

/** Each lane's heading is its filter. */
export const LaneFilters = ({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}) => (
  <View style={styles.lanes}>
    <LaneFilter
      title="Filter by hand"
      answers={handAnswers}
      value={filter.hand}
      onChange={hand => onChange({...filter, hand})}
    />
    <LaneFilter
      title="Filter by event type"
      answers={typeAnswers}
      value={filter.type}
      onChange={type => onChange({...filter, type})}
    />
  </View>
);

const styles = StyleSheet.create({
  lanes: {flexDirection: 'row', gap: SPINE},
  lane: {flex: 1},
});
