import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text, type IconName } from '@/components/base';
import { isStepComplete } from '@/domain/draft/draftSteps';
import type { FlowStep } from '@/domain/draft/flowSteps';

import type { StepProps } from '../flow';

interface StepRowProps extends StepProps {
  step: FlowStep;
  icon: IconName;
  title: ReactNode;
  subtitle?: ReactNode;
  /** For a row that shows only a part of its step. */
  isComplete?: boolean;
}

/** Summarizes a step and opens it. */
export function StepRow({
  flow,
  step,
  icon,
  title,
  subtitle,
  isComplete = isStepComplete(flow.draft, flow.fields, step),
}: StepRowProps): ReactElement {
  const { t } = useTranslation('register');
  return (
    <ListRow
      icon={isComplete ? icon : 'alert-circle-outline'}
      iconTone={isComplete ? undefined : 'danger'}
      title={title}
      subtitle={isComplete ? subtitle : <Text tone="danger">{t('review.incomplete')}</Text>}
      onPress={() => flow.goToStep(step)}
    />
  );
}
