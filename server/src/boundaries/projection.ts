import proj4 from 'proj4';

import type { Position } from '../../../common/types.ts';
import { OperatorError } from '../errors.ts';

export type ProjectPosition = (position: Position) => Position;

const COORDINATE_DECIMALS = 8;

/** Returns the conversion to WGS84 degrees for the name in a GeoJSON `crs` member. */
export function createProjection(crsName: string | undefined): ProjectPosition {
  if (crsName === undefined || /CRS:?84$/i.test(crsName)) return roundPosition;

  const epsgCode = /EPSG.*?(\d+)$/i.exec(crsName)?.[1];
  const sourceCrs = `EPSG:${epsgCode}`;
  if (!proj4.defs(sourceCrs)) {
    throw new OperatorError(
      `The coordinate reference system ${epsgCode ? sourceCrs : crsName} is not supported. ` +
        'Export the file in WGS84 (EPSG:4326) or a WGS84 UTM zone.',
    );
  }
  const converter = proj4(sourceCrs, 'EPSG:4326');
  return (position) => roundPosition(converter.forward(position));
}

/** Keeps about 1 mm of precision, which halves the size of the boundaries that phones download. */
function roundPosition([longitude, latitude]: Position): Position {
  return [
    Number(longitude.toFixed(COORDINATE_DECIMALS)),
    Number(latitude.toFixed(COORDINATE_DECIMALS)),
  ];
}
