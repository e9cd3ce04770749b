import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect, type ReactElement } from 'react';
import { Text } from 'react-native';

import { READY_TIMEOUT_MS } from '@/components/map/MapCanvas';
import type { GoogleMapProps } from '@/components/map/types';
import type { LocationAccess } from '@/device/types';
import type { RegistrationRecord } from '@/domain/registrationRecord';
import { navigationRef } from '@/navigation/navigationRef';

import {
  buildAreaRegistration,
  buildPlantLocation,
  buildSingleRegistration,
  seedRegistrations,
} from '../builders';
import { FAKE_SITES } from '../fakes/server/fixtures';
import { pressControl } from '../support/controls';
import { findSymbolPoint, tapMap, tapSymbol } from '../support/map';
import { seedProjects } from '../support/projects';
import { renderApp, type RenderedApp } from '../support/renderApp';

const LOCAL_MARKER = 'Registration on this device';

function openMap(
  records: RegistrationRecord[],
  access: LocationAccess = 'denied',
): Promise<RenderedApp> {
  return renderApp({
    async seed({ database, device }) {
      device.location.access = access;
      await seedProjects(database);
      await seedRegistrations(database, records);
    },
  });
}

function waitForDetail(registrationId: string): Promise<void> {
  return waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RegistrationDetail',
      params: { registrationId },
    }),
  );
}

async function selectScope(name: RegExp): Promise<void> {
  await pressControl(/Go to a project or site/);
  await pressControl(name, 'radio');
}

it('shows the world and a banner without permission or registrations', async () => {
  await openMap([]);

  expect(await screen.findByText('Location is not allowed')).toBeOnTheScreen();
  expect(await screen.findByTestId('countries')).toBeOnTheScreen();
});

it('shows the last registration without permission', async () => {
  const last = buildAreaRegistration({ createdAt: '2026-05-01T09:00:00.000Z' });
  await openMap([last, buildSingleRegistration({ point: [10, 50] })]);

  expect(await screen.findByTestId(`shape-${last.id}`)).toBeOnTheScreen();
});

it("moves to the user's position at the first fix", async () => {
  await openMap([buildSingleRegistration({ point: [10, 50] })], 'granted');

  expect(await findSymbolPoint('Your position')).toMatchObject({ x: expect.closeTo(375) });
});

it('explains the first step when nothing is registered', async () => {
  await openMap([], 'granted');

  expect(await screen.findByText('Your trees will appear here')).toBeOnTheScreen();
});

it('draws a registration that is saved while the map is open', async () => {
  const { database } = await openMap([], 'granted');
  await screen.findByLabelText('Your position');

  await seedRegistrations(database, [buildSingleRegistration()]);

  expect(await screen.findByLabelText(LOCAL_MARKER)).toBeOnTheScreen();
});

it('opens the detail when a marker is tapped', async () => {
  const tree = buildSingleRegistration();
  await openMap([tree]);

  await tapSymbol(LOCAL_MARKER);

  await waitForDetail(tree.id);
});

it('opens the detail when a polygon is tapped', async () => {
  const area = buildAreaRegistration();
  await openMap([area]);
  await screen.findByTestId(`shape-${area.id}`);

  await tapMap({ x: 375, y: 700 });

  await waitForDetail(area.id);
});

it('resumes a draft when its marker is tapped', async () => {
  await openMap([buildSingleRegistration({ status: 'draft' })]);

  await tapSymbol('Draft registration');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('RegistrationFlow'));
});

it('separates the trees of a cluster when it is tapped', async () => {
  await openMap(
    [
      buildSingleRegistration({ point: [36.801, -1.3] }),
      buildSingleRegistration({ point: [36.8012, -1.3] }),
    ],
    'granted',
  );

  await tapSymbol('2 registrations');

  await waitFor(() => expect(screen.getAllByLabelText(LOCAL_MARKER)).toHaveLength(2));
});

it('lists registrations at the same position, and opens the chosen one', async () => {
  const tagged = buildSingleRegistration({
    plantLocations: [buildPlantLocation({ tag: 'A-102' })],
  });
  await openMap([buildSingleRegistration(), tagged]);
  await tapSymbol('2 registrations');

  await pressControl(/A-102/);

  await waitForDetail(tagged.id);
});

it('pans to the picked site and shows its totals', async () => {
  const { id: siteId, projectId } = FAKE_SITES.riverBend;
  await openMap([buildAreaRegistration({ projectId, siteId }), buildSingleRegistration()]);

  await selectScope(/River bend/);

  expect(await screen.findByTestId(`boundary-${siteId}`)).toBeOnTheScreen();
  expect(screen.getByText(/^River bend · 1,200 trees · 1\.23\sha$/)).toBeOnTheScreen();
});

it('names the project of a site in the picker', async () => {
  await openMap([]);

  await pressControl(/Go to a project or site/);

  expect(await screen.findByText('Site in Gazi Bay · No trees yet')).toBeOnTheScreen();
});

it('pans to the sites of a project that has no boundary', async () => {
  await openMap([buildSingleRegistration()]);

  await selectScope(/^\W*Gazi Bay/);

  expect(await screen.findByTestId(`boundary-${FAKE_SITES.creek.id}`)).toBeOnTheScreen();
});

it('shows all registrations clear of the zoom buttons', async () => {
  await openMap([
    buildSingleRegistration({ point: [36.8, -1.3] }),
    buildSingleRegistration({
      point: [36.9, -1.2],
      status: 'pending',
      createdAt: '2026-05-01T09:00:00.000Z',
    }),
  ]);

  await selectScope(/All registrations/);

  expect((await findSymbolPoint(LOCAL_MARKER)).x).toBeGreaterThan(80);
});

describe('with a Google Maps key', () => {
  function UnreadyMap({ layer }: GoogleMapProps): ReactElement {
    return <Text>Google {layer}</Text>;
  }

  function ReadyMap(props: GoogleMapProps): ReactElement {
    const { onReady } = props;
    useEffect(() => onReady(), [onReady]);
    return <UnreadyMap {...props} />;
  }

  it('falls back to the grid when Google does not become ready', async () => {
    const { device } = await renderApp({ GoogleMap: UnreadyMap });
    await screen.findByText('Google standard');

    await act(async () => device.clock.advanceTime(READY_TIMEOUT_MS));

    expect(await screen.findByTestId('grid-map')).toBeOnTheScreen();
  });

  it('tries Google again when the user chooses another layer after a timeout', async () => {
    const { device } = await renderApp({ GoogleMap: UnreadyMap });
    await screen.findByText('Google standard');
    await act(async () => device.clock.advanceTime(READY_TIMEOUT_MS));

    await pressControl('Layers and legend');
    await pressControl('Satellite', 'radio');
    await pressControl('Close');

    expect(await screen.findByText('Google satellite')).toBeOnTheScreen();
  });

  it('stays on Google once it is ready', async () => {
    const { device } = await renderApp({ GoogleMap: ReadyMap });
    await screen.findByText('Google standard');

    await act(async () => device.clock.advanceTime(READY_TIMEOUT_MS));

    expect(screen.queryByTestId('grid-map')).toBeNull();
  });

  it('switches to the grid when the user chooses it', async () => {
    await renderApp({ GoogleMap: ReadyMap });
    await pressControl('Layers and legend');

    await pressControl('Grid', 'radio');
    await pressControl('Close');

    expect(await screen.findByTestId('grid-map')).toBeOnTheScreen();
  });
});
