import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { normalizeSpeciesName } from '@common/speciesNames.ts';

import { EmptyState, SearchField, Sheet } from '@/components/base';
import type { PlantLocation } from '@/domain/registration';
import { createStyles } from '@/styles';

interface TreeListSheetProps {
  title: string;
  trees: PlantLocation[];
  renderTree: (tree: PlantLocation) => ReactElement;
  /** Shown after the last row. */
  listEnd?: ReactElement;
  onClose: () => void;
}

function filterTrees(trees: PlantLocation[], searchText: string): PlantLocation[] {
  const query = normalizeSpeciesName(searchText);
  if (query === '') return trees;
  return trees.filter(({ tag, platformId, species }) =>
    [tag, platformId, species.alias, species.scientificName, species.speciesName].some(
      (name) => name && normalizeSpeciesName(name).includes(query),
    ),
  );
}

/** A searchable, virtualized list: a registration can have 1,000 trees. */
export function TreeListSheet({
  title,
  trees,
  renderTree,
  listEnd,
  onClose,
}: TreeListSheetProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');

  return (
    <Sheet visible scrollable={false} title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t('picker.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        data={filterTrees(trees, searchText)}
        keyExtractor={(tree) => tree.id}
        renderItem={({ item }) => renderTree(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListFooterComponent={listEnd}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            iconTone="muted"
            title={t('picker.noMatch')}
            message={t('picker.noMatchMessage')}
          />
        }
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xs },
}));
