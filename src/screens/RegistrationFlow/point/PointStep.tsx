import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Position } from '@common/types.ts';

import { BottomPanel, FloatingHeader } from '@/components/base';
import { GpsChip } from '@/components/location/GpsChip';
import { findZoomInTarget, isTooFarOut } from '@/components/map/camera';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapBoundary, MapMarker, MapPress, MapViewport } from '@/components/map/types';
import type { LocationFix } from '@/device/types';
import { isLocatedByGps } from '@/domain/draft/registrationDraft';
import { useDependencies } from '@/hooks/useDependencies';
import { useLocationFix } from '@/hooks/useLocationFix';
import { createStyles, useTheme } from '@/styles';

import type { StepProps } from '../flow';
import { useDraftProject } from '../useDraftProject';
import { OffSitePanel } from './OffSitePanel';
import { OnSitePanel } from './OnSitePanel';
import { usePointCamera } from './usePointCamera';

export function PointStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('register');
  const styles = useStyles();
  const { radii } = useTheme();
  const [headerBottom, setHeaderBottom] = useState(0);
  const { device } = useDependencies();
  const { singleTree } = flow.draft;
  const onSite = isLocatedByGps(flow.draft);
  const { project, site } = useDraftProject(flow.draft);
  const boundary = site?.boundary ?? project?.boundary;
  const fixState = useLocationFix({ enabled: onSite });
  const camera = usePointCamera(singleTree.point, fixState.fix, boundary);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const offSiteHint = isTooFarOut(viewport) ? 'point.zoomInHint' : 'point.offSiteHint';

  const boundaries = useMemo<MapBoundary[]>(
    () => (boundary ? [{ id: 'selected', kind: 'site', boundary }] : []),
    [boundary],
  );
  const markers = useMemo<MapMarker[]>(
    () => (singleTree.point ? [{ id: 'tree', point: singleTree.point, kind: 'new' }] : []),
    [singleTree.point],
  );
  // BottomPanel overlaps the map by its corner radius.
  const padding = useMemo(
    () => ({ top: headerBottom, right: 0, bottom: radii.xl, left: 0 }),
    [headerBottom, radii],
  );

  function placeTree(point: Position): void {
    device.system.playSuccessHaptic();
    flow.updateDraft({ onSite: false, singleTree: { ...singleTree, point, accuracyM: null } });
  }

  function placeTypedPoint(point: Position): void {
    placeTree(point);
    camera.focusPoint(point);
  }

  function handleMapPress({ point }: MapPress): void {
    const zoomInTarget = findZoomInTarget(viewport, point);
    if (zoomInTarget) camera.setTarget(zoomInTarget);
    else placeTree(point);
  }

  function finishWithFix({ point, accuracyM }: LocationFix): void {
    device.system.playSuccessHaptic();
    flow.goForward({ singleTree: { ...singleTree, point, accuracyM } });
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <MapCanvas
          accessibilityLabel={t('point.mapLabel')}
          cameraTarget={camera.cameraTarget}
          padding={padding}
          boundaries={boundaries}
          markers={markers}
          userPosition={fixState.fix}
          onPress={onSite ? undefined : handleMapPress}
          onViewportChange={setViewport}
        />
      </View>
      <FloatingHeader
        title={t('point.title')}
        subtitle={t(onSite ? 'point.onSiteHint' : offSiteHint)}
        trailing={fixState.fix && <GpsChip fixState={fixState} />}
        onBack={flow.goBack}
        onBottomChange={setHeaderBottom}
      />
      <BottomPanel>
        {onSite ? (
          <OnSitePanel
            fixState={fixState}
            onUseFix={finishWithFix}
            onKeepPosition={singleTree.point ? () => flow.goForward() : undefined}
          />
        ) : (
          <OffSitePanel flow={flow} onTypePoint={placeTypedPoint} />
        )}
      </BottomPanel>
    </View>
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
