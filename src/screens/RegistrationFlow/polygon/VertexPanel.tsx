import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVertex } from '@common/geometry.ts';
import type { Position } from '@common/types.ts';

import { Button, IconButton, Row, Text } from '@/components/base';
import { CoordinateSheet } from '@/components/map/CoordinateSheet';
import { formatPosition } from '@/domain/input/coordinateParsing';

import { panelStyles } from './panelStyles';
import type { OutlineCamera } from './useOutlineCamera';
import type { OutlineEditor } from './useOutlineEditor';

interface VertexPanelProps {
  editor: OutlineEditor;
  camera: OutlineCamera;
  vertexIndex: number;
  isAiming: boolean;
  onAimingChange: (isAiming: boolean) => void;
}

/** The actions for the selected vertex. While aiming, the map moves under a crosshair. */
export function VertexPanel({
  editor: { vertices, dispatch },
  camera,
  vertexIndex,
  isAiming,
  onAimingChange,
}: VertexPanelProps): ReactElement {
  const { t } = useTranslation(['polygon', 'common']);
  const [isTyping, setIsTyping] = useState(false);
  const vertex = getVertex(vertices, vertexIndex);

  function selectNeighbor(offset: number): void {
    const neighborIndex = (vertexIndex + offset + vertices.length) % vertices.length;
    const neighbor = getVertex(vertices, neighborIndex);
    dispatch({ type: 'select', vertexIndex: neighborIndex });
    if (!camera.isInView(neighbor)) camera.centerOn(neighbor);
  }

  function startAiming(): void {
    camera.centerOn(vertex);
    onAimingChange(true);
  }

  function moveVertex(point: Position): void {
    onAimingChange(false);
    dispatch({ type: 'move', vertexIndex, point });
  }

  if (isAiming) {
    return (
      <>
        <Text tone="muted">{t('vertex.aimHint', { number: vertexIndex + 1 })}</Text>
        <Row>
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            style={panelStyles.fill}
            onPress={() => onAimingChange(false)}
          />
          <Button
            label={t('vertex.place')}
            style={panelStyles.fill}
            onPress={() => moveVertex(camera.viewport?.center ?? vertex)}
          />
        </Row>
      </>
    );
  }

  return (
    <>
      <Row gap="xs">
        <View style={panelStyles.fill}>
          <Text role="heading" variant="heading">
            {t('vertex.title', { number: vertexIndex + 1, total: vertices.length })}
          </Text>
          <Text variant="caption" tone="muted">
            {formatPosition(vertex)}
          </Text>
        </View>
        <IconButton
          icon="chevron-left"
          label={t('vertex.previous')}
          onPress={() => selectNeighbor(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('vertex.next')}
          onPress={() => selectNeighbor(1)}
        />
      </Row>
      <Row>
        <Button
          variant="secondary"
          icon="crosshairs"
          label={t('vertex.move')}
          style={panelStyles.fill}
          onPress={startAiming}
        />
        <Button
          variant="secondary"
          icon="keyboard-outline"
          label={t('vertex.type')}
          accessibilityLabel={t('typeCoordinates')}
          style={panelStyles.fill}
          onPress={() => setIsTyping(true)}
        />
      </Row>
      <Row>
        <Button
          variant="secondary"
          icon="trash-can-outline"
          label={t('common:actions.delete')}
          style={panelStyles.fill}
          onPress={() => dispatch({ type: 'delete', vertexIndex })}
        />
        <Button
          label={t('common:actions.done')}
          style={panelStyles.fill}
          onPress={() => dispatch({ type: 'select', vertexIndex: null })}
        />
      </Row>
      <CoordinateSheet
        visible={isTyping}
        initialPoint={vertex}
        onSubmit={moveVertex}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}
