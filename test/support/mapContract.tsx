import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Position, Ring } from '@common/types.ts';

import { createProjection } from '@/components/map/projection';
import type { EditableRing, MapProps } from '@/components/map/types';
import type { Dependencies } from '@/dependencies';
import { DependenciesContext } from '@/hooks/useDependencies';
import { createI18n } from '@/i18n/createI18n';

import { POINT_INSIDE_SQUARE, SQUARE } from '../builders';
import { createTestContext } from './testContext';

/** Operates one implementation of `MapProps` as a finger would. */
export interface MapDriver {
  Map: ComponentType<MapProps>;
  testId: string;
  /** Completes whatever the implementation needs before it draws. */
  finishLoading?: () => Promise<void>;
  tapPoint: (point: Position) => Promise<void>;
  dragVertex: (label: string, to: Position) => Promise<void>;
  /** Pans until `center` is in the middle of the map. */
  panTo: (center: Position) => Promise<void>;
}

const SIZE = { width: 400, height: 800 };
const CAMERA = { center: POINT_INSIDE_SQUARE, zoom: 18 };
export const CONTRACT_PROJECTION = createProjection(CAMERA, SIZE);
const FIRST_VERTEX: Position = [36.8, -1.3];

function expectNear([longitude, latitude]: Position): Position {
  return [expect.closeTo(longitude, 6), expect.closeTo(latitude, 6)];
}

export function buildEditableRing(overrides: Partial<EditableRing> = {}): EditableRing {
  return {
    vertices: SQUARE,
    isClosed: true,
    selectedIndex: null,
    hasMidpoints: false,
    ...overrides,
  };
}

/** Renders the map at CONTRACT_PROJECTION, and returns a function that changes its props. */
export async function renderMap(
  { Map, testId, finishLoading }: MapDriver,
  props: Partial<MapProps>,
): Promise<(changes: Partial<MapProps>) => void> {
  const dependencies = (await createTestContext()) as unknown as Dependencies;
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const i18n = createI18n('en');
  const Providers = ({ children }: { children: ReactNode }): ReactElement => (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <DependenciesContext value={dependencies}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </DependenciesContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
  const allProps = { accessibilityLabel: 'Test map', cameraTarget: CAMERA, ...props };
  render(<Map {...allProps} />, { wrapper: Providers });
  const layoutEvent = { nativeEvent: { layout: SIZE } };
  fireEvent(screen.getByTestId(testId, { includeHiddenElements: true }), 'layout', layoutEvent);
  await finishLoading?.();
  return (changes) => screen.rerender(<Map {...allProps} {...changes} />);
}

export function describeMapContract(driver: MapDriver): void {
  const shapes = [{ id: 'plot', ring: SQUARE, status: 'uploaded' as const }];

  it('draws shapes, boundaries, markers, clusters, the user and a problem', async () => {
    const closedSquare = [...SQUARE, FIRST_VERTEX];
    await renderMap(driver, {
      shapes,
      boundaries: [
        {
          id: 'ridge',
          kind: 'site',
          name: 'Ridge',
          boundary: { type: 'Polygon', coordinates: [closedSquare] },
        },
      ],
      markers: [{ id: 'tree', point: FIRST_VERTEX, kind: 'pending' }],
      clusters: [{ id: 'group', point: POINT_INSIDE_SQUARE, count: 128 }],
      userPosition: { point: POINT_INSIDE_SQUARE, accuracyM: 8 },
      problemPoint: POINT_INSIDE_SQUARE,
    });

    expect(screen.getByTestId('shape-plot')).toBeOnTheScreen();
    expect(screen.getByTestId('boundary-ridge')).toBeOnTheScreen();
    for (const label of [
      'Ridge',
      'Registration waiting to upload',
      '128 registrations',
      'Your position',
      'The problem is here',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it.each<[string, Ring]>([
    ['two vertices', SQUARE.slice(0, 2)],
    ['a vertex that is not a number', [...SQUARE, [NaN, 0]]],
  ])('draws no shape for a ring with %s', async (_, ring) => {
    await renderMap(driver, { shapes: [{ id: 'plot', ring, status: 'corrupt' }] });

    expect(screen.queryByTestId('shape-plot')).toBeNull();
  });

  it('draws at most 300 markers', async () => {
    const markers = Array.from({ length: 400 }, (_, index) => ({
      id: String(index),
      point: POINT_INSIDE_SQUARE,
      kind: 'alive' as const,
    }));
    await renderMap(driver, { markers });

    expect(screen.getAllByLabelText('Living tree')).toHaveLength(300);
  });

  it('does not redraw a shape when the user position changes', async () => {
    const changeProps = await renderMap(driver, { shapes });
    const { props } = screen.getByTestId('shape-plot');

    changeProps({ userPosition: { point: FIRST_VERTEX, accuracyM: 5 } });

    expect(screen.getByTestId('shape-plot').props).toBe(props);
  });

  it('reports the position and no target when empty ground is tapped', async () => {
    const onPress = jest.fn();
    await renderMap(driver, { shapes, onPress });

    await driver.tapPoint([36.8005, -1.2985]);

    expect(onPress).toHaveBeenCalledWith({ point: expectNear([36.8005, -1.2985]), targets: [] });
  });

  it('reports a marker before the shape under it', async () => {
    const onPress = jest.fn();
    const markers = [{ id: 'tree', point: POINT_INSIDE_SQUARE, kind: 'local' as const }];
    await renderMap(driver, { shapes, markers, onPress });

    await driver.tapPoint(POINT_INSIDE_SQUARE);

    expect(onPress.mock.lastCall[0].targets).toEqual([
      { type: 'marker', id: 'tree' },
      { type: 'shape', id: 'plot' },
    ]);
  });

  it('reports the edge when its midpoint is tapped', async () => {
    const onPress = jest.fn();
    await renderMap(driver, { editableRing: buildEditableRing({ hasMidpoints: true }), onPress });

    await driver.tapPoint([36.801, -1.2995]);

    expect(onPress.mock.lastCall[0].targets).toEqual([
      { type: 'midpoint', edgeIndex: 1, point: expectNear([36.801, -1.2995]) },
    ]);
  });

  it('reports one move when a vertex is dragged', async () => {
    const onVertexMove = jest.fn();
    await renderMap(driver, { editableRing: buildEditableRing({ onVertexMove }) });

    await driver.dragVertex('Point 2', [36.8012, -1.3003]);

    expect(onVertexMove.mock.calls).toEqual([[1, expectNear([36.8012, -1.3003])]]);
  });

  it('reports the viewport after a pan', async () => {
    const onViewportChange = jest.fn();
    await renderMap(driver, { onViewportChange });

    await driver.panTo([36.801, -1.299]);

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({
      center: expectNear([36.801, -1.299]),
      zoom: 18,
    });
  });

  it('zooms one level when the zoom button is pressed', async () => {
    const onViewportChange = jest.fn();
    await renderMap(driver, { onViewportChange });

    fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));

    expect(onViewportChange.mock.lastCall[0].zoom).toBe(17);
  });

  it('moves to a new camera target after a pan', async () => {
    const onViewportChange = jest.fn();
    const changeProps = await renderMap(driver, { onViewportChange });
    await driver.panTo([36.801, -1.299]);

    changeProps({ cameraTarget: { center: [10, 50], zoom: 12 } });

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({
      center: expectNear([10, 50]),
      zoom: 12,
    });
  });

  it('has no zoom buttons when it is not interactive', async () => {
    await renderMap(driver, { isInteractive: false });

    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
  });
}
