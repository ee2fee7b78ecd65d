import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {column, usePalette} from '../../theme';

export function UnderlinedTabs({state, navigation}: BottomTabBarProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: palette.card, borderColor: palette.border},
      ]}>
      <View role="tablist" style={styles.row}>
        {state.routes.map(({key, name}, index) => {
          const selected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                {borderColor: selected ? palette.primaryText : palette.card},
              ]}>
              <Text
                center
                variant="title"
                tone={selected ? 'primaryText' : 'secondary'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderBottomWidth: 1},
  row: {...column, flexDirection: 'row'},
  tab: {flex: 1, minHeight: 47, justifyContent: 'center', borderBottomWidth: 3},
});
