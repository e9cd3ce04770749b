import { METERS_PER_FOOT, METERS_PER_MILE, type Units } from '@/domain/units';

export interface ScaleLength {
  value: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
  lengthM: number;
}

const SCALE_UNITS = {
  metric: [
    { unit: 'm', meters: 1 },
    { unit: 'km', meters: 1000 },
  ],
  imperial: [
    { unit: 'ft', meters: METERS_PER_FOOT },
    { unit: 'mi', meters: METERS_PER_MILE },
  ],
} as const;

/** The longest length of 1, 2 or 5 times a power of ten that is at most `maxLengthM`. */
export function chooseScaleLength(maxLengthM: number, units: Units): ScaleLength {
  const [small, large] = SCALE_UNITS[units];
  const { unit, meters } = maxLengthM >= large.meters ? large : small;
  const maxValue = maxLengthM / meters;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = ([5, 2].find((step) => step * magnitude <= maxValue) ?? 1) * magnitude;
  return { value, unit, lengthM: value * meters };
}
