import type { Page } from 'playwright-core';

import type { PlanePoint } from '@/domain/map/mercator';

import { buildAreaRegistration, seedRegistrations, SQUARE } from '../builders';
import { setUpEndToEnd } from '../support/browser/endToEnd';

const environment = setUpEndToEnd();

async function getVertexCenter(page: Page, name: string): Promise<PlanePoint> {
  const box = await page.getByRole('img', { name }).boundingBox();
  if (!box) throw new Error(`"${name}" has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

it('acceptance check 4: a real drag, undo, redo and save stores the dragged position', async () => {
  const area = buildAreaRegistration({ polygon: SQUARE });
  const phone = await environment.openPhone({
    seed: ({ database }) => seedRegistrations(database, [area]),
  });
  const { page } = phone;
  await phone.openScreen('RegistrationFlow', { registrationId: area.id, step: 'polygon' });
  // The trial click waits until the screen's transition has ended.
  await page.getByRole('button', { name: 'Add points' }).click({ trial: true });
  const first = await getVertexCenter(page, 'Point 1');
  const second = await getVertexCenter(page, 'Point 2');

  await page.mouse.move(second.x, second.y);
  await page.mouse.down();
  await page.mouse.move((first.x + second.x) / 2, second.y, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Undo' }).click();
  expect(await getVertexCenter(page, 'Point 2')).toEqual(second);
  await page.getByRole('button', { name: 'Redo' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  const { polygon } = await phone.waitForRow<{ polygon: string }>(
    `SELECT polygon FROM registrations WHERE status = 'local' AND updated_at > '${area.updatedAt}'`,
  );
  expect(JSON.parse(polygon)).toEqual([
    SQUARE[0],
    [expect.closeTo(36.8005, 5), expect.closeTo(-1.3, 5)],
    SQUARE[2],
    SQUARE[3],
  ]);
});

it('opens a tall outline with its vertices clear of the zoom buttons', async () => {
  const polygon = SQUARE.map(([longitude, latitude]) => [longitude, -1.3 + (latitude + 1.3) * 1.6]);
  const area = buildAreaRegistration({ polygon });
  const phone = await environment.openPhone({
    seed: ({ database }) => seedRegistrations(database, [area]),
  });
  await phone.openScreen('RegistrationFlow', { registrationId: area.id, step: 'polygon' });
  const zoomButton = phone.page.getByRole('button', { name: 'Zoom out' });
  await zoomButton.click({ trial: true });

  const button = await zoomButton.boundingBox();
  const vertex = await phone.page.getByRole('img', { name: 'Point 1' }).boundingBox();

  expect(vertex.x).toBeGreaterThanOrEqual(button.x + button.width);
});
