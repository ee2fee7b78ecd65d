import {StyleSheet, View, type ModalProps} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

/**
 * On iOS a Modal is a presented view controller, and a screen presents one at a
 * time: an error raised from an open dialog would never show, and a photo picker
 * opened from a closing dialog would close with it.
 */
export const DialogWindow = ({
  children,
  onRequestClose,
}: ModalProps & {onRequestClose: () => void}) => (
  <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
    <View
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  </FullWindowOverlay>
);
