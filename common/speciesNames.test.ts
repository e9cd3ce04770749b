import fc from 'fast-check';

import { normalizeSpeciesName } from './speciesNames.ts';

it.each([
  ['  PRUNUS  africana ', 'prunus africana'],
  ['Isoëtes lacustris', 'isoetes lacustris'],
  ['Arctostaphylos uva-ursi', 'arctostaphylos uva ursi'],
  ['Platanus × hispanica', 'platanus hispanica'],
  ['Platanus x hispanica', 'platanus hispanica'],
  ['Lady’s slipper', 'ladys slipper'],
  ['नीम', 'नीम'],
])('normalizes "%s" to "%s"', (name, expectedName) => {
  expect(normalizeSpeciesName(name)).toBe(expectedName);
});

it('never returns a character that a search pattern interprets', () => {
  fc.assert(
    fc.property(fc.string(), (name) => /^[a-z0-9 ]*$/.test(normalizeSpeciesName(name))),
    { seed: 1 },
  );
});
