import type { RegistrationDraft } from '@/domain/draft/registrationDraft';

import { POINT_INSIDE_SQUARE } from '../../test/builders';
import { seedDraft } from '../../test/draftBuilders';
import { FAKE_PROJECTS, FAKE_SITES } from '../../test/fakes/server/fixtures';
import { pressButton } from '../../test/support/browser/controls';
import { seedProjects } from '../../test/support/projects';
import type { TestContext } from '../../test/support/testContext';
import type { Scene } from './scene';

const { northRidge, riverBend } = FAKE_SITES;

export interface DraftScene {
  name: string;
  draft: RegistrationDraft;
  seed?: (context: TestContext) => unknown;
  hasProjects?: boolean;
  /** Pressed in this order. */
  buttons?: (string | RegExp)[];
  expectedText: string | RegExp;
}

export function createDraftScene(scene: DraftScene): Scene {
  const { name, draft, seed, hasProjects, buttons = [], expectedText } = scene;
  return {
    name,
    async seed(context) {
      const { device, database } = context;
      device.location.setPosition(POINT_INSIDE_SQUARE, 4);
      await seedDraft(database, draft);
      await seed?.(context);
      if (!hasProjects) return;
      await seedProjects(database, [FAKE_PROJECTS.kijabe], [northRidge, riverBend]);
    },
    async showState({ page, openScreen }) {
      if (!draft.isOpen) await openScreen('RegistrationFlow', { registrationId: draft.id });
      for (const name of buttons) await pressButton(page, name);
      await page.getByText(expectedText).last().waitFor();
    },
  };
}
