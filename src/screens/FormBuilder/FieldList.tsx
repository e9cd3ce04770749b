import type { ReactElement } from 'react';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { moveRow, type BuilderRow } from '@/domain/form/builderRows';
import type { FormField } from '@/domain/form/formField';
import { createStyles } from '@/styles';

import { FieldCard } from './FieldCard';
import { PageHeading } from './PageHeading';

/** Without a distance, the drag gesture claims every touch and the list cannot scroll. */
const DRAG_ACTIVATION_DISTANCE = 8;

interface FieldListProps {
  rows: BuilderRow[];
  header: ReactElement;
  footer: ReactElement;
  onArrange: (rows: BuilderRow[]) => void;
  onOpenField: (field: FormField) => void;
}

export function FieldList({
  rows,
  header,
  footer,
  onArrange,
  onOpenField,
}: FieldListProps): ReactElement {
  const styles = useStyles();

  function renderRow({ item, drag, isActive }: RenderItemParams<BuilderRow>): ReactElement {
    if (item.kind === 'page') {
      const removePage = () => onArrange(rows.filter((row) => row !== item));
      return <PageHeading page={item.page} onRemove={item.isEmpty ? removePage : undefined} />;
    }
    const index = rows.indexOf(item);
    return (
      <FieldCard
        field={item.field}
        isDragging={isActive}
        onDragStart={drag}
        onMove={(offset) => onArrange(moveRow(rows, index, index + offset))}
        onPress={() => onOpenField(item.field)}
      />
    );
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={(row) => (row.kind === 'page' ? `page-${row.page}` : row.field.id)}
      renderItem={renderRow}
      onDragEnd={({ data }) => onArrange(data)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.sm },
}));
