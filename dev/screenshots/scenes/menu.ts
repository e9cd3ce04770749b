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
];
