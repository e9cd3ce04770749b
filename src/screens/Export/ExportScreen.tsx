import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Note, QueryState, Screen, ScreenHeader } from '@/components/base';
import { ProgressCard } from '@/components/ProgressCard';
import type { ExportFormat } from '@/domain/exportFormats';
import { useSavedRegistrationCount } from '@/hooks/useSavedRegistrationCount';
import type { RootScreenProps } from '@/navigation/types';

import { FormatChoice } from './FormatChoice';
import { useExport } from './useExport';

export function ExportScreen({ navigation, route }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('export');
  const registrationId = route.params?.registrationId;
  const countQuery = useSavedRegistrationCount();
  const count = registrationId ? 1 : (countQuery.data ?? 0);
  const { mutation, fraction } = useExport(registrationId);
  const [format, setFormat] = useState<ExportFormat>('geojson');

  const header = (
    <ScreenHeader
      title={t(registrationId ? 'titleOne' : 'titleAll')}
      subtitle={count ? t('subtitle', { count }) : undefined}
      onBack={navigation.goBack}
    />
  );

  if (count === 0) {
    const onPress = () => navigation.replace('RegistrationFlow');
    return (
      <Screen header={header}>
        <QueryState query={countQuery}>
          {() => (
            <EmptyState
              icon="export-variant"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), icon: 'plus', onPress }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const footer = mutation.isPending ? (
    <ProgressCard label={t('writing')} fraction={fraction} />
  ) : (
    <>
      {mutation.isError && <Note tone="danger" icon="alert-circle-outline" text={t('failed')} />}
      <Button
        variant="secondary"
        icon="folder-download-outline"
        label={t('saveToDevice')}
        onPress={() => mutation.mutate({ format, destination: 'directory' })}
      />
      <Button
        icon="export-variant"
        label={t('share')}
        onPress={() => mutation.mutate({ format, destination: 'share' })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormatChoice value={format} disabled={mutation.isPending} onChange={setFormat} />
      <Note icon="lock-outline" text={t('privateNote')} />
      <Note icon="ruler" text={t('metricNote')} />
    </Screen>
  );
}
