import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {distinctNames} from '../../../../rules/geometry';
import {lineName, lineTypeNames} from '../../../../rules/labels';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {sizes, usePalette} from '../../../theme';
import type {MeasuredLine} from '../../../types/records';
import {LineChoice} from '../LineChoice';

type Props = {
  imageId: string;
  lines: MeasuredLine[];
  /** The line that is shown by itself. */
  aloneId: string | null;
  onChange: (aloneId: string | null) => void;
};

const lineOptions = (lines: MeasuredLine[]) =>
  distinctNames(lines, line =>
    line.lineType === 'custom' ? lineName(line) : lineTypeNames[line.lineType],
  ).map(({line, name}) => ({
    value: line.id,
    title: name,
    lineType: line.lineType,
  }));

/** Which lines are shown, and the way to measure another. */
export const LinesBar = memo(function Bar({
  imageId,
  lines,
  aloneId,
  onChange,
}: Props) {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <View style={[styles.bar, {borderColor: palette.border}]}>
      <View style={styles.fill}>
        {lines.length > 1 ? (
          <LineChoice
            label="Lines shown"
            options={[{value: null, title: 'All'}, ...lineOptions(lines)]}
            value={aloneId}
            onChange={onChange}
          />
        ) : (
          <Text tone="secondary">
            {lines.length === 0
              ? 'No lines measured yet.'
              : 'Measure adds another line.'}
          </Text>
        )}
      </View>
      <Button
        title="Measure"
        onPress={() => navigation.navigate('Measure', {imageId})}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.margin,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  fill: {flex: 1},
});
