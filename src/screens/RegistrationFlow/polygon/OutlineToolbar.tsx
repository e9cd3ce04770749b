import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapButtonGroup } from '@/components/map/MapButtonGroup';
import { canRedo, canUndo } from '@/domain/outline/undoHistory';
import { createStyles } from '@/styles';

import type { OutlineEditor } from './useOutlineEditor';

interface OutlineToolbarProps {
  editor: OutlineEditor;
  canShowAll: boolean;
  onShowAll: () => void;
  onStep: (direction: 'undo' | 'redo') => void;
}

/** It is in normal flow, so a tall panel scrolls before the map gets shorter than this column. */
export function OutlineToolbar({
  editor: { history },
  canShowAll,
  onShowAll,
  onStep,
}: OutlineToolbarProps): ReactElement {
  const { t } = useTranslation('polygon');
  const styles = useStyles();

  return (
    <View style={styles.toolbar}>
      <MapButtonGroup
        buttons={[
          {
            icon: 'fit-to-screen-outline',
            label: t('showAll'),
            disabled: !canShowAll,
            onPress: onShowAll,
          },
          {
            icon: 'redo',
            label: t('redo'),
            disabled: !canRedo(history),
            onPress: () => onStep('redo'),
          },
          {
            icon: 'undo',
            label: t('undo'),
            disabled: !canUndo(history),
            onPress: () => onStep('undo'),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  toolbar: {
    alignSelf: 'flex-end',
    marginTop: spacing.sm,
    marginRight: spacing.lg,
    // BottomPanel overlaps the map by its corner radius.
    marginBottom: radii.xl + spacing.md,
  },
}));
