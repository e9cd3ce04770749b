import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/base';
import { useRecentTags } from '@/hooks/useDrafts';
import { useRecentSpecies } from '@/hooks/useUserSpecies';

import { ContinueButton } from '../ContinueButton';
import type { StepProps } from '../flow';
import { PlantDateField } from '../PlantDateField';
import { StepHeader } from '../StepHeader';
import { TreeFields } from './TreeFields';
import { useTreeCheck } from './useTreeCheck';

export function SingleTreeStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const { draft } = flow;
  const recentSpecies = useRecentSpecies();
  const recentTags = useRecentTags(draft.id);
  const { showsErrors, scrollRef, checkTree } = useTreeCheck();

  async function finishStep(): Promise<void> {
    const singleTree = await checkTree(draft.singleTree);
    if (singleTree) flow.goForward({ singleTree });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StepHeader flow={flow} title={t('tree.title')} />}
      footer={<ContinueButton flow={flow} onPress={() => void finishStep()} />}
    >
      <TreeFields
        registrationId={draft.id}
        tree={draft.singleTree}
        onChange={(singleTree) => flow.updateDraft({ singleTree })}
        showsErrors={flow.isSingleStepEdit || showsErrors}
        suggestedSpecies={recentSpecies}
        otherTags={recentTags}
      />
      <PlantDateField flow={flow} />
    </Screen>
  );
}
