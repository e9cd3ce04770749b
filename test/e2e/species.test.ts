import { setUpEndToEnd } from '../support/browser/endToEnd';

const environment = setUpEndToEnd();

it('finds a misspelled species offline after the catalogue has downloaded', async () => {
  const phone = await environment.openPhone();
  const { page } = phone;
  await phone.waitForRow('SELECT cursor FROM catalogue_download WHERE remaining_count = 0');
  await phone.setControls({ connectionType: 'none' });
  await phone.restartApp();

  await phone.openScreen('Tabs', { screen: 'Species' });
  await page.getByLabel('Search species').fill('Grevilea robusta');
  await page.getByRole('button', { name: 'Add Grevillea robusta to my species' }).click();

  expect(await phone.waitForRow('SELECT species_id FROM user_species')).toEqual({
    species_id: 'ncbi-105748',
  });
});
