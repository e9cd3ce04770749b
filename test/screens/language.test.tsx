import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'lodash';

import { App } from '@/App';

import { buildSingleRegistration, seedRegistrations } from '../builders';
import { pressControl } from '../support/controls';
import { renderApp, type RenderedApp } from '../support/renderApp';

const registration = buildSingleRegistration({ plantDate: '2026-04-12' });

function renderAppWithLanguageTags(languageTags: string[]): Promise<RenderedApp> {
  return renderApp({
    seed: ({ device, database }) => {
      device.system.languageTags = languageTags;
      return seedRegistrations(database, [registration]);
    },
  });
}

async function choosePortugueseInFrenchMenu(): Promise<void> {
  await pressControl('Menu', 'tab');
  fireEvent.press(await screen.findByText('Langue'));
  fireEvent.press(await screen.findByText('Português'));
  await screen.findByText('Idioma');
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['es-MX', 'Especies'],
  ['fr-SN', 'Espèces'],
  ['pt-BR', 'Espécies'],
  ['sw-KE', 'Species'],
])('on a phone set to %s, names the species tab %s', async (languageTag, name) => {
  await renderAppWithLanguageTags([languageTag]);

  expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
});

it('keeps the Menu’s language over the phone’s after a restart', async () => {
  const app = await renderAppWithLanguageTags(['fr-FR']);
  await choosePortugueseInFrenchMenu();

  await app.restartApp();

  expect(await screen.findByRole('tab', { name: 'Espécies' })).toBeOnTheScreen();
});

it('returns to the phone’s language when that is chosen again', async () => {
  await renderAppWithLanguageTags(['fr-FR']);
  await choosePortugueseInFrenchMenu();

  fireEvent.press(screen.getByText('Idioma'));
  fireEvent.press(await screen.findByText('Idioma do celular'));

  expect(await screen.findByRole('tab', { name: 'Espèces' })).toBeOnTheScreen();
});

it('marks the three translations as machine-translated', async () => {
  const app = await renderAppWithLanguageTags(['en-US']);
  app.openScreen('Tabs', { screen: 'Menu' });

  fireEvent.press(await screen.findByText('Language'));

  expect(await screen.findAllByText('Machine-translated')).toHaveLength(3);
});

it.each([
  ['es-MX', '0.42 m · 0.8 cm'],
  ['es-CO', '0,42 m · 0,8 cm'],
])('on a phone set to %s, lists the sizes as %s', async (languageTag, expectedText) => {
  const app = await renderAppWithLanguageTags([languageTag]);

  app.openScreen('Tabs', { screen: 'Registrations' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the plant date in the local format', async () => {
  const app = await renderAppWithLanguageTags(['fr-FR']);

  app.openScreen('RegistrationDetail', { registrationId: registration.id });

  expect(await screen.findByText('Planté le 12 avr. 2026')).toBeOnTheScreen();
});

it('reports a start-up failure in the phone’s language', async () => {
  jest.spyOn(console, 'error').mockImplementation(noop);

  render(
    <App startApp={() => Promise.reject(new Error('SQLITE_FULL'))} languageTags={['pt-BR']} />,
  );

  expect(await screen.findByText('Não foi possível carregar')).toBeOnTheScreen();
});
