import { useEffect, useRef, type ReactElement } from 'react';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { moveRow, type BuilderRow } from '@/domain/form/builderRows';
import type { FormField } from '@/domain/form/formField';
import { createStyles } from '@/styles';

import { FieldCard } from './FieldCard';
import { PageHeading } from './PageHeading';
import { useDragReset } from './useDragReset';

/** Without a distance, the drag gesture claims every touch and the list cannot scroll. */
const DRAG_ACTIVATION_DISTANCE = 8;

interface ListItem {
  key: string;
  row: BuilderRow;
}

interface FieldListProps {
  rows: BuilderRow[];
  /** Counts both tabs. When it grows, the list scrolls to the new fields at its end. */
  totalFieldCount: number;
  header: ReactElement;
  footer: ReactElement;
  onArrange: (rows: BuilderRow[]) => void;
  onOpenField: (field: FormField) => void;
}

export function FieldList({
  rows,
  totalFieldCount,
  header,
  footer,
  onArrange,
  onOpenField,
}: FieldListProps): ReactElement {
  const styles = useStyles();
  const { resetCount, resetDrag, onDragBegin, onRelease, onHandleTap } = useDragReset();
  const items = rows.map((row) => ({
    key: `${resetCount}-${row.kind === 'page' ? row.page : row.field.id}`,
    row,
  }));

  const listRef = useRef<FlatList<ListItem>>(null);
  const previousFieldCount = useRef(totalFieldCount);
  useEffect(() => {
    if (totalFieldCount > previousFieldCount.current)
      listRef.current?.scrollToEnd({ animated: false });
    previousFieldCount.current = totalFieldCount;
  }, [totalFieldCount]);

  function renderRow({ item: { row }, drag, isActive }: RenderItemParams<ListItem>): ReactElement {
    if (row.kind === 'page') {
      const removePage = () => onArrange(rows.filter((other) => other !== row));
      return <PageHeading page={row.page} onRemove={row.isEmpty ? removePage : undefined} />;
    }
    const index = rows.indexOf(row);
    return (
      <FieldCard
        field={row.field}
        isDragging={isActive}
        onDragStart={drag}
        onHandleTap={onHandleTap}
        onMove={(offset) => onArrange(moveRow(rows, index, index + offset))}
        onPress={() => onOpenField(row.field)}
      />
    );
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={renderRow}
      onDragBegin={onDragBegin}
      onRelease={onRelease}
      onDragEnd={({ data, from, to }) =>
        from === to ? resetDrag() : onArrange(data.map(({ row }) => row))
      }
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
