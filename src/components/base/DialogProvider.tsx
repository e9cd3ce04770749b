import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { OverlayHost } from './OverlayHost';
import { Toast, type ToastContent } from './Toast';
import { DialogsContext, type ChooseOptions, type Dialogs } from './useDialogs';

interface DialogRequest extends ChooseOptions<string> {
  /** Receives the index in `choices`, or null when the user cancels. */
  resolve: (choiceIndex: number | null) => void;
}

/** Hosts sheets, dialogs and toasts. Place it below every provider that their content needs. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('common');
  const [queue, setQueue] = useState<DialogRequest[]>([]);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const dialogs = useMemo<Dialogs>(() => {
    const openDialog = (options: ChooseOptions<string>) =>
      new Promise<number | null>((resolve) =>
        setQueue((requests) => [...requests, { ...options, resolve }]),
      );
    return {
      askChoice: async (options) => {
        const choiceIndex = await openDialog(options);
        return options.choices.find((_, index) => index === choiceIndex)?.value ?? null;
      },
      askConfirmation: async ({ confirmLabel, destructive, ...text }) => {
        const variant = destructive ? 'danger' : 'primary';
        const choiceIndex = await openDialog({
          ...text,
          choices: [{ value: 'confirm', label: confirmLabel, variant }],
        });
        return choiceIndex !== null;
      },
      showMessage: async (text) => {
        await openDialog({ ...text, choices: [] });
      },
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      showSaveFailure: () => setToast({ message: t('saveFailed'), tone: 'danger' }),
    };
  }, [t]);

  const [request] = queue;
  const answerRequest = (choiceIndex: number | null) => {
    setQueue((requests) => requests.filter((queued) => queued !== request));
    request?.resolve(choiceIndex);
  };

  return (
    <DialogsContext value={dialogs}>
      <OverlayHost>
        {children}
        {request && <Dialog options={request} onAnswer={answerRequest} />}
      </OverlayHost>
      {toast && <Toast toast={toast} onTimeout={hideToast} />}
    </DialogsContext>
  );
}
