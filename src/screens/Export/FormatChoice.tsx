import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, Section, type IconName } from '@/components/base';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/exportFormats';

const ICONS: Record<ExportFormat, IconName> = {
  geojson: 'map-outline',
  registrations: 'table',
  measurements: 'ruler',
};

interface FormatChoiceProps {
  value: ExportFormat;
  disabled: boolean;
  onChange: (format: ExportFormat) => void;
}

export function FormatChoice({ value, disabled, onChange }: FormatChoiceProps): ReactElement {
  const { t } = useTranslation('export');
  return (
    <Section title={t('format')}>
      <ListGroup>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            role="radio"
            aria-checked={format === value}
            disabled={disabled}
            icon={ICONS[format]}
            title={t(`formats.${format}.title`)}
            subtitle={t(`formats.${format}.description`)}
            trailing={
              <Icon
                name={format === value ? 'radiobox-marked' : 'radiobox-blank'}
                tone={format === value ? 'primary' : 'muted'}
              />
            }
            onPress={() => onChange(format)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
