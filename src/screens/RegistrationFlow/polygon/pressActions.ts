import { MIN_VERTEX_COUNT } from '@common/limits.ts';

import type { MapPress } from '@/components/map/types';
import type { Outline } from '@/domain/outline/outline';
import type { EditorAction } from '@/domain/outline/outlineEditor';

/** What a press on the map does. On site, vertices come from the GPS and never from a press. */
export function getPressAction(
  { point, targets }: MapPress,
  { vertices, isClosed, selectedIndex }: Outline & { selectedIndex: number | null },
  onSite: boolean,
): EditorAction {
  const handle = targets.find(({ type }) => type === 'vertex' || type === 'midpoint');
  if (handle?.type === 'midpoint') {
    return { type: 'insert', edgeIndex: handle.edgeIndex, point: handle.point };
  }
  if (handle?.type === 'vertex') {
    const isClosing = !isClosed && handle.vertexIndex === 0 && vertices.length >= MIN_VERTEX_COUNT;
    return isClosing ? { type: 'close' } : { type: 'select', vertexIndex: handle.vertexIndex };
  }
  const canAppend = !onSite && !isClosed && selectedIndex === null;
  return canAppend ? { type: 'append', point } : { type: 'select', vertexIndex: null };
}
