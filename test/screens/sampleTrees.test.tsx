import { screen } from '@testing-library/react-native';

import type { Position } from '@common/types.ts';

import { GREVILLEA, POINT_INSIDE_SQUARE } from '../builders';
import { buildAreaDraft, buildTreeDraft, NAMED_PRUNUS } from '../draftBuilders';
import { spyOnBackButton } from '../support/backButton';
import { pressControl, typeText } from '../support/controls';
import { movePhone, openStoredDraft, waitForSavedRegistrations } from '../support/registrationFlow';

async function openSampleForm(tree = {}, draft = {}) {
  const openSampleTree = buildTreeDraft({ point: null, ...tree });
  const app = await openStoredDraft(buildAreaDraft({ step: 'samples', openSampleTree, ...draft }));
  await screen.findByText(/^Sample tree \d/);
  await movePhone(app, POINT_INSIDE_SQUARE);
  return app;
}

describe('planted species', () => {
  it('shows the total and the trees per hectare', async () => {
    await openStoredDraft(buildAreaDraft({ step: 'planted' }));

    await typeText('Number of trees: Prunus africana', '1 500');

    expect(screen.getByText('1,500')).toBeOnTheScreen();
    expect(screen.getByText('1,219')).toBeOnTheScreen();
  });

  it('refuses a fractional count', async () => {
    const plantedSpecies = [{ species: NAMED_PRUNUS, countText: '1.5' }];
    await openStoredDraft(buildAreaDraft({ step: 'planted', plantedSpecies }));

    await pressControl('Continue');

    expect(screen.getByText('Enter a whole number, such as 1500')).toBeOnTheScreen();
  });

  it('leads straight to Review off site', async () => {
    await openStoredDraft(buildAreaDraft({ step: 'planted', onSite: false }));

    await pressControl('Continue');

    expect(screen.getByText('Review')).toBeOnTheScreen();
  });
});

describe('sample trees', () => {
  it('saves an area without samples when the step is skipped', async () => {
    const app = await openStoredDraft(buildAreaDraft({ step: 'samples' }));
    await pressControl('Skip sample trees');

    await pressControl('Save');

    const [registration] = await waitForSavedRegistrations(app);
    expect(registration).toMatchObject({ treeCount: 1000, plantLocations: [] });
  });

  it('starts the next sample with the same species and the next tag after one tap', async () => {
    await openSampleForm({ tag: 'A-101' });

    await pressControl('Save and add next');

    expect(await screen.findByText('Sample tree 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tag (optional)')).toHaveDisplayValue('A-102');
    expect(screen.getByRole('button', { name: 'Species: Prunus africana' })).toBeOnTheScreen();
  });

  it("closes only the form on Android's back button", async () => {
    const pressBackButton = spyOnBackButton();
    await openSampleForm({ heightText: '', diameterText: '' });

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Add a sample tree' })).toBeOnTheScreen();
  });

  it.each([
    ['moves a sample to a position inside the area', [36.8001, -1.2991], [36.8001, -1.2991]],
    ['keeps the stored point when the user is outside the area', [37, -1], POINT_INSIDE_SQUARE],
  ])('%s', async (_, userPoint, expectedPoint) => {
    const tree = buildTreeDraft();
    const app = await openSampleForm(tree, { sampleTrees: [tree] });
    await movePhone(app, userPoint as Position);

    await pressControl('Move it to my position');

    for (const label of ['Save', 'Continue', 'Save']) await pressControl(label);
    const [{ plantLocations }] = await waitForSavedRegistrations(app);
    expect(plantLocations[0].point).toEqual(expectedPoint);
  });

  it('warns about a repeated tag', async () => {
    await openSampleForm({ tag: 'a-101' }, { sampleTrees: [buildTreeDraft({ tag: 'A-101' })] });

    expect(screen.getByText('Another tree already has the tag a-101')).toBeOnTheScreen();
  });

  it('warns about a species that was not planted', async () => {
    await openSampleForm({ species: { ...NAMED_PRUNUS, speciesId: GREVILLEA.id } });

    expect(screen.getByText('This species is not among those planted here')).toBeOnTheScreen();
  });

  it('gives the distance and direction to a random position', async () => {
    const app = await openStoredDraft(buildAreaDraft({ step: 'samples' }));
    await pressControl(/Guide me to random spots/, 'switch');

    await movePhone(app, [36.8005, -1.305]);

    expect(screen.getByText(/^\d+\sm north$/)).toBeOnTheScreen();
  });
});
