import fc from 'fast-check';

import { formatPosition, parseCoordinate, parseCoordinatePair } from './coordinateParsing';

describe('parseCoordinate', () => {
  it.each(['-1,2921', '−1.2921', '1.2921 s', 'S 1.2921°', `1°17'31.6"S`, '1° 17,526′ S'])(
    'reads the latitude %p as -1.2921',
    (text) => {
      expect(parseCoordinate(text, 'latitude').value).toBeCloseTo(-1.2921, 4);
    },
  );

  it.each([
    ['', 'required'],
    ['90.1', 'out_of_range'],
    ['12 E', 'invalid'],
    ['-12 S', 'invalid'],
    [`1°60'`, 'invalid'],
    ['1e1', 'invalid'],
  ])('refuses the latitude %p as %s', (text, expectedError) => {
    expect(parseCoordinate(text, 'latitude').error).toBe(expectedError);
  });

  it('refuses a longitude beyond 180', () => {
    expect(parseCoordinate('-180.1', 'longitude').error).toBe('out_of_range');
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '-1.2921, 36.8219',
    '-1.2921,36.8219',
    '(-1.2921 36.8219)',
    '-1,2921, 36,8219',
    '-1,2921; 36,8219',
    '-1,2921 36,8219',
    `1°17'31.6"S 36°49'18.8"E`,
    `1° 17′ 31.6″ S, 36° 49′ 18.8″ E`,
    'S 1.2921 E 36.8219',
    '36.8219 E, 1.2921 S',
  ])('reads %p as Nairobi', (text) => {
    expect(parseCoordinatePair(text)).toEqual([
      expect.closeTo(36.8219, 4),
      expect.closeTo(-1.2921, 4),
    ]);
  });

  it('accepts 0, 0', () => {
    expect(parseCoordinatePair('0, 0')).toEqual([0, 0]);
  });

  it.each(['-1,29', `1° 17'`, '95, 10', '1, 2, 3', 'Nairobi'])('finds no pair in %p', (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  });

  it('reads back any formatted position', () => {
    const generateDegrees = (limit: number) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
    fc.assert(
      fc.property(fc.tuple(generateDegrees(180), generateDegrees(90)), (position) => {
        expect(parseCoordinatePair(formatPosition(position))).toEqual(position);
      }),
      { seed: 1 },
    );
  });
});
