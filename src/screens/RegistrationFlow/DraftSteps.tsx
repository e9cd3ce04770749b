import type { ComponentType, ReactElement } from 'react';

import { DoubleTapGuard } from '@/components/base';
import type { FlowStep } from '@/domain/draft/flowSteps';

import type { StepProps } from './flow';
import { FormStep } from './FormStep';
import { OutlineStep } from './OutlineStep';
import { PlantedStep } from './planted/PlantedStep';
import { PointStep } from './point/PointStep';
import { ReviewStep } from './review/ReviewStep';
import { SamplesStep } from './samples/SamplesStep';
import { StartStep } from './start/StartStep';
import { SingleTreeStep } from './tree/SingleTreeStep';
import { useFlow, type FlowOptions } from './useFlow';

const STEP_COMPONENTS: Record<FlowStep, ComponentType<StepProps>> = {
  start: StartStep,
  point: PointStep,
  tree: SingleTreeStep,
  polygon: OutlineStep,
  planted: PlantedStep,
  samples: SamplesStep,
  form: FormStep,
  review: ReviewStep,
};

export function DraftSteps(props: FlowOptions): ReactElement {
  const flow = useFlow(props);
  const { step, formPageIndex, openSampleTree } = flow.draft;
  const Step = STEP_COMPONENTS[step];
  return (
    <>
      <Step flow={flow} />
      <DoubleTapGuard key={[step, formPageIndex, openSampleTree?.id].join()} />
    </>
  );
}
