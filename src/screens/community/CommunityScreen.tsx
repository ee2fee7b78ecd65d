import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {handNames, lineTypeNames} from '../../../rules/labels';
import type {PoolFilter} from '../../../rules/pool';
import {lineTypes} from '../../../rules/records';
import {Pills, Segments} from '../../components/Choices';
import {useOnline} from '../../context/session';
import {column, sizes} from '../../theme';
import {lineColors} from '../../theme/lines';
import {PoolOffline} from './PoolFailure';
import {PoolGrid} from './PoolGrid';

const handOptions = [
  {value: undefined, title: 'All hands'},
  {value: 'left', title: handNames.left},
  {value: 'right', title: handNames.right},
] as const;

const lineOptions = [
  {value: undefined, title: 'All lines'},
  ...lineTypes.map(value => ({
    value,
    title: lineTypeNames[value],
    color: lineColors[value],
  })),
];

export function CommunityScreen() {
  const [filter, setFilter] = useState<PoolFilter>({});
  if (!useOnline()) {
    return <PoolOffline />;
  }
  return (
    <>
      <View style={styles.filters}>
        <Segments<PoolFilter['hand']>
          hideLabel
          label="Hand"
          options={handOptions}
          value={filter.hand}
          onChange={hand => setFilter({...filter, hand})}
        />
        <Pills
          hideLabel
          scroll
          label="Line type"
          options={lineOptions}
          value={filter.lineType}
          onChange={lineType => setFilter({...filter, lineType})}
        />
      </View>
      <PoolGrid filter={filter} onClearFilter={() => setFilter({})} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {...column, padding: sizes.margin, paddingBottom: 0, gap: 4},
});
