import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildFormField, buildSingleDraft, seedFormFields } from '../draftBuilders';
import { pressControl, typeText } from '../support/controls';
import { openStoredDraft, waitForSavedRegistrations } from '../support/registrationFlow';

function openForm(fieldOverrides, languageTag = 'en-US') {
  return openStoredDraft(buildSingleDraft({ step: 'form' }), {
    async seed({ database, device }) {
      device.system.languageTags = [languageTag];
      await seedFormFields(database, [buildFormField(fieldOverrides)]);
    },
  });
}

it('keeps a registration on the page that has an unanswered required field', async () => {
  await openForm({ required: true });

  await pressControl('Continue');

  expect(screen.getByText('This needs an answer')).toBeOnTheScreen();
});

it('saves no value for an optional answer that was cleared', async () => {
  const app = await openForm({ type: 'yesno', defaultValue: 'yes' });

  await pressControl('Clear Soil');
  await pressControl('Continue');
  await pressControl('Save');

  expect(await waitForSavedRegistrations(app)).toMatchObject([{ fieldValues: [] }]);
});

describe('a number field', () => {
  const field = { type: 'number', label: 'Spacing', required: true, defaultValue: '2.5' };

  it('opens a keypad that has a minus sign on this platform', async () => {
    await openForm(field);

    const expectedType = { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS];
    expect(await screen.findByLabelText('Spacing')).toHaveProp('keyboardType', expectedType);
  });

  it('says that 1,500 is read as a decimal number', async () => {
    await openForm(field);

    await typeText('Spacing', '1,500');

    expect(screen.getByText(/read as 1.5. For 1500/)).toBeOnTheScreen();
  });

  it('shows its default value with a comma in a comma locale', async () => {
    await openForm(field, 'en-DE');

    expect(await screen.findByLabelText('Spacing')).toHaveDisplayValue('2,5');
  });

  it('is reviewed with a comma in a comma locale', async () => {
    await openForm(field, 'en-DE');

    await pressControl('Continue');

    expect(await screen.findByText('2,5')).toBeOnTheScreen();
  });
});
