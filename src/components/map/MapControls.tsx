import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/base';
import { getMetersPerPoint, MAX_ZOOM, MIN_ZOOM } from '@/domain/map/mercator';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import { createStyles } from '@/styles';

import { getPaddedCenter, getPaddedSize, zoomCamera } from './camera';
import { MapButtonGroup } from './MapButtonGroup';
import { chooseScaleLength } from './scale';
import type { MapCamera } from './types';
import type { MapCameraState } from './useMapCamera';

const MAX_SCALE_WIDTH = 96;
/** The free height, in points, below which the zoom buttons would run into the header. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 150;

interface MapControlsProps {
  cameraState: MapCameraState;
  hasZoomButtons: boolean;
  /** Space to leave free at the bottom left, for an attribution. */
  bottomInset?: number;
}

function ScaleBar({ camera }: { camera: MapCamera }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const { formatCount } = useFormatters();
  const metersPerPoint = getMetersPerPoint(camera.center[1], camera.zoom);
  const scale = chooseScaleLength(MAX_SCALE_WIDTH * metersPerPoint, useSettings().units);

  return (
    <View style={styles.scale}>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.scaleText}>
        {t('scale', { value: formatCount(scale.value), unit: t(`common:units.${scale.unit}`) })}
      </Text>
      <View style={[styles.scaleBar, { width: scale.lengthM / metersPerPoint }]} />
    </View>
  );
}

/** The scale bar, and zoom buttons for a user who has one free hand. */
export const MapControls = memo(function MapControls({
  cameraState: { projection, padding, moveCamera },
  hasZoomButtons,
  bottomInset = 0,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { camera, size } = projection;
  const hasRoom =
    padding.top === 0 ||
    getPaddedSize(size, padding).height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS + bottomInset;

  function changeZoom(zoomChange: number): void {
    moveCamera(zoomCamera(projection, getPaddedCenter(size, padding), zoomChange));
  }

  return (
    <View style={[styles.controls, { left: padding.left, bottom: padding.bottom + bottomInset }]}>
      {hasZoomButtons && hasRoom && (
        <MapButtonGroup
          buttons={[
            {
              icon: 'plus',
              label: t('zoomIn'),
              disabled: camera.zoom >= MAX_ZOOM,
              onPress: () => changeZoom(1),
            },
            {
              icon: 'minus',
              label: t('zoomOut'),
              disabled: camera.zoom <= MIN_ZOOM,
              onPress: () => changeZoom(-1),
            },
          ]}
        />
      )}
      <ScaleBar camera={camera} />
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  controls: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginLeft: spacing.lg,
    marginBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  scale: { pointerEvents: 'none' },
  scaleText: { marginLeft: spacing.xs, marginBottom: -spacing.xs },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.muted },
}));
