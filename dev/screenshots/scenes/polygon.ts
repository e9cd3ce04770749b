import type { Position, Ring } from '@common/types.ts';

import {
  buildAreaRegistration,
  buildCircle,
  buildPlantLocation,
  buildUuid,
  seedRegistrations,
} from '../../../test/builders';
import { pressButton } from '../../../test/support/browser/controls';
import type { Phone } from '../../../test/support/browser/phone';
import type { Scene } from '../scene';

const CORNERS: Ring = [
  [36.8, -1.3],
  [36.80042, -1.29982],
  [36.80075, -1.30009],
  [36.80069, -1.30051],
  [36.80027, -1.30063],
];
const LAST_POSITION: Position = [36.80005, -1.30041];
const REGISTRATION_ID = buildUuid();

async function startOutline(phone: Phone, mode: 'On site' | 'Off site'): Promise<void> {
  await phone.openScreen('RegistrationFlow');
  await phone.page.getByRole('radio', { name: /Many trees/ }).click();
  await phone.page.getByRole('radio', { name: mode }).click();
  await pressButton(phone.page, 'Outline the area');
  await phone.page.getByRole('button', { name: 'Close shape' }).waitFor();
}

/** Moves the phone, and waits until the header shows the fix by its accuracy. */
async function walkTo(phone: Phone, point: Position, accuracyM: number): Promise<void> {
  await phone.setControls({ point, accuracyM });
  await phone.page.getByText(`${accuracyM} m`, { exact: true }).last().waitFor();
}

async function walkCorners(phone: Phone, corners: Ring): Promise<void> {
  await startOutline(phone, 'On site');
  for (const [index, corner] of corners.entries()) {
    await walkTo(phone, corner, 6 + index);
    await pressButton(phone.page, 'Add my position');
  }
}

function createEditScene(name: string, polygon: Ring, show?: Scene['showState']): Scene {
  const plantLocations = [buildPlantLocation({ point: [36.8005, -1.30005], tag: 'A-101' })];
  return {
    name,
    seed: ({ database }) =>
      seedRegistrations(database, [
        buildAreaRegistration({ id: REGISTRATION_ID, polygon, plantLocations }),
      ]),
    async showState(phone: Phone): Promise<void> {
      await phone.openScreen('RegistrationFlow', {
        registrationId: REGISTRATION_ID,
        step: 'polygon',
      });
      // The trial click waits until the step accepts touches.
      await phone.page.getByRole('button', { name: 'Add points' }).click({ trial: true });
      await show?.(phone);
    },
  };
}

async function selectVertex({ page }: Phone): Promise<void> {
  await page.getByRole('img', { name: 'Point 2' }).click({ force: true });
  await page.getByText('Point 2 of 5').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'walking',
    async showState(phone: Phone): Promise<void> {
      await walkCorners(phone, CORNERS);
      await walkTo(phone, LAST_POSITION, 4);
    },
  },
  {
    name: 'recording',
    async showState(phone: Phone): Promise<void> {
      await startOutline(phone, 'On site');
      await pressButton(phone.page, 'Record while walking');
      for (const [index, corner] of CORNERS.entries()) await walkTo(phone, corner, 6 + index);
      await walkTo(phone, LAST_POSITION, 42);
    },
  },
  {
    name: 'weak-fix',
    async showState(phone: Phone): Promise<void> {
      await startOutline(phone, 'On site');
      await walkTo(phone, LAST_POSITION, 48);
      await pressButton(phone.page, 'Add my position');
    },
  },
  {
    name: 'searching',
    seed: ({ device }) => (device.location.hasSignal = false),
    showState: (phone) => startOutline(phone, 'On site'),
  },
  {
    name: 'too-few-points',
    async showState(phone: Phone): Promise<void> {
      await walkCorners(phone, CORNERS.slice(0, 2));
      await pressButton(phone.page, 'Save');
    },
  },
  {
    name: 'denied',
    async showState(phone: Phone): Promise<void> {
      await walkCorners(phone, CORNERS.slice(0, 3));
      await phone.setControls({ locationAccess: 'blocked' });
      await phone.page.getByRole('button', { name: 'Open Settings' }).last().waitFor();
    },
  },
  { name: 'off-site', showState: (phone) => startOutline(phone, 'Off site') },
  {
    name: 'coordinates',
    async showState(phone: Phone): Promise<void> {
      await startOutline(phone, 'Off site');
      await pressButton(phone.page, 'Type coordinates');
      await phone.page.getByRole('textbox', { name: 'Latitude' }).fill('95');
      await pressButton(phone.page, 'Use these coordinates');
    },
  },
  createEditScene('edit', CORNERS),
  createEditScene('edit-many-points', buildCircle(2000)),
  createEditScene('edit-selected', CORNERS, selectVertex),
  createEditScene('edit-crosshair', CORNERS, async (phone) => {
    await selectVertex(phone);
    await pressButton(phone.page, 'Move');
  }),
  createEditScene('edit-crossing', [...CORNERS.slice(0, 3), ...CORNERS.slice(3).reverse()]),
  createEditScene('edit-tree-outside', [...CORNERS.slice(0, 1), ...CORNERS.slice(3)]),
];
