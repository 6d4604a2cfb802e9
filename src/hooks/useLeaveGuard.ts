import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useOverlay } from './useOverlay';

/**
 * While `isGuarded`, opens `dialog` in place of any back navigation, including Android's back
 * button and the iOS back swipe. `leaveScreen` disables the guard and navigates, by default back.
 * `onBack`, if given, is called instead of opening `dialog`.
 */
export function useLeaveGuard(isGuarded: boolean, onBack?: () => void) {
  const navigation = useNavigation();
  const dialog = useOverlay();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isGuarded && leaveAction === null, () => {
    Keyboard.dismiss();
    (onBack ?? dialog.onOpen)();
  });

  useEffect(() => {
    if (leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }, [leaveAction, navigation]);

  function leaveScreen(action: NavigationAction = CommonActions.goBack()) {
    setLeaveAction(currentAction => currentAction ?? action);
  }

  return { dialog, leaveScreen };
}
