import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Icon, ListRow, Text } from '@/components/base';
import type { SpeciesMatch } from '@/domain/species/species';

import { HighlightedName } from './HighlightedName';

interface SpeciesMatchRowProps {
  match: SpeciesMatch;
  query: string;
  /** What pressing the row does. */
  action: 'add' | 'select';
  onPress: () => void;
}

export function SpeciesMatchRow({
  match,
  query,
  action,
  onPress,
}: SpeciesMatchRowProps): ReactElement {
  const { t } = useTranslation('species');
  const { species, commonName, synonym, isSimilar } = match;
  const details = [species.family, isSimilar && t('row.similar')].filter(Boolean).join(' · ');

  return (
    <ListRow
      icon="leaf-circle-outline"
      title={<HighlightedName italic name={species.scientificName} query={synonym ? '' : query} />}
      subtitle={
        commonName ? (
          <>
            <HighlightedName name={upperFirst(commonName)} query={query} />
            {details && ` · ${details}`}
          </>
        ) : (
          details
        )
      }
      trailing={action === 'add' ? <Icon name="plus" tone="success" /> : null}
      accessibilityLabel={
        action === 'add' ? t('row.add', { name: species.scientificName }) : undefined
      }
      onPress={onPress}
    >
      {synonym && (
        <Text variant="caption" tone="muted">
          <Trans
            t={t}
            i18nKey="row.synonym"
            components={{
              name: <HighlightedName italic name={synonym.scientificName} query={query} />,
            }}
          />
        </Text>
      )}
    </ListRow>
  );
}
