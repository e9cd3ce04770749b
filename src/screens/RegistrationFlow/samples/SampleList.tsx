import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Section } from '@/components/base';
import { isSampleTreeComplete } from '@/domain/draft/draftSteps';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';

import type { Flow } from '../flow';
import { TreeDraftRow } from '../tree/TreeDraftRow';

const INITIAL_ROW_COUNT = 20;

interface SampleListProps {
  draft: RegistrationDraft;
  updateDraft: Flow['updateDraft'];
}

/** Newest first. Memoized, because its parent renders on every GPS fix. */
export const SampleList = memo(function SampleList({
  draft,
  updateDraft,
}: SampleListProps): ReactElement {
  const { t } = useTranslation('register');
  const [showsAll, setShowsAll] = useState(false);
  const rows = [...draft.sampleTrees]
    .reverse()
    .map((tree) => ({ tree, isComplete: isSampleTreeComplete(draft, tree) }));
  const shownRows = rows.filter(
    (row, index) => showsAll || index < INITIAL_ROW_COUNT || !row.isComplete,
  );

  return (
    <Section title={t('samples.measured')}>
      <ListGroup>
        {shownRows.map(({ tree, isComplete }) => (
          <TreeDraftRow
            key={tree.id}
            tree={tree}
            isComplete={isComplete}
            onPress={() => updateDraft({ openSampleTree: tree })}
          />
        ))}
      </ListGroup>
      {shownRows.length < rows.length && (
        <Button
          variant="text"
          label={t('samples.showAll', { total: rows.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
});
