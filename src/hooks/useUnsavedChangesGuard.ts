import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from '../ui/feedback/useFeedback';
import { useAppNavigation } from './navigation';

/**
 * Asks before the screen closes while `hasChanges` is true. After a save, call `allowLeaving`
 * and then navigate.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): { allowLeaving: () => void } {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLeavingAllowedRef.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}

export function useDiscardConfirmation(): (onDiscard: () => void) => void {
  const { requestConfirmation } = useFeedback();
  return (onDiscard) =>
    requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: onDiscard,
    });
}
