import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateBounds } from '@common/geometry.ts';

import { WORLD_TARGET } from '@/components/map/camera';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapMarker, MapShape } from '@/components/map/types';
import type { LocationFix } from '@/device/types';
import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import type { SampleTarget } from '@/domain/draft/sampleTrees';

import { MapFrame } from '../MapFrame';

interface SampleMapProps {
  draft: RegistrationDraft;
  targets: SampleTarget[];
  fix: LocationFix | null;
}

export function SampleMap({ draft, targets, fix }: SampleMapProps): ReactElement {
  const { t } = useTranslation('register');
  const { id, polygon, sampleTrees } = draft;
  const cameraTarget = useMemo(
    () => (polygon.length > 0 ? { bounds: calculateBounds(polygon) } : WORLD_TARGET),
    [polygon],
  );
  const shapes = useMemo<MapShape[]>(() => [{ id, ring: polygon, status: 'new' }], [id, polygon]);
  const markers = useMemo<MapMarker[]>(
    () => [
      ...targets.map(({ index, point }) => ({
        id: `target-${index}`,
        point,
        kind: 'suggested' as const,
      })),
      ...sampleTrees.flatMap((tree) =>
        tree.point ? { id: tree.id, point: tree.point, kind: 'alive' as const } : [],
      ),
    ],
    [targets, sampleTrees],
  );

  return (
    <MapFrame height={240}>
      <MapCanvas
        accessibilityLabel={t('samples.mapLabel')}
        isInteractive={false}
        cameraTarget={cameraTarget}
        shapes={shapes}
        markers={markers}
        userPosition={fix}
      />
    </MapFrame>
  );
}
