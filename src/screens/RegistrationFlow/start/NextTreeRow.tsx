import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/base';
import { getSpeciesLabel } from '@/components/registration/SpeciesName';
import { getFollowingValues, type TreeDraft } from '@/domain/draft/treeDraft';
import { useLastOwnTree } from '@/hooks/useDrafts';

interface NextTreeRowProps {
  onPress: (values: Pick<TreeDraft, 'species' | 'tag'>) => void;
}

/** Offers the last tree's species and the following tag, which a default would apply unseen. */
export function NextTreeRow({ onPress }: NextTreeRowProps): ReactElement | null {
  const { t } = useTranslation('register');
  const lastTree = useLastOwnTree();
  const speciesLabel = lastTree && getSpeciesLabel(lastTree.species);
  if (!speciesLabel) return null;
  const values = getFollowingValues(lastTree);

  return (
    <ListGroup>
      <ListRow
        icon="repeat"
        title={t('start.nextTree')}
        subtitle={compact([speciesLabel, values.tag]).join(' · ')}
        onPress={() => onPress(values)}
      />
    </ListGroup>
  );
}
