import {useState, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {column, sizes} from '../theme';

/** A scrolling column of cards that stays clear of the keyboard and the home bar. */
export function Page({children}: {children: ReactNode}) {
  const {bottom} = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [height, setHeight] = useState(frame.height);
  return (
    // Android draws edge to edge, so its window no longer shrinks for the keyboard.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={frame.height - height}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.fill}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottom + sizes.padding},
        ]}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {...column, padding: sizes.margin, gap: sizes.margin},
});
