import fc from 'fast-check';

import type { Units } from '../units';
import { formatDiameterInput, formatHeightInput, parseDiameter, parseHeight } from './sizeInput';

const anyUnits = fc.constantFrom<Units>('metric', 'imperial');

describe('height', () => {
  it.each([
    ['1.236', 1.24],
    ['1.005', 1.01],
    ['1,5', 1.5],
    [' 2 ', 2],
    ['.5', 0.5],
    ['1,05', 1.05],
  ])('reads %p as %p m', (text, expectedHeightM) => {
    expect(parseHeight(text, 'metric').value).toBe(expectedHeightM);
  });

  it.each([
    ['1,2.3', 'invalid'],
    ['abc', 'invalid'],
    ['1e2', 'invalid'],
    ['', 'required'],
    ['151', 'out_of_range'],
  ])('refuses %p as %s, without a value', (text, error) => {
    expect(parseHeight(text, 'metric')).toEqual({ value: null, error });
  });

  it('reopens 1 ft as 1.0', () => {
    expect(formatHeightInput(parseHeight('1', 'imperial').value ?? NaN, 'imperial')).toBe('1.0');
  });

  it('keeps any stored value when it is reopened and saved unchanged', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 15_000 }), anyUnits, (heightCm, units) => {
        const text = formatHeightInput(heightCm / 100, units);
        expect(parseHeight(text, units).value).toBe(heightCm / 100);
      }),
      { seed: 1 },
    );
  });
});

describe('diameter', () => {
  it.each([
    ['1.45', 1.5],
    ['0.05', 0.1],
  ])('reads %p as %p cm', (text, expectedDiameterCm) => {
    expect(parseDiameter(text, 'metric').value).toBe(expectedDiameterCm);
  });

  it('refuses 0.04 cm as out of range', () => {
    expect(parseDiameter('0.04', 'metric').error).toBe('out_of_range');
  });

  it('reopens 1 in as 1.0', () => {
    const diameterCm = parseDiameter('1', 'imperial').value ?? NaN;

    expect(formatDiameterInput(diameterCm, 'imperial')).toBe('1.0');
  });

  it('keeps any stored value when it is reopened and saved unchanged', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000 }), anyUnits, (diameterMm, units) => {
        const text = formatDiameterInput(diameterMm / 10, units);
        expect(parseDiameter(text, units).value).toBe(diameterMm / 10);
      }),
      { seed: 1 },
    );
  });
});
