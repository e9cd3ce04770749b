import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ProgressBar, ScreenHeader } from '@/components/base';

interface VisitHeaderProps {
  /** Names the tree while the keyboard hides its card. Undefined on the summary. */
  treeLabel: string | undefined;
  /** Null when the visit is to one tree. */
  progress: { doneCount: number; count: number } | null;
  onChooseTree: () => void;
}

export function VisitHeader({ treeLabel, progress, onChooseTree }: VisitHeaderProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();
  const title = treeLabel ? t('treeTitle', { tree: treeLabel }) : t('title');
  if (!progress) return <ScreenHeader title={title} onBack={navigation.goBack} />;

  const progressText = t('progress', progress);
  return (
    <ScreenHeader
      title={title}
      subtitle={progressText}
      onBack={navigation.goBack}
      trailing={
        <IconButton icon="format-list-bulleted" label={t('chooseTree')} onPress={onChooseTree} />
      }
    >
      <ProgressBar fraction={progress.doneCount / progress.count} label={progressText} />
    </ScreenHeader>
  );
}
