import {useState, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  useWindowDimensions,
  type DimensionValue,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Recoverable} from '../../components/Recoverable';
import {usePalette} from '../../theme';

type Props = {
  canvas: ReactNode;
  children: ReactNode;
  /** The panel's share of an upright screen; without it, the height of its content. */
  panelHeight?: DimensionValue;
};

/** The photo with a panel under it, or beside it on a screen held sideways. The keyboard takes its room from the photo. */
export function CanvasLayout({canvas, children, panelHeight}: Props) {
  const palette = usePalette();
  const window = useWindowDimensions();
  const {bottom, left, right} = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [height, setHeight] = useState(frame.height);
  const sideways = window.width > window.height && window.width >= 560;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.height - height}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.fill, {paddingLeft: left, paddingRight: right}]}>
      <View style={[styles.fill, sideways && styles.row]}>
        <View style={styles.canvas}>
          <Recoverable>{canvas}</Recoverable>
        </View>
        <View
          style={[
            {backgroundColor: palette.card, paddingBottom: bottom},
            sideways ? styles.side : {height: panelHeight, flexShrink: 1},
          ]}>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  canvas: {flex: 1, minHeight: 90},
  side: {width: 360},
});
