import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Section } from '@/components/base';
import { TreeListSheet } from '@/components/monitoring/TreeListSheet';
import { TreeRow } from '@/components/monitoring/TreeRow';
import type { PlantLocation, Registration } from '@/domain/registration';

const MAX_INLINE_TREE_COUNT = 10;

export function SampleTreeList({ registration }: { registration: Registration }): ReactElement {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: registrationId, plantLocations: trees } = registration;

  function renderTree(tree: PlantLocation): ReactElement {
    const openTree = () => {
      setIsSheetOpen(false);
      navigation.navigate('TreeDetail', { registrationId, plantLocationId: tree.id });
    };
    return <TreeRow registration={registration} tree={tree} onPress={openTree} />;
  }

  return (
    <Section title={t('sampleTrees')}>
      <ListGroup>
        {trees.slice(0, MAX_INLINE_TREE_COUNT).map((tree) => (
          <Fragment key={tree.id}>{renderTree(tree)}</Fragment>
        ))}
      </ListGroup>
      {trees.length > MAX_INLINE_TREE_COUNT && (
        <Button
          variant="secondary"
          label={t('showAllTrees', { count: trees.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <TreeListSheet
          title={t('sampleTrees')}
          trees={trees}
          renderTree={renderTree}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
