import {StyleSheet, View} from 'react-native';
import {
  lengthChanges,
  sameScaleFor,
  type Pair,
} from '../../../../rules/compare';
import {percentText} from '../../../../rules/geometry';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {LineSwatch} from '../LineSwatch';
import type {Side} from './Panes';

const changeText = (change: number) =>
  Math.abs(change) < 0.05
    ? '0'
    : `${change > 0 ? '+' : '−'}${Math.abs(change).toFixed(1)}`;

const Cells = ({texts, head}: {texts: string[]; head?: boolean}) =>
  texts.map((text, index) => (
    <Text
      key={index}
      role={head ? 'columnheader' : 'cell'}
      variant={head ? 'caption' : 'body'}
      tone={head ? 'secondary' : 'text'}
      bold={!head && index === 2}
      style={styles.figure}>
      {text}
    </Text>
  ));

type Props = {sides: Pair<Side>; headings: Pair<string>};

export function LengthsCard({sides, headings}: Props) {
  const rows = lengthChanges(sides);
  const matched = sameScaleFor([sides[0].photo, sides[1].photo]);
  return (
    <Card title="Line lengths" gap={6}>
      {rows.length > 0 && (
        <View role="table" aria-label="Line lengths" style={styles.table}>
          <View role="row" style={styles.row}>
            <Text
              role="columnheader"
              variant="caption"
              tone="secondary"
              style={styles.name}>
              Line
            </Text>
            <Cells head texts={[...headings, 'Change']} />
          </View>
          {rows.map(({name, lineType, lengths, change}) => (
            <View key={name} role="row" style={styles.row}>
              <View role="rowheader" style={[styles.row, styles.name]}>
                <LineSwatch lineType={lineType} />
                <Text style={styles.name}>{name}</Text>
              </View>
              <Cells
                texts={[
                  ...lengths.map(length =>
                    length === null ? '–' : percentText(length),
                  ),
                  change === null ? '–' : changeText(change),
                ]}
              />
            </View>
          ))}
        </View>
      )}
      <Text variant="caption" tone="secondary">
        {matched
          ? 'Both palms are shown at the same scale. Lengths are a percentage of palm width; a small change can come from how the hand was held.'
          : 'Set the palm width on both photos, under Measure, to see them at the same scale and compare lengths.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flex: 1, minWidth: 0},
  figure: {minWidth: 48, textAlign: 'right'},
});
