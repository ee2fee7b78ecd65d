import {ScrollView, StyleSheet} from 'react-native';
import type {LineType} from '../../../rules/records';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes, usePalette} from '../../theme';
import {LineSwatch} from './LineSwatch';

type Props<Value> = {
  label: string;
  options: {value: Value; title: string; lineType?: LineType}[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of several lines, each under its colour. Five fit beside a button on a small phone. */
export function LineChoice<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const palette = usePalette();
  const marked = {
    backgroundColor: palette.primaryTint,
    borderColor: palette.primaryText,
  };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}>
      {options.map(({value: own, title, lineType}) => (
        <Touchable
          key={title}
          role="radio"
          aria-checked={own === value}
          aria-label={title}
          onPress={() => onChange(own)}
          style={[styles.option, own === value && marked]}>
          {lineType && <LineSwatch lineType={lineType} />}
          <Text>{title}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1},
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 4,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: sizes.rowRadius,
  },
});
