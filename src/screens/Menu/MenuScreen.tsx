import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, TabScreen } from '@/components/base';
import { AccountCard } from '@/components/sync/AccountCard';
import { ProjectSyncRow } from '@/components/sync/ProjectSyncRow';
import { UploadsRow } from '@/components/sync/UploadsRow';
import { useCorruptRegistrationCount } from '@/hooks/useRegistrationList';

import { FormBuilderRow } from './FormBuilderRow';
import { SettingsSection } from './SettingsSection';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation(['menu', 'common', 'list']);
  const navigation = useNavigation();
  const corruptCount = useCorruptRegistrationCount();

  return (
    <TabScreen title={t('common:tabs.Menu')}>
      <AccountCard />
      <Section title={t('sections.data')}>
        <ListGroup>
          <ListRow
            icon="chart-line"
            title={t('report.title')}
            subtitle={t('report.subtitle')}
            onPress={() => navigation.navigate('ProgressReport')}
          />
          <FormBuilderRow />
          <ListRow
            icon={corruptCount > 0 ? 'wrench-outline' : 'shield-check-outline'}
            iconTone={corruptCount > 0 ? 'attention' : 'success'}
            title={t('integrity.title')}
            subtitle={
              corruptCount > 0
                ? t('list:needsFixing', { count: corruptCount })
                : t('integrity.subtitle')
            }
            onPress={() => navigation.navigate('IntegrityCheck')}
          />
          <ListRow
            icon="export-variant"
            title={t('export.title')}
            subtitle={t('export.subtitle')}
            onPress={() => navigation.navigate('Export')}
          />
        </ListGroup>
      </Section>
      <Section title={t('sections.platform')}>
        <ListGroup>
          <UploadsRow />
          <ProjectSyncRow />
        </ListGroup>
      </Section>
      <SettingsSection />
      <Section title={t('sections.help')}>
        <ListGroup>
          <ListRow
            icon="book-open-outline"
            title={t('guide.title')}
            subtitle={t('guide.subtitle')}
            onPress={() => navigation.navigate('Guide')}
          />
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </Section>
    </TabScreen>
  );
}
