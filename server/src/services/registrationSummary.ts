import turfArea from '@turf/area';

import { calculateAreaM2 } from '../../../common/area.ts';
import { calculateBounds, getBoundsCenter } from '../../../common/geometry.ts';
import { countSurvivors } from '../../../common/survival.ts';
import type { RegistrationContent, RegistrationSummary } from '../db/registrationInsert.ts';

export function summarizeRegistration(
  content: RegistrationContent,
  byteCount: number,
): RegistrationSummary {
  const { polygon, plantLocations } = content;
  const speciesCounts = polygon
    ? content.plantedSpecies
    : plantLocations.map(({ speciesId, speciesName }) => ({
        speciesId,
        speciesName,
        treeCount: 1,
      }));
  const treeCount = speciesCounts.reduce((sum, species) => sum + species.treeCount, 0);
  const speciesIds = [...speciesCounts, ...plantLocations].flatMap((item) => item.speciesId ?? []);
  const measurements = plantLocations.flatMap((tree) => tree.measurements);
  return {
    center: getBoundsCenter(calculateBounds(polygon ?? plantLocations.map((tree) => tree.point))),
    areaM2: polygon && calculateAreaM2(turfArea, polygon),
    speciesCounts,
    byteCount,
    speciesIds: [...new Set(speciesIds)],
    photoKeys: [...new Set(measurements.flatMap((measurement) => measurement.photoKeys))],
    ...countSurvivors(treeCount, plantLocations),
  };
}
