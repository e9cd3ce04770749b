import { createContext, useContext } from 'react';

import type { ButtonVariant } from './Button';
import type { IconName } from './Icon';
import type { ToastContent } from './Toast';

interface DialogText {
  title: string;
  message?: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface ChooseOptions<Value extends string> extends DialogText {
  /**
   * The first choice defaults to the `primary` variant, the others to `secondary`. Choices with an
   * `icon` are shown as the rows of a menu.
   */
  choices: { value: Value; label: string; variant?: ButtonVariant; icon?: IconName }[];
}

export interface Dialogs {
  /** Resolves to false when the user cancels. */
  askConfirmation: (
    options: DialogText & { confirmLabel: string; destructive?: boolean },
  ) => Promise<boolean>;
  /** Resolves to null when the user cancels. */
  askChoice: <Value extends string>(options: ChooseOptions<Value>) => Promise<Value | null>;
  /** A dialog with only an OK button. */
  showMessage: (options: Pick<DialogText, 'title' | 'message'>) => Promise<void>;
  showToast: (message: string, tone?: ToastContent['tone']) => void;
  /** The toast for a write that failed. */
  showSaveFailure: () => void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs must be called inside DialogProvider');
  return dialogs;
}
