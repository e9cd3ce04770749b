import { useNavigation, usePreventRemove, StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import { useDependencies } from '@/hooks/useDependencies';
import type { DraftSession } from '@/services/drafts/draftSession';

interface FlowExitOptions {
  session: DraftSession;
  onHardwareBack: () => void;
  onRegisterAnother: (previousDraft: RegistrationDraft) => void;
}

type ExitRequest = 'local' | 'pending' | 'leave';

interface FlowExit {
  isSaving: boolean;
  saveRegistration: (status: 'local' | 'pending') => void;
  leaveFlow: () => void;
}

/** Saves or leaves the flow. The screen closes only after the database has committed the choice. */
export function useFlowExit({
  session,
  onHardwareBack,
  onRegisterAnother,
}: FlowExitOptions): FlowExit {
  const { t } = useTranslation('register');
  const navigation = useNavigation();
  const { device } = useDependencies();
  const { askChoice, showSaveFailure, showToast } = useDialogs();
  const isClosing = useRef(false);
  // A ref, because the second press of a double tap can arrive before the next render.
  const isExiting = useRef(false);
  const isEdit = session.store.getState().draft.previousStatus !== null;

  usePreventRemove(true, ({ data }) => {
    if (isClosing.current || data.action.type !== 'GO_BACK') navigation.dispatch(data.action);
    else onHardwareBack();
  });

  function closeScreen(): void {
    isClosing.current = true;
    navigation.goBack();
  }

  function openNextScreen(): void {
    const { draft } = session.store.getState();
    device.system.playSuccessHaptic();
    showToast(t('review.saved'));
    if (isEdit) closeScreen();
    else if (draft.type === 'single' && draft.registersAnother) onRegisterAnother(draft);
    else
      navigation.dispatch(StackActions.replace('RegistrationDetail', { registrationId: draft.id }));
  }

  async function chooseOutcome(): Promise<'keep' | 'discard' | null> {
    if (!(await session.hasChanges())) return 'discard';
    return askChoice({
      title: t(isEdit ? 'leave.editTitle' : 'leave.title'),
      message: t(isEdit ? 'leave.editMessage' : 'leave.message'),
      cancelLabel: t('leave.stay'),
      choices: [
        { value: 'keep', label: t('leave.keep') },
        {
          value: 'discard',
          label: t(isEdit ? 'leave.discardChanges' : 'leave.delete'),
          variant: 'danger',
        },
      ],
    });
  }

  /** Resolves to false when the user chooses to stay. */
  async function exitFlow(request: ExitRequest): Promise<boolean> {
    if (request !== 'leave') {
      await session.saveRegistration(request);
      openNextScreen();
      return true;
    }
    const outcome = await chooseOutcome();
    if (outcome === null) return false;
    await (outcome === 'keep' ? session.keepDraft() : session.discardDraft());
    closeScreen();
    return true;
  }

  const exit = useMutation({
    mutationFn: exitFlow,
    onError: showSaveFailure,
    onSettled(hasExited = false) {
      isExiting.current = hasExited;
    },
  });

  function requestExit(request: ExitRequest): void {
    if (isExiting.current) return;
    isExiting.current = true;
    exit.mutate(request);
  }

  return {
    isSaving: exit.variables !== 'leave' && (exit.isPending || exit.isSuccess),
    saveRegistration: requestExit,
    leaveFlow: () => requestExit('leave'),
  };
}
