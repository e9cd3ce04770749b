import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ScreenHeader, StepProgress } from '@/components/base';
import { getPreviousStep, listSteps } from '@/domain/draft/draftSteps';

import type { StepProps } from './flow';

interface StepHeaderProps extends StepProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
}

export function StepHeader({ flow, title, subtitle, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const { draft, fields } = flow;
  const steps = listSteps(draft, fields);
  const isFirstStep = !onBack && (flow.isSingleStepEdit || !getPreviousStep(draft, fields));
  const exitProps = isFirstStep
    ? { onClose: flow.leaveFlow }
    : {
        onBack: onBack ?? flow.goBack,
        trailing: <IconButton icon="close" label={t('actions.close')} onPress={flow.leaveFlow} />,
      };

  return (
    <ScreenHeader title={title} subtitle={subtitle} {...exitProps}>
      {draft.previousStatus === null && (
        <StepProgress step={steps.indexOf(draft.step) + 1} stepCount={steps.length} />
      )}
    </ScreenHeader>
  );
}
