import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { MAX_LABEL_LENGTH } from '@common/limits.ts';

import {
  ListGroup,
  ListRow,
  Note,
  QueryState,
  SearchField,
  useIsTextLarge,
} from '@/components/base';
import { useCatalogueProgress } from '@/hooks/useCatalogueProgress';
import { useCachedSpeciesSearch } from '@/hooks/useSpeciesSearch';
import { useUserSpecies } from '@/hooks/useUserSpecies';
import { createStyles } from '@/styles';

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
  const isTextLarge = useIsTextLarge();
  const [query, setQuery] = useState('');
  const [isUnlistedOpen, setIsUnlistedOpen] = useState(false);
  const userSpeciesQuery = useUserSpecies();
  const cachedSearch = useCachedSpeciesSearch(query);
  const isCatalogueComplete = useCatalogueProgress().checkpoint?.remainingCount === 0;
  const scrollRef = useRef<ScrollView>(null);
  const isIdle = query.trim() === '';

  function changeQuery(text: string): void {
    setQuery(text);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label={t('search.label')}
          placeholder={t(isTextLarge ? 'search.label' : 'search.placeholder')}
          value={query}
          onChangeText={changeQuery}
          maxLength={MAX_LABEL_LENGTH}
          autoFocus={autoFocus}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.results}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      >
        {isIdle && <CatalogueStatus />}
        {isIdle && idleContent}
        <QueryState query={userSpeciesQuery}>
          {(userSpecies) => (
            <QueryState query={cachedSearch}>
              {(search) => (
                <SpeciesResults
                  query={search.query}
                  userSpecies={userSpecies}
                  cachedMatches={search.matches}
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
        {/* Above the results, the status would fill the space that the keyboard leaves. */}
        {!isIdle && <CatalogueStatus />}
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
