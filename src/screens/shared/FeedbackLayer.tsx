import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, ButtonRow} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {IconRow} from '../../components/Rows';
import {Text} from '../../components/Text';
import {useFeedback} from '../../context/feedback';
import {sizes, usePalette} from '../../theme';

const TOAST_MILLISECONDS = 3500;

function QuestionDialog() {
  const question = useFeedback(state => state.questions[0]);
  if (!question) {
    return null;
  }
  const {title, message, answers, cancelTitle = 'Cancel', settle} = question;
  const only = answers.length === 1 ? answers[0] : undefined;
  return (
    <Dialog
      title={title}
      onClose={() => settle(null)}
      footer={
        <ButtonRow>
          <Button
            kind="outline"
            title={cancelTitle}
            onPress={() => settle(null)}
          />
          {only && (
            <Button
              kind={only.destructive ? 'danger' : 'solid'}
              title={only.title}
              onPress={() => settle(0)}
            />
          )}
        </ButtonRow>
      }>
      {message ? <Text>{message}</Text> : null}
      {!only &&
        answers.map((answer, index) => (
          <IconRow
            key={answer.title}
            icon={answer.icon}
            title={answer.title}
            tone={answer.destructive ? 'errorText' : undefined}
            right={null}
            onPress={() => settle(index)}
          />
        ))}
    </Dialog>
  );
}

function Toast() {
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  const toast = useFeedback(state => state.toast);
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const hide = () => useFeedback.setState({toast: null});
      const timer = setTimeout(hide, TOAST_MILLISECONDS);
      return () => clearTimeout(timer);
    }
  }, [toast]);
  return (
    toast && (
      <View
        role="status"
        style={[
          styles.toast,
          {bottom: bottom + 90, backgroundColor: palette.toast},
        ]}>
        <Text tone="onPrimary">{toast.message}</Text>
      </View>
    )
  );
}

/** Shows what `context/feedback` asks for, above every screen. */
export const FeedbackLayer = () => (
  <>
    <QuestionDialog />
    <Toast />
  </>
);

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: sizes.rowRadius,
    pointerEvents: 'none',
  },
});
