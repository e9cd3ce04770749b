import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REGISTRATION_TYPES } from '@common/types.ts';

import { Button, Row, Screen, Section, useDialogs } from '@/components/base';
import { changeMode, hasLocation, type RegistrationDraft } from '@/domain/draft/registrationDraft';
import { isLocationRefused } from '@/domain/locationFix';
import { findSiteAtPoint } from '@/domain/project';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useLocationFix } from '@/hooks/useLocationFix';
import { useProjects } from '@/hooks/useProjects';

import { ContinueButton } from '../ContinueButton';
import type { StepProps } from '../flow';
import { StepHeader } from '../StepHeader';
import { ModeChoice } from './ModeChoice';
import { NextTreeRow } from './NextTreeRow';
import { ProjectChoice } from './ProjectChoice';
import { TypeCard } from './TypeCard';

/** The type and the mode of a saved registration are fixed, so an edit shows only the project. */
export function StartStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const { askConfirmation } = useDialogs();
  const { draft } = flow;
  const isEdit = draft.previousStatus !== null;
  const projects = useProjects();
  const { access, requestAccess } = useLocationAccess();
  const isOffSiteForced = isLocationRefused(access) && !(draft.onSite && hasLocation(draft));
  const onSite = draft.onSite && !isOffSiteForced;
  const fixState = useLocationFix({ enabled: onSite && !isEdit });

  const currentSite = useMemo(
    () => fixState.fix && findSiteAtPoint(projects, fixState.fix.point),
    [fixState.fix, projects],
  );
  const selection =
    currentSite && !draft.isProjectChosen && !hasLocation(draft)
      ? { projectId: currentSite.projectId, siteId: currentSite.id }
      : { projectId: draft.projectId, siteId: draft.siteId };

  async function selectMode(selectedOnSite: boolean): Promise<void> {
    if (selectedOnSite === onSite) return;
    const isConfirmed =
      !hasLocation(draft) ||
      (await askConfirmation({
        title: t('start.changeMode.title'),
        message: t('start.changeMode.message'),
        confirmLabel: t('start.changeMode.confirm'),
        destructive: true,
      }));
    if (isConfirmed) flow.updateDraft(changeMode(draft, selectedOnSite));
  }

  async function finishStep(changes: Partial<RegistrationDraft> = {}): Promise<void> {
    if (isEdit) return flow.goForward();
    // After a refusal the step stays open, and then offers only off-site mode.
    if (onSite && access === 'undetermined' && isLocationRefused(await requestAccess())) return;
    flow.goForward({ ...selection, onSite, ...changes });
  }

  return (
    <Screen
      header={<StepHeader flow={flow} title={t(isEdit ? 'start.editTitle' : 'start.title')} />}
      footer={
        draft.hasReachedReview ? (
          <ContinueButton flow={flow} onPress={() => void finishStep()} />
        ) : (
          <>
            {draft.type === 'single' && !draft.singleTree.species && access && (
              <NextTreeRow
                onPress={(values) =>
                  void finishStep({ singleTree: { ...draft.singleTree, ...values } })
                }
              />
            )}
            <Button
              label={t(draft.type === 'single' ? 'start.markTree' : 'start.outlineArea')}
              disabled={access === undefined}
              onPress={() => void finishStep()}
            />
          </>
        )
      }
    >
      {!isEdit && (
        <>
          <Section prominent title={t('start.what')}>
            <Row gap="md" role="radiogroup" aria-label={t('start.what')}>
              {REGISTRATION_TYPES.map((type) => (
                <TypeCard
                  key={type}
                  type={type}
                  isSelected={type === draft.type}
                  onPress={() => flow.updateDraft({ type, hasReachedReview: false })}
                />
              ))}
            </Row>
          </Section>
          <Section prominent title={t('start.where')}>
            <ModeChoice
              onSite={onSite}
              isOffSiteForced={isOffSiteForced}
              fixState={fixState}
              onChange={(selectedOnSite) => void selectMode(selectedOnSite)}
            />
          </Section>
        </>
      )}
      <Section prominent title={t('start.project')}>
        <ProjectChoice
          selection={selection}
          currentSiteId={currentSite?.id ?? null}
          onSelect={(chosen) => flow.updateDraft({ ...chosen, isProjectChosen: true })}
        />
      </Section>
    </Screen>
  );
}
