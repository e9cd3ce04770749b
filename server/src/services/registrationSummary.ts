import turfArea from '@turf/area';

import { calculateAreaM2 } from '../../../common/area.ts';
import { calculateBounds, getBoundsCenter } from '../../../common/geometry.ts';
import { countSurvivors } from '../../../common/survival.ts';
import type { RegistrationContent, RegistrationSummary } from '../db/registrationWrites.ts';

export function summarizeRegistration(content: RegistrationContent): RegistrationSummary {
  const { polygon, plantLocations } = content;
  const speciesCounts = polygon
    ? content.plantedSpecies
    : plantLocations.map(({ speciesId, speciesName }) => ({
        speciesId,
        speciesName,
        treeCount: 1,
      }));
  const treeCount = speciesCounts.reduce((sum, species) => sum + species.treeCount, 0);
  return {
    center: getBoundsCenter(calculateBounds(polygon ?? plantLocations.map((tree) => tree.point))),
    areaM2: polygon && calculateAreaM2(turfArea, polygon),
    speciesCounts,
    byteCount: JSON.stringify(content).length,
    ...countSurvivors(treeCount, plantLocations),
  };
}
