import { act, fireEvent, screen } from '@testing-library/react-native';
import { UIManager } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Position } from '@common/types.ts';

import { POINT_INSIDE_SQUARE, SQUARE } from '../../../test/builders';
import {
  buildEditableRing,
  describeMapContract,
  renderMap,
  type MapDriver,
} from '../../../test/support/mapContract';
import { NO_PADDING } from './camera';
import { convertToLatLng } from './google/coordinates';

// The library asks this when it is first imported.
jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
const maps = jest.requireActual<typeof import('react-native-maps')>('react-native-maps');
const { GoogleMap } = jest.requireActual<typeof import('./GoogleMap')>('./GoogleMap');

const animateCamera = jest.spyOn(maps.default.prototype, 'animateCamera').mockImplementation();
const setCamera = jest.spyOn(maps.default.prototype, 'setCamera').mockImplementation();
const getCamera = jest.spyOn(maps.default.prototype, 'getCamera');

function getNativeMap(): ReactTestInstance {
  return screen.getByLabelText('Test map');
}

function fireNativeEvent(
  element: ReactTestInstance,
  name: string,
  nativeEvent = {},
): Promise<void> {
  return act(async () => fireEvent(element, name, { nativeEvent }));
}

function createCoordinateEvent(point: Position, action?: string): object {
  return { action, coordinate: convertToLatLng(point) };
}

const driver: MapDriver = {
  Map: (props) => <GoogleMap {...props} layer="standard" onReady={jest.fn()} />,
  testId: 'google-map',
  finishLoading: () => fireNativeEvent(getNativeMap(), 'mapReady'),
  tapPoint: (point) =>
    fireNativeEvent(getNativeMap(), 'press', createCoordinateEvent(point, 'press')),
  async dragVertex(label, to) {
    await fireNativeEvent(screen.getByLabelText(label), 'drag', createCoordinateEvent(to));
    await fireNativeEvent(screen.getByLabelText(label), 'dragEnd', createCoordinateEvent(to));
  },
  async panTo(center) {
    getCamera.mockResolvedValue({
      center: convertToLatLng(center),
      zoom: 18,
      pitch: 0,
      heading: 0,
    });
    await fireNativeEvent(getNativeMap(), 'regionChangeComplete');
  },
};

beforeEach(() => {
  animateCamera.mockClear();
  setCamera.mockClear();
});

describeMapContract(driver);

it('ignores a polygon press that bubbles to the map', async () => {
  const onPress = jest.fn();
  await renderMap(driver, { onPress });

  await fireNativeEvent(getNativeMap(), 'press', createCoordinateEvent([0, 0], 'polygon-press'));

  expect(onPress).not.toHaveBeenCalled();
});

it('reports a marker when the native map reports its press', async () => {
  const onPress = jest.fn();
  const markers = [{ id: 'tree', point: POINT_INSIDE_SQUARE, kind: 'local' as const }];
  await renderMap(driver, { markers, onPress });

  await fireNativeEvent(getNativeMap(), 'markerPress', createCoordinateEvent(POINT_INSIDE_SQUARE));

  expect(onPress.mock.lastCall[0].targets).toEqual([{ type: 'marker', id: 'tree' }]);
});

it("ignores a press on a site's label", async () => {
  const onPress = jest.fn();
  await renderMap(driver, { onPress });

  const event = { ...createCoordinateEvent(POINT_INSIDE_SQUARE), id: 'label' };
  await fireNativeEvent(getNativeMap(), 'markerPress', event);

  expect(onPress).not.toHaveBeenCalled();
});

it('lets a tap pass through a marker that cannot be dragged', async () => {
  await renderMap(driver, { markers: [{ id: 'tree', point: POINT_INSIDE_SQUARE, kind: 'local' }] });

  expect(screen.UNSAFE_getByType(maps.Marker).props.tappable).toBe(false);
});

it('draws no polygon for an outline of two vertices', async () => {
  const editableRing = buildEditableRing({ vertices: SQUARE.slice(0, 2), isClosed: false });
  await renderMap(driver, { editableRing });

  expect(screen.UNSAFE_queryByType(maps.Polygon)).toBeNull();
});

it('remounts a polygon when one of its vertices moves', async () => {
  const changeProps = await renderMap(driver, { editableRing: buildEditableRing() });
  const { instance } = screen.UNSAFE_getByType(maps.Polygon);

  changeProps({ editableRing: buildEditableRing({ vertices: SQUARE.with(0, [36.7999, -1.3]) }) });

  expect(screen.UNSAFE_getByType(maps.Polygon).instance).not.toBe(instance);
});

it('remounts a marker when its status changes', async () => {
  const marker = { id: 'tree', point: POINT_INSIDE_SQUARE };
  const changeProps = await renderMap(driver, { markers: [{ ...marker, kind: 'pending' }] });
  const { instance } = screen.UNSAFE_getByType(maps.Marker);

  changeProps({ markers: [{ ...marker, kind: 'uploaded' }] });

  expect(screen.UNSAFE_getByType(maps.Marker).instance).not.toBe(instance);
});

it('draws the guide line of an open outline without dashes', async () => {
  await renderMap(driver, { editableRing: buildEditableRing({ isClosed: false }) });

  const lines = screen.UNSAFE_getAllByType(maps.Polyline);

  expect(lines.map(({ props }) => props.lineDashPattern)).toEqual([undefined, undefined]);
});

it('keeps its target when the native camera stops before the map is ready', async () => {
  const onViewportChange = jest.fn();
  await renderMap({ ...driver, finishLoading: undefined }, { onViewportChange });
  onViewportChange.mockClear();

  await driver.panTo([10, 10]);

  expect(onViewportChange).not.toHaveBeenCalled();
});

it('moves the camera only once the map is ready, with a pitch and a heading', async () => {
  await renderMap({ ...driver, finishLoading: undefined }, {});
  expect(setCamera).not.toHaveBeenCalled();

  await driver.finishLoading?.();

  expect(setCamera.mock.lastCall?.[0]).toMatchObject({ zoom: 18, pitch: 0, heading: 0 });
});

it('animates to a new camera target', async () => {
  const changeProps = await renderMap(driver, {});

  changeProps({ cameraTarget: { center: [10, 50], zoom: 12 } });

  expect(animateCamera.mock.lastCall?.[0]).toMatchObject({ zoom: 12 });
});

it('sets the camera without an animation when the padding changes too', async () => {
  const changeProps = await renderMap(driver, {});

  changeProps({
    cameraTarget: { center: [10, 50], zoom: 12 },
    padding: { ...NO_PADDING, bottom: 200 },
  });

  expect(setCamera.mock.lastCall?.[0]).toMatchObject({ zoom: 12 });
});

it('does not animate to a camera that the user has panned to', async () => {
  await renderMap(driver, {});

  await driver.panTo([36.801, -1.299]);

  expect(animateCamera).not.toHaveBeenCalled();
});

it('turns off the native behaviors that intercept a press', async () => {
  await renderMap(driver, {});

  expect(screen.UNSAFE_getByType(maps.default).props).toMatchObject({
    poiClickEnabled: false,
    moveOnMarkerPress: false,
    toolbarEnabled: false,
    minZoomLevel: 1,
    maxZoomLevel: 20,
  });
});
