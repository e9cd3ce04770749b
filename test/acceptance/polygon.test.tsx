import { screen, waitFor } from '@testing-library/react-native';

import { readRegistration } from '@/database/registrations/readRegistrations';

import { buildAreaRegistration, SQUARE } from '../builders';
import { pressControl } from '../support/controls';
import { dragOnMap, findSymbolPoint, tapMap } from '../support/map';
import { openNewOutline, openSavedOutline } from '../support/outline';

it('acceptance check 3: saving a polygon of 2 vertices is blocked with "At least 3 points"', async () => {
  await openNewOutline('Off site');
  await tapMap({ x: 300, y: 600 });
  await tapMap({ x: 400, y: 600 });

  await pressControl('Save');

  expect(await screen.findByText('At least 3 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Point 2')).toBeOnTheScreen();
});

it('acceptance check 4: drag, undo, redo and save stores the dragged position', async () => {
  const area = buildAreaRegistration({ polygon: SQUARE });
  const { database } = await openSavedOutline(area);
  const first = await findSymbolPoint('Point 1');
  const second = await findSymbolPoint('Point 2');
  const middle = { x: (first.x + second.x) / 2, y: first.y };

  await dragOnMap(second, middle);
  await pressControl('Undo');
  expect(await findSymbolPoint('Point 2')).toEqual(second);
  await pressControl('Redo');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await readRegistration(database, area.id)).toMatchObject({
      status: 'local',
      polygon: [
        SQUARE[0],
        [expect.closeTo(36.8005, 7), expect.closeTo(-1.3, 7)],
        SQUARE[2],
        SQUARE[3],
      ],
    }),
  );
});
