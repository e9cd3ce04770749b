import { fireEvent, screen } from '@testing-library/react-native';

import { buildSingleRegistration, seedRegistrations } from '../builders';
import { pressControl } from '../support/controls';
import { renderApp, type RenderedApp } from '../support/renderApp';

async function renderMenu(): Promise<RenderedApp> {
  const app = await renderApp({
    seed: ({ database }) => seedRegistrations(database, [buildSingleRegistration()]),
  });
  app.openScreen('Tabs', { screen: 'Menu' });
  return app;
}

it('shows the list in feet and inches after Imperial is chosen', async () => {
  await renderMenu();

  fireEvent.press(await screen.findByText('Units'));
  fireEvent.press(await screen.findByText('Imperial'));
  await pressControl('Registrations', 'tab');

  expect(await screen.findByText('1.4 ft · 0.3 in')).toBeOnTheScreen();
});

it('turns the Wi-Fi switch on when it is pressed', async () => {
  await renderMenu();
  const name = 'Auto-upload on Wi-Fi only';

  fireEvent.press(await screen.findByRole('switch', { name, checked: false }));

  expect(await screen.findByRole('switch', { name, checked: true })).toBeOnTheScreen();
});

it('reports a setting that a full disk keeps from being saved', async () => {
  const { device } = await renderMenu();
  device.disk.isFull = true;

  fireEvent.press(await screen.findByRole('switch'));

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

it('credits both catalogue sources in About', async () => {
  await renderMenu();

  fireEvent.press(await screen.findByText('About'));

  expect(await screen.findByText('NCBI Taxonomy')).toBeOnTheScreen();
  expect(screen.getByText('World Checklist of Vascular Plants')).toBeOnTheScreen();
});

it('opens the measuring guide with its four drawings', async () => {
  await renderMenu();

  fireEvent.press(await screen.findByText('How to measure'));

  expect(await screen.findAllByRole('img')).toHaveLength(4);
});
