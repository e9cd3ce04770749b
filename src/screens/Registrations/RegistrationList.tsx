import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';

import { useRegistrationActions } from '@/components/registration/useRegistrationActions';
import type { ListEntry } from '@/domain/listEntry';
import type { Registration } from '@/domain/registration';
import { useAccount } from '@/hooks/useAccount';
import { useRefreshRegistrations } from '@/hooks/useRegistrationList';
import { useUploadNote } from '@/hooks/useUploadNote';
import { createStyles } from '@/styles';

import { DayHeader } from './DayHeader';
import { buildListItems, type ListItem } from './listItems';
import { RegistrationRow } from './RegistrationRow';

interface RegistrationListProps {
  entries: ListEntry[];
  header: ReactElement;
  emptyState: ReactElement | null;
  onEndReached: () => void;
}

export function RegistrationList({
  entries,
  header,
  emptyState,
  onEndReached,
}: RegistrationListProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isSignedIn = useAccount() !== null;
  const refresh = useRefreshRegistrations();
  const { showActions, runAction } = useRegistrationActions();
  const getUploadNote = useUploadNote();
  const items = useMemo(() => buildListItems(entries), [entries]);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const openRegistration = (registration: Registration) =>
    registration.status === 'draft'
      ? runAction('continueDraft', registration)
      : navigation.navigate('RegistrationDetail', { registrationId: registration.id });

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'day' ? (
          <DayHeader day={item} />
        ) : (
          <RegistrationRow
            registration={item.registration}
            uploadNote={getUploadNote(item.registration)}
            onOpen={openRegistration}
            onShowActions={showActions}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshing={refresh.isPending}
      onRefresh={isSignedIn ? () => refresh.mutate() : undefined}
      // With this on, a new first row would land above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: { paddingBottom: sizes.floatingAction + spacing.xl },
}));
