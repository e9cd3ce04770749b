import type { Phone } from '../../../test/support/browser/phone';
import type { Scene } from '../scene';

function showMenuRow(title: string): (phone: Phone) => Promise<void> {
  return async ({ page, navigate }) => {
    await navigate('Tabs', { screen: 'Menu' });
    await page.getByRole('button', { name: title }).click();
  };
}

export const scenes: Scene[] = [
  { name: 'top', show: ({ navigate }) => navigate('Tabs', { screen: 'Menu' }) },
  {
    name: 'settings',
    show: async ({ page, navigate }: Phone): Promise<void> => {
      await navigate('Tabs', { screen: 'Menu' });
      await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'units', show: showMenuRow('Units') },
  { name: 'language', show: showMenuRow('Language') },
  { name: 'about', show: showMenuRow('About') },
];
