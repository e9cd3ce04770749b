import { buildFormField, seedFormFields } from '../draftBuilders';
import { setUpEndToEnd } from '../support/browser/endToEnd';

const environment = setUpEndToEnd();

it('moves a field to another page with a real drag', async () => {
  const fields = [
    buildFormField({ label: 'Soil', key: 'soil' }),
    buildFormField({ label: 'Crew', key: 'crew' }),
    buildFormField({ label: 'Fenced', key: 'fenced', page: 1 }),
  ];
  const phone = await environment.openPhone({
    seed: ({ database }) => seedFormFields(database, fields),
  });
  const { page } = phone;
  await phone.openScreen('FormBuilder');
  await page.getByRole('button', { name: 'Move Soil' }).hover();
  const target = await page.getByRole('button', { name: 'Move Fenced' }).boundingBox();

  await page.mouse.down();
  await page.locator('[aria-label="Move Soil"][aria-selected=true]').waitFor();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 30 });
  await page.mouse.up();

  await phone.waitForRow("SELECT 1 FROM form_fields WHERE key = 'soil' AND page = 1");
  expect(
    await phone.waitForRow(
      "SELECT group_concat(key, ' ' ORDER BY page, position) AS keys FROM form_fields",
    ),
  ).toEqual({ keys: 'crew fenced soil' });
});

it('moves no field when a swipe follows a tap on a handle', async () => {
  const fields = ['Soil', 'Crew', 'Fenced'].map((label) =>
    buildFormField({ label, key: label.toLowerCase() }),
  );
  const phone = await environment.openPhone({
    seed: ({ database }) => seedFormFields(database, fields),
  });
  const { page } = phone;
  await phone.openScreen('FormBuilder');
  await page.getByRole('button', { name: 'Move Soil' }).click();
  await page.locator('[aria-selected=true][aria-label^=Move]').waitFor({ state: 'detached' });

  await page.getByText('Page 1').hover();
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Preview' }).click();

  await page.getByText('This is what your crew sees').waitFor();
  expect(await phone.waitForRow('SELECT key FROM form_fields ORDER BY position')).toEqual({
    key: 'soil',
  });
});
