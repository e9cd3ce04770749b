import type { ReactElement } from 'react';

import { openNextSampleTree } from '@/domain/draft/sampleTrees';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import { createTreeDraft } from '@/domain/draft/treeDraft';
import { useDependencies } from '@/hooks/useDependencies';
import { useLocationFix } from '@/hooks/useLocationFix';
import { useSettings } from '@/hooks/useSettings';

import type { StepProps } from '../flow';
import { SampleOverview } from './SampleOverview';
import { SampleTreeForm } from './SampleTreeForm';

/** Holds the position watch, so that it keeps its fix from one sample tree to the next. */
export function SamplesStep({ flow }: StepProps): ReactElement {
  const { system } = useDependencies().device;
  const { units } = useSettings();
  const fixState = useLocationFix();
  const tree = flow.draft.openSampleTree;

  function openNextTree(draft: RegistrationDraft): void {
    const blankTree = createTreeDraft(() => system.createUuid(), units);
    flow.updateDraft(openNextSampleTree(draft, blankTree));
  }

  return tree ? (
    <SampleTreeForm
      key={tree.id}
      flow={flow}
      tree={tree}
      fixState={fixState}
      onAddNext={openNextTree}
    />
  ) : (
    <SampleOverview flow={flow} fixState={fixState} onAdd={() => openNextTree(flow.draft)} />
  );
}
