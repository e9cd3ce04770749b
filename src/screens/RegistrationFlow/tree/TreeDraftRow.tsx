import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components/base';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { SpeciesName } from '@/components/registration/SpeciesName';
import { parseTreeValues, type TreeDraft } from '@/domain/draft/treeDraft';
import { useFormatters } from '@/hooks/useFormatters';
import { usePhotos } from '@/hooks/usePhotos';

const THUMBNAIL_STYLE = { width: 40, height: 40, borderRadius: 10 };

interface TreeDraftRowProps {
  tree: TreeDraft;
  isComplete: boolean;
  onPress: () => void;
}

export function TreeDraftRow({ tree, isComplete, onPress }: TreeDraftRowProps): ReactElement {
  const { t } = useTranslation('register');
  const { formatHeight, formatDiameter } = useFormatters();
  const photos = usePhotos(tree.measurementId);
  const values = isComplete ? parseTreeValues(tree) : null;

  return (
    <ListRow
      icon={values ? 'sprout' : 'alert-circle-outline'}
      iconTone={values ? undefined : 'danger'}
      leading={values && photos[0] && <PhotoImage photo={photos[0]} style={THUMBNAIL_STYLE} />}
      title={tree.species ? <SpeciesName species={tree.species} /> : t('tree.chooseSpecies')}
      subtitle={
        values ? (
          compact([
            formatHeight(values.heightM),
            formatDiameter(values.diameterCm),
            values.tag && t('review.tag', { tag: values.tag }),
            photos.length > 0 && t('review.photos', { count: photos.length }),
          ]).join(' · ')
        ) : (
          <Text tone="danger">{t('review.incomplete')}</Text>
        )
      }
      onPress={onPress}
    />
  );
}
