import type { FlowStep } from '@/domain/draft/flowSteps';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import type { FormField } from '@/domain/form/formField';

/** What every step receives. */
export interface Flow {
  draft: RegistrationDraft;
  fields: FormField[];
  isSaving: boolean;
  /** True when finishing the step saves the registration instead of opening another step. */
  isSingleStepEdit: boolean;
  updateDraft: (changes: Partial<RegistrationDraft>) => void;
  /** Applies `changes` and finishes the step. The step checks its own input first. */
  goForward: (changes?: Partial<RegistrationDraft>) => void;
  goBack: () => void;
  goToStep: (step: FlowStep) => void;
  leaveFlow: () => void;
  saveRegistration: (status: 'local' | 'pending') => void;
}

export interface StepProps {
  flow: Flow;
}
