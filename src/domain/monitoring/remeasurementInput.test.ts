import { createRemeasurementInput, parseRemeasurementInput } from './remeasurementInput';

const TYPED_INPUT = {
  ...createRemeasurementInput(null, 'imperial'),
  heightText: '10',
  diameterText: '1',
};

it('converts a draft that was typed in other units', () => {
  expect(createRemeasurementInput(TYPED_INPUT, 'metric')).toMatchObject({
    heightText: '3.05',
    diameterText: '2.5',
  });
});

it('drops the typed sizes of a dead tree', () => {
  expect(parseRemeasurementInput({ ...TYPED_INPUT, alive: false, deathCause: 'fire' })).toEqual({
    alive: false,
    heightM: null,
    diameterCm: null,
    deathCause: 'fire',
  });
});

it('drops the chosen cause of a living tree', () => {
  expect(parseRemeasurementInput({ ...TYPED_INPUT, deathCause: 'fire' })?.deathCause).toBeNull();
});
