import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, SelectField, Text } from '@/components/base';
import { useProjects } from '@/hooks/useProjects';
import { createStyles } from '@/styles';

import { SitePhotoDownload } from './SitePhotoDownload';

export function SitePhotosSection(): ReactElement | null {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const [chosenSiteId, setChosenSiteId] = useState<string | null>(null);
  const options = useProjects().flatMap((project) =>
    project.sites.map((site) => ({ value: site.id, label: site.name, description: project.name })),
  );
  const siteId = chosenSiteId ?? options[0]?.value;
  if (!siteId) return null;

  return (
    <Section title={t('sitePhotos.section')}>
      <Card style={styles.card}>
        <Text variant="caption" tone="muted">
          {t('sitePhotos.description')}
        </Text>
        <SelectField
          label={t('sitePhotos.site')}
          options={options}
          value={siteId}
          onChange={setChosenSiteId}
        />
        <SitePhotoDownload key={siteId} siteId={siteId} />
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.md } }));
