import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton, Row } from '@/components/base';
import { canRedo, canUndo } from '@/domain/outline/undoHistory';
import { createStyles } from '@/styles';

import type { OutlineEditor } from './useOutlineEditor';

/** On a narrower screen, a row of three buttons would cover the middle of the outline. */
const MIN_WIDTH_FOR_ONE_ROW = 360;

interface OutlineToolbarProps {
  editor: OutlineEditor;
  onStep: (direction: 'undo' | 'redo') => void;
  /** Undefined while there is nothing to show. */
  onShowAll?: () => void;
}

export function OutlineToolbar({ editor, onStep, onShowAll }: OutlineToolbarProps): ReactElement {
  const { t } = useTranslation('polygon');
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ONE_ROW;

  return (
    <View style={[styles.toolbar, !isNarrow && styles.oneRow]}>
      {onShowAll && (
        <IconButton
          variant="floating"
          icon="fit-to-screen-outline"
          label={t('showAll')}
          onPress={onShowAll}
        />
      )}
      <Row gap="sm">
        <IconButton
          variant="floating"
          icon="undo"
          label={t('undo')}
          disabled={!canUndo(editor.history)}
          onPress={() => onStep('undo')}
        />
        <IconButton
          variant="floating"
          icon="redo"
          label={t('redo')}
          disabled={!canRedo(editor.history)}
          onPress={() => onStep('redo')}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  toolbar: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginRight: spacing.lg,
    // BottomPanel overlaps the map by its corner radius.
    marginBottom: radii.xl + spacing.md,
    pointerEvents: 'box-none',
  },
  oneRow: { flexDirection: 'row' },
}));
