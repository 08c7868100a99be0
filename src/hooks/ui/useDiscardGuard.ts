import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Lets the screen close with no confirmation. Call it after the changes are saved. */
  disableGuard: () => void;
}

/** While hasChanges, suspends any navigation that would close the screen until the user confirms. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  return {
    isConfirming: pendingAction !== null,
    discardChanges: () => {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    keepEditing: () => setPendingAction(null),
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
