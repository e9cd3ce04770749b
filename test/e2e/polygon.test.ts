import type { Locator, Page } from 'playwright-core';

import type { Position } from '@common/types.ts';

import type { PlanePoint } from '@/domain/map/mercator';
import type { RegistrationRecord } from '@/domain/registrationRecord';

import { buildAreaRegistration, seedRegistrations, SQUARE } from '../builders';
import { setUpEndToEnd } from '../support/browser/endToEnd';
import { DEFAULT_DISPLAY, type Phone, type PhoneDisplay } from '../support/browser/phone';

const TALL_RING = SQUARE.map(([x, y]): Position => [x, -1.3 + (y + 1.3) * 2]);
const SMALL_DISPLAY = {
  ...DEFAULT_DISPLAY,
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const environment = setUpEndToEnd();

async function getVertexCenter(page: Page, name: string): Promise<PlanePoint> {
  const box = await page.getByRole('img', { name }).boundingBox();
  if (!box) throw new Error(`"${name}" has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function getBoxes(locator: Locator): Promise<DOMRect[]> {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

function isOverlapping(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

async function openOutline(area: RegistrationRecord, display?: PhoneDisplay): Promise<Phone> {
  const phone = await environment.openPhone(
    { seed: ({ database }) => seedRegistrations(database, [area]) },
    display,
  );
  await phone.openScreen('RegistrationFlow', { registrationId: area.id, step: 'polygon' });
  // The trial click waits until the screen's transition has ended.
  await phone.page.getByRole('button', { name: 'Show the whole outline' }).click({ trial: true });
  return phone;
}

it('acceptance check 4: a real drag, undo, redo and save stores the dragged position', async () => {
  const area = buildAreaRegistration({ polygon: SQUARE });
  const phone = await openOutline(area);
  const { page } = phone;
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

it.each<[string, PhoneDisplay]>([
  ['390 x 844', DEFAULT_DISPLAY],
  ['320 x 568', SMALL_DISPLAY],
  ['320 x 568 with 200% text', { ...SMALL_DISPLAY, fontScale: 2 }],
])('opens a tall outline with no vertex under a button at %s', async (_, display) => {
  const { page } = await openOutline(buildAreaRegistration({ polygon: TALL_RING }), display);

  const buttons = await getBoxes(page.getByRole('button'));
  const vertices = await getBoxes(page.getByRole('img', { name: /^Point/ }));

  expect(vertices.map((vertex) => buttons.some((button) => isOverlapping(vertex, button)))).toEqual(
    [false, false, false, false],
  );
});

it('moves a selected vertex out from under its panel on a small phone', async () => {
  const { page } = await openOutline(buildAreaRegistration({ polygon: TALL_RING }), SMALL_DISPLAY);
  const vertex = await getVertexCenter(page, 'Point 1');

  await page.mouse.click(vertex.x, vertex.y);

  const title = page.getByRole('heading', { name: 'Point 1 of 4' });
  await title.click({ trial: true });
  const [titleBox] = await getBoxes(title);
  const [vertexBox] = await getBoxes(page.getByRole('img', { name: 'Point 1' }));
  expect(vertexBox.y + vertexBox.height).toBeLessThan(titleBox.y);
});
