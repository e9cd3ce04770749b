import { screen } from '@testing-library/react-native';

import { writeSettings } from '@/database/settings';

import { exportAllAsGeoJson } from '../support/exportedFiles';
import {
  fillTreeForm,
  markTreeOnSite,
  saveFromTreeForm,
  startRegistration,
} from '../support/registrationFlow';

describe('a tree saved as 1 ft and 1 in', () => {
  async function saveTree() {
    const app = await startRegistration({
      seed: ({ database }) =>
        database.runTransaction([], (transaction) =>
          writeSettings(transaction, { units: 'imperial' }),
        ),
    });
    await markTreeOnSite();
    await fillTreeForm({ height: '1', diameter: '1' });
    const { id } = await saveFromTreeForm(app);
    return { app, registrationId: id };
  }

  it('reopens as 1.0 ft and 1.0 in', async () => {
    const { app, registrationId } = await saveTree();

    (await app.restartApp()).openScreen('RegistrationFlow', { registrationId, step: 'tree' });

    expect(await screen.findByLabelText(/^Height/)).toHaveDisplayValue('1.0');
    expect(screen.getByLabelText(/^Diameter/)).toHaveDisplayValue('1.0');
  });

  it('is shown as 1.0 ft and 1.0 in', async () => {
    const { app, registrationId } = await saveTree();

    app.openScreen('RegistrationDetail', { registrationId });

    expect(await screen.findByText(/1\.0\sft · 1\.0\sin/)).toBeOnTheScreen();
  });

  it('is exported in meters and centimeters', async () => {
    const { app } = await saveTree();

    const { features } = JSON.parse(await exportAllAsGeoJson(app));

    expect(features[0].properties).toMatchObject({ heightM: 0.3, diameterCm: 2.5 });
  });
});
