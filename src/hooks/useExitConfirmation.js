import { useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialog } from '../context/DialogContext';

/**
 * Requests confirmation before a back action removes the screen. A REPLACE
 * action, which a completed session dispatches, passes without a dialog.
 * Returns whether the dialog is open.
 */
export const useExitConfirmation = ({ title, message }) => {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(true, async ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
      return;
    }
    setIsConfirming(true);
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: 'Leave',
      cancelLabel: 'Keep going',
      destructive: true,
    });
    setIsConfirming(false);
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  });

  return isConfirming;
};
