import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, ButtonRow} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Icon} from '../../components/Icon';
import {IconRow} from '../../components/Rows';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFeedback, type Answer} from '../../context/feedback';
import {sizes, usePalette} from '../../theme';

const TOAST_MILLISECONDS = 3500;

/** Two answers with icons, such as camera and library, are tiles. More are a menu. */
function Answers({
  answers,
  onChoose,
}: {
  answers: Answer<unknown>[];
  onChoose: (index: number) => void;
}) {
  const palette = usePalette();
  if (answers.length === 2 && answers.every(({icon}) => icon)) {
    return (
      <ButtonRow>
        {answers.map(({title, icon}, index) => (
          <Touchable
            key={title}
            onPress={() => onChoose(index)}
            style={[styles.tile, {backgroundColor: palette.primaryTint}]}>
            {icon && <Icon name={icon} size={36} tone="primaryText" />}
            <Text center variant="title">
              {title}
            </Text>
          </Touchable>
        ))}
      </ButtonRow>
    );
  }
  return answers.map(({title, icon, destructive}, index) => (
    <IconRow
      key={title}
      icon={icon}
      title={title}
      tone={destructive ? 'errorText' : undefined}
      right={null}
      onPress={() => onChoose(index)}
    />
  ));
}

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
      {!only && <Answers answers={answers} onChoose={settle} />}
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
  tile: {
    alignItems: 'center',
    gap: 6,
    padding: sizes.padding,
    borderRadius: sizes.cardRadius,
  },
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
