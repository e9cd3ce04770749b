import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '@/components/base';
import { canRedo, canUndo } from '@/domain/outline/undoHistory';
import { createStyles } from '@/styles';

import type { OutlineEditor } from './useOutlineEditor';

interface OutlineToolbarProps {
  editor: OutlineEditor;
  onStep: (direction: 'undo' | 'redo') => void;
  /** Undefined while there is nothing to show. */
  onShowAll?: () => void;
}

export function OutlineToolbar({ editor, onStep, onShowAll }: OutlineToolbarProps): ReactElement {
  const { t } = useTranslation('polygon');
  const styles = useStyles();

  return (
    <Row gap="sm" style={styles.toolbar}>
      {onShowAll && (
        <IconButton
          variant="floating"
          icon="fit-to-screen-outline"
          label={t('showAll')}
          onPress={onShowAll}
        />
      )}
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
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  toolbar: {
    alignSelf: 'flex-end',
    marginTop: spacing.sm,
    marginRight: spacing.lg,
    // BottomPanel overlaps the map by its corner radius.
    marginBottom: radii.xl + spacing.md,
    pointerEvents: 'box-none',
  },
}));
