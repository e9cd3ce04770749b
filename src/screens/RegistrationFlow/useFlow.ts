import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useDialogs } from '@/components/base';
import { selectContainingSite } from '@/domain/draft/draftSite';
import { findIncompleteStep, getNextStep, getPreviousStep } from '@/domain/draft/draftSteps';
import type { FlowStep } from '@/domain/draft/flowSteps';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import { listFormPages } from '@/domain/form/formAnswers';
import { isWaitingInQueue } from '@/domain/sync/uploadState';
import type { ActiveDraft } from '@/hooks/useDrafts';
import { useProjects } from '@/hooks/useProjects';

import type { Flow } from './flow';
import { useFlowExit } from './useFlowExit';
import { usePhotoGuard } from './usePhotoGuard';

export interface FlowOptions {
  activeDraft: ActiveDraft;
  isSingleStepEdit: boolean;
  onRegisterAnother: (previousDraft: RegistrationDraft) => void;
}

export function useFlow({ activeDraft, isSingleStepEdit, onRegisterAnother }: FlowOptions): Flow {
  const { t } = useTranslation('register');
  const { showToast } = useDialogs();
  const projects = useProjects();
  const { session, fields } = activeDraft;
  const { draft, hasWriteFailed } = useStore(session.store);
  const guardPhoto = usePhotoGuard();
  const goBack = () => guardPhoto(openPreviousStep);
  const exit = useFlowExit({ session, onHardwareBack: goBack, onRegisterAnother });

  useEffect(() => {
    if (hasWriteFailed) showToast(t('draftNotStored'), 'danger');
  }, [hasWriteFailed, showToast, t, draft.step]);

  function goToStep(step: FlowStep): void {
    Keyboard.dismiss();
    session.updateDraft({ step, ...(step === 'review' && { hasReachedReview: true }) });
  }

  function goForward(changes: Partial<RegistrationDraft> = {}): void {
    const current = session.store.getState().draft;
    // The second press of a double tap must not finish the following step too.
    if (current.step !== draft.step) return;
    const next = selectContainingSite({ ...current, ...changes }, projects);
    session.updateDraft(next);
    if (isSingleStepEdit && findIncompleteStep(next, fields) === null) {
      exit.saveRegistration(isWaitingInQueue(next.previousStatus) ? 'pending' : 'local');
    } else {
      goToStep(getNextStep(next, fields));
    }
  }

  function openPreviousStep(): void {
    if (draft.step === 'form' && draft.formPageIndex > 0) {
      session.updateDraft({ formPageIndex: draft.formPageIndex - 1 });
      return;
    }
    const previousStep = isSingleStepEdit ? null : getPreviousStep(draft, fields);
    if (previousStep === 'form') {
      session.updateDraft({ formPageIndex: listFormPages(fields).length - 1 });
    }
    if (previousStep) goToStep(previousStep);
    else exit.leaveFlow();
  }

  return {
    ...exit,
    draft,
    fields,
    isSingleStepEdit,
    updateDraft: session.updateDraft,
    goForward,
    goBack,
    goToStep,
    leaveFlow: () => guardPhoto(exit.leaveFlow),
  };
}
