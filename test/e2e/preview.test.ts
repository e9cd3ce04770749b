import { setUpEndToEnd } from '../support/browser/endToEnd';

const environment = setUpEndToEnd();

it('downloads species from the real server without signing in', async () => {
  const phone = await environment.openPhone();

  const species = await phone.waitForRow('SELECT id FROM species LIMIT 1');

  expect(species).toEqual({ id: expect.any(String) });
});

it('keeps the database when the preview reloads', async () => {
  const phone = await environment.openPhone({
    seed: ({ device }) => device.network.setConnectionType('none'),
  });
  await phone.page.evaluate(() =>
    window.preview.dependencies.database.runTransaction(['settings'], (transaction) =>
      transaction.runStatement(`INSERT INTO settings VALUES ('units', '"imperial"')`),
    ),
  );

  await phone.restartApp();

  expect(await phone.waitForRow("SELECT value FROM settings WHERE key = 'units'")).toEqual({
    value: '"imperial"',
  });
});

it('keeps a sheet open when the second tap of a double tap lands outside it', async () => {
  const { page, openScreen } = await environment.openPhone();
  await openScreen('Tabs', { screen: 'Menu' });
  await page.getByRole('button', { name: 'Units' }).waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Units' }).click();
  await page.getByRole('dialog').waitFor({ state: 'attached' });

  await page.mouse.click(100, 100);

  expect(await page.getByRole('dialog').count()).toBe(1);
});
