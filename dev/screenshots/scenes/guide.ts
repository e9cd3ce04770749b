import range from 'lodash/range';

import type { Scene } from '../scene';

const introductionScenes = range(3).map<Scene>((pageIndex) => ({
  name: `introduction-${pageIndex + 1}`,
  hasSeenIntroduction: false,
  showState: ({ page }) =>
    pageIndex === 0
      ? page.getByText('Skip').waitFor()
      : page.getByRole('button', { name: 'Next' }).click({ clickCount: pageIndex }),
}));

const topicScenes = Object.entries({
  height: 'Height',
  diameter: 'Diameter',
  samples: 'Choosing sample trees',
  gps: 'A good GPS position',
}).map<Scene>(([name, title]) => ({
  name,
  showState: async ({ page, openScreen }) => {
    await openScreen('Guide');
    await page
      .getByRole('heading', { name: title })
      .evaluate((heading) => heading.scrollIntoView());
  },
}));

export const scenes: Scene[] = [...introductionScenes, ...topicScenes];
