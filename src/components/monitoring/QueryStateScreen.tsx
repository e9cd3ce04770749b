import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/base';

interface QueryStateScreenProps {
  title: string;
  query: ComponentProps<typeof QueryState>['query'];
}

/** The screen of a record that is loading, has failed to load, or does not exist. */
export function QueryStateScreen({ title, query }: QueryStateScreenProps): ReactElement {
  const { t } = useTranslation(['monitoring', 'common']);
  const navigation = useNavigation();

  return (
    <Screen scrollable={false} header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="map-marker-question-outline"
            iconTone="muted"
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('missing.action'), onPress: navigation.goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
