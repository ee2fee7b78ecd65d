import {Overlay} from '@rneui/themed';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {sizes, usePalette} from '../theme';
import {DialogWindow} from './DialogWindow';
import {Text} from './Text';

type Props = {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below content that scrolls. */
  footer?: ReactNode;
};

/** Shown for as long as it is rendered. */
export function Dialog({title, onClose, children, footer}: Props) {
  const palette = usePalette();
  return (
    <Overlay
      isVisible
      ModalComponent={DialogWindow}
      aria-label={title}
      onBackdropPress={onClose}
      pressableProps={{accessible: false, tabIndex: -1}}
      backdropStyle={{backgroundColor: palette.scrim}}
      overlayStyle={[styles.dialog, {backgroundColor: palette.dialog}]}>
      <Text role="heading" variant="dialog">
        {title}
      </Text>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '88%',
    padding: 20,
    gap: 14,
    borderRadius: sizes.cardRadius,
  },
  scroll: {flexGrow: 0},
  content: {gap: sizes.margin},
});
