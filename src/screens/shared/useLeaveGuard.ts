import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {confirm} from '../../context/feedback';

/**
 * Asks before a screen with unsaved changes is left. Returns `leave`, which
 * navigates without asking, for use after a save or delete.
 */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => unknown) {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({data}) => {
    if (!released.current) {
      const discard = await confirm({
        title: 'Discard changes?',
        message: 'What you changed here has not been saved.',
        confirmTitle: 'Discard',
        cancelTitle: 'Keep editing',
        destructive: true,
      });
      if (!discard) {
        return;
      }
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return (navigate: () => void = navigation.goBack) => {
    released.current = true;
    navigate();
  };
}
