import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ListGroup, ListRow, Note, QueryState, SearchField } from '@/components/base';
import { useCatalogueProgress } from '@/hooks/useCatalogueProgress';
import { useCachedSpeciesSearch } from '@/hooks/useSpeciesSearch';
import { useUserSpecies } from '@/hooks/useUserSpecies';
import { createStyles } from '@/styles';
import { MAX_LABEL_LENGTH } from '@common/limits.ts';

import { CatalogueStatus } from './CatalogueStatus';
import { SpeciesResults, type SpeciesResultActions } from './SpeciesResults';
import { UnlistedSpeciesSheet } from './UnlistedSpeciesSheet';

interface SpeciesSearchProps extends SpeciesResultActions {
  /** Shown above the user's species while the query is empty. */
  idleContent: ReactNode;
  autoFocus?: boolean;
  /** Called after a typed name has been added to the user's species. */
  onAddUnlisted: (speciesName: string) => void;
}

/** The search box and its results, shared by the Species tab and the picker. */
export function SpeciesSearch({
  idleContent,
  autoFocus,
  onAddUnlisted,
  ...actions
}: SpeciesSearchProps): ReactElement {
  const { t } = useTranslation('species');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [isUnlistedOpen, setIsUnlistedOpen] = useState(false);
  const userSpeciesQuery = useUserSpecies();
  const cachedSearch = useCachedSpeciesSearch(query);
  const isCatalogueComplete = useCatalogueProgress().checkpoint?.remainingCount === 0;

  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_LABEL_LENGTH}
          autoFocus={autoFocus}
        />
      </View>
      <ScrollView contentContainerStyle={styles.results} keyboardShouldPersistTaps="handled">
        <CatalogueStatus />
        {query.trim() === '' && idleContent}
        <QueryState query={userSpeciesQuery}>
          {(userSpecies) => (
            <QueryState query={cachedSearch}>
              {(cachedMatches) => (
                <SpeciesResults
                  query={query}
                  userSpecies={userSpecies}
                  cachedMatches={cachedMatches}
                  {...actions}
                />
              )}
            </QueryState>
          )}
        </QueryState>
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            iconTone="neutral"
            title={t('unlisted.title')}
            subtitle={t('unlisted.rowSubtitle')}
            onPress={() => setIsUnlistedOpen(true)}
          />
        </ListGroup>
        {isCatalogueComplete && (
          <View style={styles.footnote}>
            <Note icon="check-circle-outline" text={t('catalogue.complete')} />
          </View>
        )}
      </ScrollView>
      {isUnlistedOpen && (
        <UnlistedSpeciesSheet
          initialName={query.trim()}
          onAdd={onAddUnlisted}
          onClose={() => setIsUnlistedOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchField: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  results: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footnote: { alignItems: 'center' },
}));
