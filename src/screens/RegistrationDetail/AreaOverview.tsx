import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Note, Section, Text } from '@/components/base';
import { GrowthCard } from '@/components/monitoring/GrowthCard';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { SpeciesName } from '@/components/registration/SpeciesName';
import { findLatestPhoto } from '@/domain/monitoring/visit';
import type { Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';

import { AreaStats } from './AreaStats';
import { SampleTreeList } from './SampleTreeList';

const MAX_PHOTO_COUNT = 6;

export function AreaOverview({ registration }: { registration: Registration }): ReactElement {
  const { t } = useTranslation('detail');
  const { formatCount } = useFormatters();
  const { plantLocations, plantedSpecies } = registration;
  const photos = plantLocations.flatMap((tree) => findLatestPhoto(tree) ?? []);

  return (
    <>
      <AreaStats registration={registration} />
      <GrowthCard trees={plantLocations} />
      {plantLocations.length > 0 && <SampleTreeList registration={registration} />}
      {plantedSpecies.length > 0 && (
        <Section title={t('plantedSpecies')}>
          <ListGroup>
            {plantedSpecies.map(({ species, treeCount }, index) => (
              <ListRow
                key={index}
                icon="leaf"
                title={<SpeciesName species={species} withScientificName />}
                trailing={<Text variant="bodyStrong">{formatCount(treeCount)}</Text>}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {photos.length > 0 && (
        <Section title={t('photos')}>
          <PhotoStrip photos={photos.slice(0, MAX_PHOTO_COUNT)} />
          <Note icon="image-multiple-outline" text={t('morePhotos')} />
        </Section>
      )}
    </>
  );
}
