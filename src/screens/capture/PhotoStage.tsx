import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export function useIsSideways() {
  const {width, height} = useWindowDimensions();
  return width > height;
}

type Props = {picture: ReactNode; children: ReactNode; background: string};

/** A picture with its controls under it, or beside it on a screen held sideways. */
export function PhotoStage({picture, children, background}: Props) {
  const {bottom, right} = useSafeAreaInsets();
  return (
    <View style={[styles.fill, useIsSideways() && styles.row]}>
      <View style={styles.fill}>{picture}</View>
      <View
        style={[
          styles.controls,
          {
            backgroundColor: background,
            paddingBottom: bottom,
            paddingRight: right,
          },
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  controls: {justifyContent: 'center'},
});
