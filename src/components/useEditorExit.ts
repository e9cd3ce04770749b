import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDiscardConfirmation } from './useDiscardConfirmation';

interface EditorExitOptions {
  isChanged: boolean;
  /** True once the edited item has been saved or deleted. */
  isFinished: boolean;
  closeScreen: () => void;
}

/** Asks before the user leaves unsaved changes, and calls `closeScreen` once `isFinished`. */
export function useEditorExit({ isChanged, isFinished, closeScreen }: EditorExitOptions): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(isChanged && !isFinished, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  // An effect, so that it runs after the guard above has been disabled.
  const handleFinish = useEffectEvent(closeScreen);
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);
}
