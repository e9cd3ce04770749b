import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Position, Ring } from '@common/types.ts';

import { buildAreaRegistration, buildPlantLocation, buildSquare, SQUARE } from '../builders';
import { spyOnBackButton } from '../support/backButton';
import { pressControl, typeText } from '../support/controls';
import { dragOnMap, dragSymbol, findSymbolPoint, tapMap, tapSymbol } from '../support/map';
import { openNewOutline, openSavedOutline } from '../support/outline';
import { movePhone } from '../support/registrationFlow';
import type { RenderedApp } from '../support/renderApp';

const FAR_POINT: Position = [36.8003, -1.3];

function countVertices(): number {
  return screen.queryAllByLabelText(/^Point \d+$/).length;
}

async function addPositions(app: RenderedApp, points: Ring): Promise<void> {
  for (const point of points) {
    await movePhone(app, point);
    await pressControl('Add my position');
  }
}

async function typeCoordinates(latitude: string, longitude?: string): Promise<void> {
  await pressControl('Type coordinates');
  await typeText('Latitude', latitude);
  if (longitude) await typeText('Longitude', longitude);
  await pressControl('Use these coordinates');
}

describe('on site', () => {
  it('shows the area and the perimeter of the walked corners', async () => {
    await addPositions(await openNewOutline('On site'), SQUARE);

    expect(await screen.findByText(/^1\.23\sha$/)).toBeOnTheScreen();
    expect(screen.getByText(/^445\sm$/)).toBeOnTheScreen();
  });

  it('adds one vertex when the same fix is added twice', async () => {
    await addPositions(await openNewOutline('On site'), [FAR_POINT, FAR_POINT]);

    expect(await screen.findByText('This place already has a point')).toBeOnTheScreen();
    expect(countVertices()).toBe(1);
  });

  it('plays no haptic when a repeated fix is refused', async () => {
    const app = await openNewOutline('On site');

    await addPositions(app, [FAR_POINT, FAR_POINT]);

    expect(app.device.system.hapticCount).toBe(1);
  });

  it.each([
    ['Use this position', 1],
    ['Try again', 0],
  ])('after a weak fix and "%s", has %d vertices', async (choice, expectedCount) => {
    await movePhone(await openNewOutline('On site'), FAR_POINT, 48);
    await pressControl('Add my position');

    await pressControl(choice);

    expect(countVertices()).toBe(expectedCount);
  });

  it('offers no position to add after 2 minutes without a fix', async () => {
    const { device } = await openNewOutline('On site');
    device.location.hasSignal = false;

    await act(async () => device.clock.advanceTime(120_000));

    expect(await screen.findByRole('button', { name: 'Finding your position…' })).toBeDisabled();
  });

  it('adds no vertex when the map is tapped', async () => {
    await openNewOutline('On site');

    await tapMap({ x: 100, y: 400 });

    expect(countVertices()).toBe(0);
  });

  it('records a walk without its weak and repeated fixes', async () => {
    const app = await openNewOutline('On site');
    await pressControl('Record while walking');

    await movePhone(app, [36.8002, -1.3002], 60);
    await movePhone(app, FAR_POINT);
    await movePhone(app, FAR_POINT);

    expect(countVertices()).toBe(2);
  });

  it('keeps the walker on the screen during a long walk', async () => {
    const app = await openNewOutline('On site');
    await pressControl('Record while walking');

    for (let step = 1; step <= 10; step += 1) await movePhone(app, [36.8 + step * 0.0003, -1.3]);

    expect((await findSymbolPoint('Your position')).x).toBeLessThan(750);
  });

  it('moves the walker back into view when the panel grows over them', async () => {
    await openNewOutline('On site');
    await dragSymbol('Your position', { x: 0, y: 400 });

    const layout = { height: 400 };
    fireEvent(screen.getByText('Close shape'), 'layout', { nativeEvent: { layout } });

    const panelTop = Dimensions.get('window').height - layout.height;
    expect((await findSymbolPoint('Your position')).y).toBeLessThan(panelTop);
  });

  it('hides the crosshair when a recorded fix ends the selection', async () => {
    const app = await openNewOutline('On site');
    await addPositions(app, [FAR_POINT]);
    await tapSymbol('Point 1');
    await pressControl('Move');

    await pressControl('Record while walking');
    await movePhone(app, [36.8006, -1.3]);

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('records nothing while paused, and continues on resume', async () => {
    const app = await openNewOutline('On site');
    await pressControl('Record while walking');
    await pressControl('Pause recording');

    await movePhone(app, [36.8002, -1.3002]);
    await movePhone(app, FAR_POINT);
    await pressControl('Resume recording');

    expect(countVertices()).toBe(2);
  });
});

describe('off site', () => {
  it('zooms in and adds no vertex when the world map is tapped', async () => {
    await openNewOutline('Off site', []);
    await screen.findByText('Find the area');

    for (let tapCount = 0; tapCount < 4; tapCount += 1) await tapMap({ x: 375, y: 700 });

    expect(await screen.findByText('Draw the area')).toBeOnTheScreen();
    expect(countVertices()).toBe(0);
  });

  it('closes the outline when its first vertex is tapped', async () => {
    await openNewOutline('Off site');
    await tapMap({ x: 300, y: 600 });
    await tapMap({ x: 400, y: 600 });
    await tapMap({ x: 400, y: 700 });

    await tapSymbol('Point 1');

    expect(await screen.findByText('Adjust the outline')).toBeOnTheScreen();
  });

  it.each([
    ['typed with a decimal comma', '-1,2921', '36,8219'],
    ['pasted as a pair', '-1.2921, 36.8219', undefined],
  ])('adds a vertex from coordinates %s', async (_, latitude, longitude) => {
    await openNewOutline('Off site');

    await typeCoordinates(latitude, longitude);

    await tapSymbol('Point 1');
    expect(await screen.findByText('-1.292100, 36.821900')).toBeOnTheScreen();
  });

  it('refuses a latitude above 90 beside its field, and keeps the text', async () => {
    await openNewOutline('Off site');

    await typeCoordinates('95', '36');

    expect(await screen.findByText('Latitude must be between -90 and 90.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('95')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('inserts a vertex when a midpoint is tapped', async () => {
    await openSavedOutline(buildAreaRegistration());

    await tapSymbol('Add a point on this edge');

    expect(countVertices()).toBe(5);
  });

  it('deletes the selected vertex', async () => {
    await openSavedOutline(buildAreaRegistration());
    await tapSymbol('Point 3');

    await pressControl('Delete');

    expect(countVertices()).toBe(3);
  });

  it("stays in the editor when Android's back button ends a selection", async () => {
    const pressBackButton = spyOnBackButton();
    await openSavedOutline(buildAreaRegistration());
    await tapSymbol('Point 3');

    await pressBackButton();

    expect(await screen.findByRole('button', { name: 'Add points' })).toBeOnTheScreen();
  });

  it('places the selected vertex under the crosshair', async () => {
    await openSavedOutline(buildAreaRegistration());
    await tapSymbol('Point 3');
    await pressControl('Move');
    const crosshair = await findSymbolPoint('Point 3');

    await dragOnMap(crosshair, { x: crosshair.x - 40, y: crosshair.y });
    await pressControl('Place here');

    expect(await findSymbolPoint('Point 3')).toEqual({
      x: expect.closeTo(crosshair.x),
      y: expect.closeTo(crosshair.y),
    });
  });

  it('marks the crossing of a bow tie on the map, and does not save it', async () => {
    await openSavedOutline(buildAreaRegistration());
    await dragSymbol('Point 2', { x: -250, y: -700 });

    await pressControl('Save');

    expect(await screen.findByText('The edges cross')).toBeOnTheScreen();
    expect(screen.getByLabelText('The problem is here')).toBeOnTheScreen();
  });

  it('names the sample tree that an edit leaves outside', async () => {
    const plantLocations = [buildPlantLocation({ point: [36.8009, -1.2999], tag: 'A-101' })];
    await openSavedOutline(buildAreaRegistration({ plantLocations }));
    await tapSymbol('Point 2');
    await pressControl('Delete');

    await pressControl('Save');

    expect(
      await screen.findByText('Move the outline so that it includes A-101.'),
    ).toBeOnTheScreen();
  });

  it('names the limit when a drag makes the area too large', async () => {
    await openSavedOutline(buildAreaRegistration({ polygon: buildSquare([30, 0], 0.09) }));

    await dragSymbol('Point 3', { x: 30, y: -30 });

    expect(await screen.findByText(/the limit is 10,000/)).toBeOnTheScreen();
  });
});
