import { act, screen } from '@testing-library/react-native';

import { buildFormField, buildSingleDraft, seedFormFields } from '../draftBuilders';
import { spyOnBackButton } from '../support/backButton';
import { pressControl, typeText } from '../support/controls';
import { openStoredDraft, waitForSavedRegistrations } from '../support/registrationFlow';

const FIELDS = [
  buildFormField({ key: 'slope', label: 'Slope', type: 'number', required: true }),
  buildFormField({ key: 'gap', label: '', type: 'gap' }),
  buildFormField({ key: 'fenced', label: 'Fenced', type: 'yesno', required: true }),
  buildFormField({ key: 'soil', label: 'Soil', type: 'dropdown', options: ['clay'], page: 1 }),
  buildFormField({ key: 'watered', label: 'Watered', type: 'date', page: 1 }),
  buildFormField({ key: 'nursery', label: 'Nursery', isStatic: true, staticValue: 'Nursery A' }),
];

function openForm() {
  return openStoredDraft(buildSingleDraft({ step: 'form' }), {
    seed: ({ database }) => seedFormFields(database, FIELDS),
  });
}

async function finishFirstPage(): Promise<void> {
  await typeText('Slope', '-1,5');
  await pressControl('No', 'radio');
  await pressControl('Continue');
}

it('stays on a page whose required answers are missing', async () => {
  await openForm();

  await pressControl('Continue');

  expect(screen.getByText('Check the fields marked in red')).toBeOnTheScreen();
});

it('stores an answer of each type and the static value', async () => {
  const app = await openForm();
  await finishFirstPage();
  await pressControl(/^Soil/);
  await pressControl('clay', 'radio');
  await pressControl(/^Watered/);
  await act(async () => app.device.getOpenDatePicker().onSelect('2026-06-01'));
  await pressControl('Continue');

  await pressControl('Save');

  const [{ fieldValues }] = await waitForSavedRegistrations(app);
  expect(Object.fromEntries(fieldValues.map(({ key, value }) => [key, value]))).toEqual({
    slope: '-1.5',
    fenced: 'no',
    soil: 'clay',
    watered: '2026-06-01',
    nursery: 'Nursery A',
  });
});

it("retraces the pages from Review on Android's back button", async () => {
  const pressBackButton = spyOnBackButton();
  await openForm();
  await finishFirstPage();
  await pressControl('Continue');

  await pressBackButton();
  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  await pressBackButton();
  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});
