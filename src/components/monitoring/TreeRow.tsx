import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { findLatestMeasurement } from '@common/treeState.ts';

import { ListRow, Text } from '@/components/base';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { SpeciesName } from '@/components/registration/SpeciesName';
import { findLatestPhoto } from '@/domain/monitoring/visit';
import type { PlantLocation, Registration } from '@/domain/registration';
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

export function TreeRow({ registration, tree, children, ...rowProps }: TreeRowProps): ReactElement {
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
    >
      {/* Separate texts wrap as wholes, so that a narrow row does not break the ID at a hyphen. */}
      <View style={styles.facts}>
        <Text variant="caption" tone="muted">
          {describeMeasurement(latest)}
        </Text>
        {tree.platformId && (
          <Text variant="caption" tone="muted">
            {tree.platformId}
          </Text>
        )}
      </View>
      {children}
    </ListRow>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  photo: { width: 40, height: 40, borderRadius: radii.sm },
}));
