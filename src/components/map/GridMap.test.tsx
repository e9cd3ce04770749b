import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { dragOnMap, findSymbolPoint, fireMapGesture, tapMap } from '../../../test/support/map';
import {
  buildEditableRing,
  CONTRACT_PROJECTION,
  describeMapContract,
  renderMap,
  type MapDriver,
} from '../../../test/support/mapContract';
import { WORLD_TARGET } from './camera';
import { GridMap } from './GridMap';
import { projectToScreen } from './projection';

const MAP_CENTER = { x: 200, y: 400 };

const driver: MapDriver = {
  Map: GridMap,
  testId: 'grid-map',
  tapPoint: (point) => tapMap(projectToScreen(CONTRACT_PROJECTION, point)),
  dragVertex: async (label, to) =>
    dragOnMap(await findSymbolPoint(label), projectToScreen(CONTRACT_PROJECTION, to)),
  panTo: (center) => dragOnMap(projectToScreen(CONTRACT_PROJECTION, center), MAP_CENTER),
};

describeMapContract(driver);

it('draws country outlines when zoomed out', async () => {
  await renderMap(driver, { cameraTarget: WORLD_TARGET });

  expect(screen.getByTestId('countries')).toBeOnTheScreen();
});

it('draws no country outlines at street level', async () => {
  await renderMap(driver, {});

  expect(screen.queryByTestId('countries')).toBeNull();
});

it('zooms in one level on a double tap', async () => {
  const onViewportChange = jest.fn();
  await renderMap(driver, { onViewportChange });

  await tapMap(MAP_CENTER, 'double-tap');

  expect(onViewportChange.mock.lastCall[0].zoom).toBe(19);
});

it('zooms out two levels when pinched to a quarter', async () => {
  const onViewportChange = jest.fn();
  await renderMap(driver, { onViewportChange });

  await fireMapGesture(
    'pinch',
    [1, 1, 0.5, 0.25].map((scale) => ({ scale, focalX: 200, focalY: 400 })),
  );

  expect(onViewportChange.mock.lastCall[0].zoom).toBe(16);
});

it('leaves the vertex in place when its drag is cancelled', async () => {
  const onVertexMove = jest.fn();
  await renderMap(driver, { editableRing: buildEditableRing({ onVertexMove }) });
  const vertexPoint = await findSymbolPoint('Point 1');

  await fireMapGesture('pan', [
    { ...vertexPoint, state: State.BEGAN },
    { ...vertexPoint, state: State.ACTIVE },
    { ...MAP_CENTER, state: State.ACTIVE },
    { ...MAP_CENTER, state: State.CANCELLED },
  ]);

  expect(onVertexMove).not.toHaveBeenCalled();
});
