import type { ReactElement, ReactNode } from 'react';

import { findLatestMeasurement } from '@common/treeState.ts';

import { ListRow } from '@/components/base';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { SpeciesName } from '@/components/registration/SpeciesName';
import type { PlantLocation, Registration } from '@/domain/registration';
import { findLatestPhoto } from '@/domain/visit';
import { createStyles } from '@/styles';

import { useTreeText } from './useTreeText';

interface TreeRowProps {
  registration: Registration;
  tree: PlantLocation;
  onPress: () => void;
  /** An extra line. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function TreeRow({ registration, tree, ...rowProps }: TreeRowProps): ReactElement {
  const styles = useStyles();
  const { getTreeLabel, describeMeasurement } = useTreeText();
  const latest = findLatestMeasurement(tree);
  const photo = findLatestPhoto(tree);
  const isDead = latest?.alive === false;

  return (
    <ListRow
      {...rowProps}
      icon={isDead ? 'leaf-off' : 'sprout'}
      iconTone={isDead ? 'danger' : undefined}
      leading={photo && !isDead ? <PhotoImage photo={photo} style={styles.photo} /> : undefined}
      title={
        <>
          {getTreeLabel(tree, registration)}
          {' · '}
          <SpeciesName species={tree.species} />
        </>
      }
      subtitle={[describeMeasurement(latest), tree.platformId].filter(Boolean).join(' · ')}
    />
  );
}

const useStyles = createStyles(({ radii }) => ({
  photo: { width: 40, height: 40, borderRadius: radii.sm },
}));
