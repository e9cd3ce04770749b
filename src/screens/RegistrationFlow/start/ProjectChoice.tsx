import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Note, OptionSheet, type SelectOption } from '@/components/base';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import { useAccount } from '@/hooks/useAccount';
import { useProjects } from '@/hooks/useProjects';

import { useDraftProject } from '../useDraftProject';

export type ProjectSelection = Pick<RegistrationDraft, 'projectId' | 'siteId'>;

interface ProjectChoiceProps {
  selection: ProjectSelection;
  /** The site that the user stands in. */
  currentSiteId: string | null;
  onSelect: (selection: ProjectSelection) => void;
}

const NO_PROJECT = '';

export function ProjectChoice({
  selection,
  currentSiteId,
  onSelect,
}: ProjectChoiceProps): ReactElement {
  const { t } = useTranslation('register');
  const projects = useProjects();
  const account = useAccount();
  const { project, site, isUnknown } = useDraftProject(selection);
  const [isOpen, setIsOpen] = useState(false);

  if (projects.length === 0 && selection.projectId === null) {
    const text = t(account ? 'start.noProjectsNote' : 'start.signedOutNote');
    return <Note icon="information-outline" tone="muted" text={text} />;
  }

  const options: (SelectOption<string> & ProjectSelection)[] = [
    {
      value: NO_PROJECT,
      label: t('start.noProject'),
      icon: 'cancel',
      projectId: null,
      siteId: null,
    },
    ...projects.flatMap(({ id: projectId, name, sites }) => [
      {
        value: projectId,
        label: name,
        description: t('start.wholeProject'),
        icon: 'forest' as const,
        projectId,
        siteId: null,
      },
      ...sites.map((option) => ({
        value: option.id,
        label: option.name,
        description: name,
        icon: 'map-marker-radius-outline' as const,
        projectId,
        siteId: option.id,
      })),
    ]),
  ];

  function selectOption(value: string): void {
    const option = options.find((candidate) => candidate.value === value);
    onSelect({ projectId: option?.projectId ?? null, siteId: option?.siteId ?? null });
  }

  function getSubtitle(): string {
    if (isUnknown) return t('start.unknownProjectHint');
    if (!site) return t(project ? 'start.wholeProject' : 'start.noProjectHint');
    return site.id === currentSiteId ? t('start.insideSite', { site: site.name }) : site.name;
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="forest"
          title={project?.name ?? t(isUnknown ? 'start.unknownProject' : 'start.noProject')}
          subtitle={getSubtitle()}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <OptionSheet
        visible={isOpen}
        title={t('start.project')}
        options={options}
        value={selection.siteId ?? selection.projectId ?? NO_PROJECT}
        onSelect={selectOption}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
