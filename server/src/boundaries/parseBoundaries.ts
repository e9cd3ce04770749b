import type { Boundary } from '../../../common/types.ts';
import { OperatorError } from '../errors.ts';
import { createBoundary } from './createBoundary.ts';
import { extractFeatures, extractPolygons } from './features.ts';
import { createProjection } from './projection.ts';
import { chooseSiteNames } from './siteNames.ts';

export interface NamedBoundary {
  name: string;
  boundary: Boundary;
}

export interface ParsedBoundaries {
  boundaries: NamedBoundary[];
  /** Features without a polygon, such as pins and tracks. */
  skippedNames: string[];
}

const MAX_REPORTED_PROBLEM_COUNT = 20;

/** Throws an OperatorError that lists the features that cannot be used, each with its cause. */
export function parseBoundaries(document: unknown, nameProperty?: string): ParsedBoundaries {
  const { features, crsName } = extractFeatures(document);
  const projectPosition = createProjection(crsName);
  const names = chooseSiteNames(
    features.map((feature) => feature.properties),
    nameProperty,
  );

  const result: ParsedBoundaries = { boundaries: [], skippedNames: [] };
  const problems: string[] = [];
  names.forEach((name, featureIndex) => {
    try {
      const polygons = extractPolygons(features[featureIndex]?.geometry).map((rings) =>
        rings.map((ring) => ring.map(projectPosition)),
      );
      if (polygons.length === 0) result.skippedNames.push(name);
      else result.boundaries.push({ name, boundary: createBoundary(polygons) });
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      problems.push(`Feature ${featureIndex + 1} ("${name}"): ${error.message}`);
    }
  });

  if (problems.length > 0) {
    throw new OperatorError(problems.slice(0, MAX_REPORTED_PROBLEM_COUNT).join('\n'));
  }
  if (result.boundaries.length === 0) {
    throw new OperatorError('The file holds no polygon. Points and lines cannot be sites.');
  }
  return result;
}
