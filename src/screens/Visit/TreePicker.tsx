import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Position } from '@common/types.ts';

import { Badge, Button, Text } from '@/components/base';
import { useCourseText } from '@/components/location/useCourseText';
import { TreeListSheet } from '@/components/monitoring/TreeListSheet';
import { TreeRow } from '@/components/monitoring/TreeRow';
import { calculateCourse } from '@/domain/compass';
import { sortByDistance } from '@/domain/monitoring/visit';
import type { PlantLocation, Registration } from '@/domain/registration';

import type { VisitProgress } from './useVisitProgress';

interface TreePickerProps {
  registration: Registration;
  treesByOutcome: VisitProgress['treesByOutcome'];
  userPosition: Position | null;
  onSelect: (treeId: string) => void;
  onStartNewVisit: (() => void) | undefined;
  onClose: () => void;
}

/** The remaining trees nearest first, then the skipped and the finished ones. */
export function TreePicker({
  registration,
  treesByOutcome: { remaining, skipped, done },
  userPosition,
  onSelect,
  onStartNewVisit,
  onClose,
}: TreePickerProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const getCourseText = useCourseText();
  // Distances follow the user, but the order stays, so that a row does not move under a finger.
  const [sortOrigin] = useState(userPosition);
  const trees = useMemo(
    () => [remaining, skipped, done].flatMap((group) => sortByDistance(group, sortOrigin)),
    [remaining, skipped, done, sortOrigin],
  );

  function renderBadge(tree: PlantLocation): ReactElement | undefined {
    if (done.includes(tree)) return <Badge tone="success" icon="check" label={t('picker.done')} />;
    if (skipped.includes(tree)) {
      return <Badge tone="warning" icon="redo" label={t('picker.skipped')} />;
    }
    return undefined;
  }

  function renderTree(tree: PlantLocation): ReactElement {
    const badge = renderBadge(tree);
    const selectTree = () => {
      onClose();
      onSelect(tree.id);
    };
    return (
      <TreeRow
        registration={registration}
        tree={tree}
        trailing={badge && <View>{badge}</View>}
        onPress={selectTree}
      >
        {userPosition && tree.point && (
          <Text variant="captionStrong" tone="primary">
            {getCourseText(calculateCourse(userPosition, tree.point))}
          </Text>
        )}
      </TreeRow>
    );
  }

  function startNewVisit(): void {
    onClose();
    onStartNewVisit?.();
  }

  return (
    <TreeListSheet
      title={t('chooseTree')}
      trees={trees}
      renderTree={renderTree}
      listEnd={
        onStartNewVisit && (
          <Button variant="text" label={t('newVisit.action')} onPress={startNewVisit} />
        )
      }
      onClose={onClose}
    />
  );
}
