import { buildAreaRegistration, buildPlantLocation, GREVILLEA } from '../../test/builders';
import { type Fault, startFakeServer } from '../../test/fakes/server';
import type { Phone } from '../../test/support/browser/phone';
import { saveQueuedRegistration, saveQueuedRemeasurement } from '../../test/support/queuedItems';
import type { TestContext } from '../../test/support/testContext';
import { seedUploadedTree } from '../../test/support/uploadSeeds';
import type { Scene } from './scene';

export async function seedQueue(context: TestContext): Promise<void> {
  const plantLocations = [buildPlantLocation({ speciesId: GREVILLEA.id })];
  await saveQueuedRegistration(context, buildAreaRegistration({ status: 'pending' }));
  await saveQueuedRegistration(context, { plantLocations });
}

export async function seedOfflineDay(context: TestContext): Promise<void> {
  await saveQueuedRemeasurement(context, await seedUploadedTree(context));
  await seedQueue(context);
  context.device.network.setConnectionType('none');
}

export function startServerWithFault(fault: Fault): Scene['startServer'] {
  return async () => {
    const server = await startFakeServer();
    server.addFault(fault);
    return server;
  };
}

export function waitForText({ page }: Phone, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

/** Continues the state of `showState` by pressing a button. */
export function pressAfter(
  showState: (phone: Phone) => Promise<void>,
  buttonName: string | RegExp,
  expectedText: string,
): (phone: Phone) => Promise<void> {
  return async (phone: Phone): Promise<void> => {
    await showState(phone);
    await phone.page.getByRole('button', { name: buttonName }).last().click();
    await waitForText(phone, expectedText);
    await phone.page.getByText(expectedText).last().scrollIntoViewIfNeeded();
  };
}
