import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { OperatorError } from '../errors.ts';
import { parseBoundaries } from './parseBoundaries.ts';

function buildSquare(min: number, max: number): number[][] {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

const SQUARE = buildSquare(0, 1);

function buildFeature(rings: unknown = [SQUARE], properties: object | null = {}): object {
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: rings } };
}

function buildCollection(features: object[], crsName?: string): object {
  const crs = crsName && { type: 'name', properties: { name: crsName } };
  return { type: 'FeatureCollection', crs, features };
}

function parseCoordinates(document: unknown): unknown {
  return parseBoundaries(document).boundaries[0]?.boundary.coordinates;
}

function parseNames(propertyList: (object | null)[], nameProperty?: string): string[] {
  const features = propertyList.map((properties) => buildFeature([SQUARE], properties));
  const { boundaries } = parseBoundaries(buildCollection(features), nameProperty);
  return boundaries.map(({ name }) => name);
}

describe('geometry', () => {
  it.each([
    ['altitudes', SQUARE.map((position) => [...position, 1800])],
    ['a repeated vertex', [SQUARE[0], ...SQUARE]],
    ['no closing vertex', SQUARE.slice(0, -1)],
  ])('normalizes a ring with %s', (_, ring) => {
    expect(parseCoordinates(buildFeature([ring]))).toEqual([SQUARE]);
  });

  it('winds the outer ring counter-clockwise and the hole clockwise', () => {
    const rings = parseCoordinates(buildFeature([buildSquare(0, 3).reverse(), buildSquare(1, 2)]));
    expect(String(rings)).toBe('3,0,3,3,0,3,0,0,3,0,' + '1,2,2,2,2,1,1,1,1,2');
  });

  it('merges the polygons of a bare GeometryCollection', () => {
    const geometries = [
      { type: 'Point', coordinates: [0, 0] },
      { type: 'MultiPolygon', coordinates: [[SQUARE], [buildSquare(2, 3)]] },
    ];
    const coordinates = parseCoordinates({ type: 'GeometryCollection', geometries });
    expect(coordinates).toEqual([[SQUARE], [buildSquare(2, 3)]]);
  });

  it('reports a feature without a polygon as skipped', () => {
    const gate = { properties: { name: 'Gate' }, geometry: { type: 'Point', coordinates: [0, 0] } };
    expect(parseBoundaries(buildCollection([gate, buildFeature()])).skippedNames).toEqual(['Gate']);
  });

  it('reprojects a UTM zone to degrees', () => {
    const ring = buildSquare(0, 100).map(([x = 0, y]) => [500_000 + x, y]);
    const document = buildCollection([buildFeature([ring])], 'urn:ogc:def:crs:EPSG::32637');
    expect(parseCoordinates(document)).toEqual([expect.arrayContaining([[39, 0]])]);
  });
});

describe('refusals', () => {
  it('names the feature and the position when edges cross', () => {
    const bowTie = [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]];
    const document = buildCollection([buildFeature(), buildFeature([bowTie], { name: 'Ridge' })]);
    expect(() => parseBoundaries(document)).toThrow(
      'Feature 2 ("Ridge"): Polygon 1 crosses itself at longitude 0.500000, latitude 0.500000.',
    );
  });

  it.each([
    ['an unsupported CRS', buildCollection([buildFeature()], 'EPSG:27700'), 'EPSG:27700'],
    ['metres without a CRS', buildFeature([buildSquare(5000, 5100)]), 'out of range'],
    ['a hole outside its polygon', buildFeature([SQUARE, buildSquare(2, 3)]), 'lies outside'],
    ['text as a coordinate', buildFeature([[['1', '2']]]), 'invalid at [0][0][0]'],
    ['no polygon', buildCollection([]), 'no polygon'],
    ['JSON that is not GeoJSON', { rings: [] }, 'not GeoJSON'],
  ])('names the cause for %s', (_, document, expectedMessage) => {
    expect(() => parseBoundaries(document)).toThrow(expectedMessage);
  });

  it('throws only an OperatorError for arbitrary coordinates', () => {
    const property = fc.property(fc.jsonValue(), (coordinates) => {
      expect(() => parseBoundaries(buildFeature(coordinates))).toThrow(OperatorError);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('site names', () => {
  it('prefers the name property that tells the features apart', () => {
    const propertyList = ['A', 'B'].map((name) => ({ OwnerName: 'Trust', BlockName: name }));
    expect(parseNames(propertyList)).toEqual(['A', 'B']);
  });

  it('numbers repeated and missing names', () => {
    expect(parseNames([{ name: 'A' }, { name: 'A' }, null])).toEqual(['A', 'A (2)', 'Site 3']);
  });

  it('reads the given name property', () => {
    expect(parseNames([{ name: 'A', code: 7 }], 'code')).toEqual(['7']);
  });

  it('lists the properties when the given one is missing', () => {
    expect(() => parseNames([{ code: 7 }], 'block')).toThrow('Properties: code.');
  });
});
