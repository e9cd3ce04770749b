import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '@/components/base';
import { getSpeciesLabel } from '@/components/registration/SpeciesName';
import type { UserSpecies } from '@/domain/species/species';
import { useTheme } from '@/styles';

import { HighlightedName } from './HighlightedName';
import { SpeciesThumbnail } from './SpeciesThumbnail';

interface UserSpeciesRowProps {
  entry: UserSpecies;
  query: string;
  onPress: () => void;
}

export function UserSpeciesRow({ entry, query, onPress }: UserSpeciesRowProps): ReactElement {
  const { t } = useTranslation('species');
  const { colors } = useTheme();
  const { alias, scientificName, family, commonNames, photo } = entry;
  const label = getSpeciesLabel(entry) ?? '';
  const secondName = alias ? scientificName : upperFirst(commonNames[0]);

  return (
    <ListRow
      leading={<SpeciesThumbnail photo={photo} size={40} />}
      title={<HighlightedName italic={label === scientificName} name={label} query={query} />}
      subtitle={
        scientificName === null ? (
          t('row.unlisted')
        ) : (
          <>
            <HighlightedName italic={alias !== null} name={secondName ?? ''} query={query} />
            {secondName && family ? ' · ' : null}
            {family}
          </>
        )
      }
      trailing={<Icon name="star" color={colors.star} />}
      onPress={onPress}
    />
  );
}
