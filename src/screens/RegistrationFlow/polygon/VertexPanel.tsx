import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVertex } from '@common/geometry.ts';
import type { Position } from '@common/types.ts';

import { IconButton, Row, Text } from '@/components/base';
import { CoordinateSheet } from '@/components/map/CoordinateSheet';
import { formatPosition } from '@/domain/input/coordinateParsing';

import { ButtonPair } from './ButtonPair';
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
    dispatch({ type: 'select', vertexIndex: neighborIndex });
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
        <ButtonPair
          left={{
            variant: 'secondary',
            label: t('common:actions.cancel'),
            onPress: () => onAimingChange(false),
          }}
          right={{
            label: t('vertex.place'),
            onPress: () => moveVertex(camera.viewport?.center ?? vertex),
          }}
        />
      </>
    );
  }

  return (
    <>
      <Row gap="xs">
        <View style={{ flex: 1 }}>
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
      <ButtonPair
        left={{
          variant: 'secondary',
          icon: 'crosshairs',
          label: t('vertex.move'),
          onPress: startAiming,
        }}
        right={{
          variant: 'secondary',
          icon: 'keyboard-outline',
          label: t('vertex.type'),
          accessibilityLabel: t('typeCoordinates'),
          onPress: () => setIsTyping(true),
        }}
      />
      <ButtonPair
        left={{
          variant: 'secondary',
          icon: 'trash-can-outline',
          label: t('common:actions.delete'),
          onPress: () => dispatch({ type: 'delete', vertexIndex }),
        }}
        right={{
          label: t('common:actions.done'),
          onPress: () => dispatch({ type: 'select', vertexIndex: null }),
        }}
      />
      <CoordinateSheet
        visible={isTyping}
        initialPoint={vertex}
        onSubmit={moveVertex}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}
