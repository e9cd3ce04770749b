import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { REGISTRATION_TYPES } from '@common/types.ts';

import { Chip } from '@/components/base';
import { STATUS_ICONS, TYPE_ICONS } from '@/components/registration/icons';
import { REGISTRATION_STATUSES } from '@/domain/registration';
import type { RegistrationFilter } from '@/domain/registrationFilter';
import { useProjects } from '@/hooks/useProjects';
import { useToday } from '@/hooks/useToday';
import { createStyles, STATUS_TONES } from '@/styles';

import { FilterChip } from './FilterChip';

interface FilterBarProps {
  filter: RegistrationFilter;
  onChange: (changes: Partial<RegistrationFilter>) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['list', 'common']);
  const styles = useStyles();
  const today = useToday();
  const projects = useProjects();
  const isDueOnly = filter.visitDueBy !== null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label={t('filters.status')}
        options={REGISTRATION_STATUSES.map((status) => ({
          value: status,
          label: t(`common:status.${status}`),
          icon: STATUS_ICONS[status],
          iconTone: STATUS_TONES[status],
        }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterChip
        label={t('filters.type')}
        options={REGISTRATION_TYPES.map((type) => ({
          value: type,
          label: t(`common:type.${type}`),
          icon: TYPE_ICONS[type],
        }))}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      />
      {projects.length > 0 && (
        <FilterChip
          label={t('filters.project')}
          options={projects.map(({ id, name }) => ({ value: id, label: name, icon: 'forest' }))}
          value={filter.projectId}
          onChange={(projectId) => onChange({ projectId })}
        />
      )}
      <Chip
        label={t('filters.due')}
        selected={isDueOnly}
        trailingIcon={isDueOnly ? 'close' : undefined}
        onPress={() => onChange({ visitDueBy: isDueOnly ? null : today })}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
