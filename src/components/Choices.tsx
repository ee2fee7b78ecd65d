import {ScrollView, StyleSheet, View} from 'react-native';
import {sizes, usePalette} from '../theme';
import {Icon, type IconName} from './Icon';
import {FieldLabel, Text} from './Text';
import {Touchable} from './Touchable';

export type Option<Value> = {
  value: Value;
  title: string;
  icon?: IconName;
  /** A dot of this colour before the title. */
  color?: string;
};

type Props<Value> = {
  label: string;
  hideLabel?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few options, as joined buttons. */
export function Segments<Value>({
  label,
  hideLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  const palette = usePalette();
  return (
    <View>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <View
        role="radiogroup"
        aria-label={label}
        style={[
          styles.segments,
          {borderColor: palette.border, backgroundColor: palette.border},
        ]}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.title}
              role="radio"
              aria-checked={chosen}
              aria-label={option.title}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                {backgroundColor: chosen ? palette.primary : palette.card},
              ]}>
              <Text center bold={chosen} tone={chosen ? 'onPrimary' : 'text'}>
                {option.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

type PillProps = Omit<Option<unknown>, 'value'> & {
  onPress: () => void;
  /** Leave out for a pill that is an action. */
  chosen?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  label?: string;
};

export function Pill({
  title,
  icon,
  color,
  chosen,
  role = 'button',
  label = title,
  onPress,
}: PillProps) {
  const palette = usePalette();
  const resting = role === 'button' ? 'primaryText' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      aria-label={label}
      onPress={onPress}
      style={styles.pillTarget}>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: chosen ? palette.primary : palette.card,
            borderColor: chosen ? palette.primary : palette.border,
          },
        ]}>
        {color && <View style={[styles.dot, {backgroundColor: color}]} />}
        {icon && (
          <Icon
            name={icon}
            size={18}
            tone={chosen ? 'onPrimary' : 'primaryText'}
          />
        )}
        <Text tone={chosen ? 'onPrimary' : resting} style={styles.pillTitle}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

/** One of several options, as pills that wrap, or scroll in one row. */
export function Pills<Value>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  scroll,
}: Props<Value> & {scroll?: boolean}) {
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.pills, !scroll && styles.wrap]}>
      {options.map(({value: own, ...option}) => (
        <Pill
          key={option.title}
          {...option}
          role="radio"
          chosen={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
  return (
    <View>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {pills}
        </ScrollView>
      ) : (
        pills
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    gap: 1,
    borderWidth: 1,
    borderRadius: sizes.rowRadius,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  pills: {flexDirection: 'row', columnGap: 6},
  wrap: {flexWrap: 'wrap'},
  pillTarget: {justifyContent: 'center', maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: sizes.pillRadius,
  },
  pillTitle: {flexShrink: 1},
  dot: {width: 12, height: 12, borderRadius: 6},
});
