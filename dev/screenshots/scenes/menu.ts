import type { Phone } from '../../../test/support/browser/phone';
import type { Scene } from '../scene';

function showMenuRow(title: string): (phone: Phone) => Promise<void> {
  return async ({ page, openScreen }) => {
    await openScreen('Tabs', { screen: 'Menu' });
    await page.getByRole('button', { name: title }).click();
  };
}

export const scenes: Scene[] = [
  { name: 'top', showState: ({ openScreen }) => openScreen('Tabs', { screen: 'Menu' }) },
  {
    name: 'settings',
    showState: async ({ page, openScreen }: Phone): Promise<void> => {
      await openScreen('Tabs', { screen: 'Menu' });
      await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'units', showState: showMenuRow('Units') },
  { name: 'language', showState: showMenuRow('Language') },
  { name: 'about', showState: showMenuRow('About') },
  {
    name: 'save-failed',
    showState: async ({ page, openScreen, setControls }: Phone): Promise<void> => {
      await openScreen('Tabs', { screen: 'Menu' });
      await setControls({ isDiskFull: true });
      await page.getByRole('switch').click();
      await page.getByText('could not be saved').waitFor();
    },
  },
  {
    name: 'crash',
    showState: async ({ page }: Phone): Promise<void> => {
      // The screen throws, because it requires parameters.
      await page.evaluate("window.preview.navigation.navigate('TreeDetail')");
      await page.getByText('Something went wrong').waitFor();
    },
  },
  {
    name: 'startup-failed',
    showState: async ({ page }: Phone): Promise<void> => {
      await page.route('**/*.wasm', (route) => route.abort());
      await page.reload();
      await page.getByText('This could not be loaded').waitFor();
    },
  },
];
