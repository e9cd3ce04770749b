import { useIsFocused, useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  IconButton,
  QueryState,
  SearchField,
  TabScreen,
  useBackButton,
} from '@/components/base';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EMPTY_FILTER } from '@/domain/registrationFilter';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRegistrationList } from '@/hooks/useRegistrationList';
import { createStyles } from '@/styles';

import { CorruptionBanner } from './CorruptionBanner';
import { FilterBar } from './FilterBar';
import { RegistrationList } from './RegistrationList';
import { useListFilter } from './useListFilter';

const MAX_SEARCH_LENGTH = 200;
/** A broad search holds the database queue, so it waits for a pause in the typing. */
const SEARCH_DELAY_MS = 200;

export function RegistrationsScreen(): ReactElement {
  const { t } = useTranslation(['list', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { filter, changeFilter, isFiltered } = useListFilter();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const debouncedText = useDebouncedValue(filter.searchText, SEARCH_DELAY_MS);
  const searchText = filter.searchText && debouncedText;
  const query = useRegistrationList({ ...filter, searchText });
  const [listedText, setListedText] = useState(searchText);
  if (!query.isPlaceholderData && listedText !== searchText) setListedText(searchText);
  const hasNoRegistrations = !isFiltered && !query.isPlaceholderData && query.data?.length === 0;

  const startRegistration = () => navigation.navigate('RegistrationFlow');
  const toggleSearch = () => {
    changeFilter({ searchText: '' });
    setIsSearchOpen(!isSearchOpen);
  };
  useBackButton(useIsFocused() && isSearchOpen, toggleSearch);

  if (hasNoRegistrations) {
    return (
      <TabScreen title={t('common:tabs.Registrations')} scrollable={false}>
        <View style={styles.header}>
          <SyncBanner />
        </View>
        <EmptyState
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('registerTrees'), icon: 'plus', onPress: startRegistration }}
        />
      </TabScreen>
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {!isSearchOpen && <SyncBanner />}
      {!isSearchOpen && <CorruptionBanner />}
      <FilterBar filter={filter} onChange={changeFilter} />
    </View>
  );
  const isOnlyDueFilter = isEqual({ ...filter, visitDueBy: null }, EMPTY_FILTER);
  const noMatchState = isFiltered ? (
    <EmptyState
      icon={isOnlyDueFilter ? 'calendar-check-outline' : 'magnify'}
      title={t(isOnlyDueFilter ? 'noneDue.title' : 'noMatch.title')}
      message={t(isOnlyDueFilter ? 'noneDue.message' : 'noMatch.message')}
      action={{ label: t('showAll'), onPress: () => changeFilter(EMPTY_FILTER) }}
    />
  ) : null;

  return (
    <TabScreen
      title={t('common:tabs.Registrations')}
      scrollable={false}
      trailing={
        <IconButton
          icon={isSearchOpen ? 'close' : 'magnify'}
          label={t(isSearchOpen ? 'search.close' : 'search.open')}
          onPress={toggleSearch}
        />
      }
    >
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('search.label')}
            maxLength={MAX_SEARCH_LENGTH}
            value={filter.searchText}
            onChangeText={(searchText) => changeFilter({ searchText })}
          />
        </View>
      )}
      <QueryState query={query}>
        {(entries) => (
          <RegistrationList
            // New results start at the top. Remounting before they arrive makes FlashList throw,
            // because it then measures rows that have just been removed.
            key={listedText}
            entries={entries}
            header={listHeader}
            emptyState={noMatchState}
            onEndReached={() => {
              if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
            }}
          />
        )}
      </QueryState>
      {!isSearchOpen && (
        <IconButton
          variant="primary"
          icon="plus"
          label={t('registerTrees')}
          onPress={startRegistration}
          style={styles.addButton}
        />
      )}
    </TabScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  addButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
}));
