import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import type { TreeDraft } from '@/domain/draft/treeDraft';
import { usePhotos } from '@/hooks/usePhotos';

import type { Flow } from '../flow';
import { usePhotoGuard } from '../usePhotoGuard';

interface SampleRemoval {
  /** Closes the form without saving, and asks first when something would be lost. */
  closeForm: () => void;
  deleteSample: () => void;
}

export function useSampleRemoval({ draft, updateDraft }: Flow, tree: TreeDraft): SampleRemoval {
  const { t } = useTranslation(['register', 'common']);
  const { askConfirmation } = useDialogs();
  const guardPhoto = usePhotoGuard();
  const photos = usePhotos(tree.measurementId);
  const savedTree = draft.sampleTrees.find((sample) => sample.id === tree.id);

  async function closeForm(): Promise<void> {
    const hasEntries = savedTree
      ? !isEqual(savedTree, tree)
      : tree.heightText !== '' || tree.diameterText !== '' || photos.length > 0;
    const isConfirmed =
      !hasEntries ||
      (await askConfirmation({
        title: t('samples.discard.title'),
        message: t('samples.discard.message'),
        confirmLabel: t('samples.discard.confirm'),
        cancelLabel: t('leave.stay'),
        destructive: true,
      }));
    if (isConfirmed) updateDraft({ openSampleTree: null });
  }

  async function deleteSample(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('samples.delete.title'),
      message: t('samples.delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const sampleTrees = draft.sampleTrees.filter((sample) => sample !== savedTree);
    updateDraft({ sampleTrees, openSampleTree: null });
  }

  return { closeForm: () => guardPhoto(closeForm), deleteSample: () => guardPhoto(deleteSample) };
}
