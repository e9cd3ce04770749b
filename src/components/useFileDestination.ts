import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import type { ExportFile } from '@/device/types';

export type ExportDestination = 'share' | 'directory';

interface FileDestination {
  /** Resolves to null when the user cancels. */
  chooseDestination: (text: {
    title: string;
    message: string;
  }) => Promise<ExportDestination | null>;
  /** Confirms a save with a toast. The share sheet gives its own feedback. */
  sendFile: (file: ExportFile, destination: ExportDestination) => Promise<void>;
}

export function useFileDestination(): FileDestination {
  const { t } = useTranslation('export');
  const { askChoice, showToast } = useDialogs();

  return {
    chooseDestination: (text) =>
      askChoice({
        ...text,
        choices: [
          { value: 'share', label: t('share') },
          { value: 'directory', label: t('saveToDevice') },
        ],
      }),
    async sendFile(file, destination) {
      if (destination === 'share') await file.openShareSheet();
      else if (await file.saveToDirectory()) showToast(t('saved'));
    },
  };
}
