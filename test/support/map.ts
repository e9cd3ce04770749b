import { act, screen, within } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { PlanePoint } from '@/domain/map/mercator';

// These functions operate the grid map that is visible, in its screen points.

type GestureName = 'tap' | 'double-tap' | 'pan' | 'pinch';

export async function fireMapGesture(name: GestureName, events: object[]): Promise<void> {
  const map = await screen.findByTestId('grid-map');
  // Gesture Handler attaches the callbacks of the latest render in a microtask.
  await act(async () => undefined);
  const gesture = getByGestureTestId(`${map.props['aria-label']}/${name}`);
  await act(async () => fireGestureHandler(gesture, events));
}

export function tapMap(screenPoint: PlanePoint, name: GestureName = 'tap'): Promise<void> {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  return fireMapGesture(
    name,
    states.map((state) => ({ ...screenPoint, state })),
  );
}

export function dragOnMap(from: PlanePoint, to: PlanePoint): Promise<void> {
  const end = { ...to, translationX: to.x - from.x, translationY: to.y - from.y };
  const start = { ...from, translationX: 0, translationY: 0 };
  return fireMapGesture('pan', [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    { ...end, state: State.ACTIVE },
    { ...end, state: State.END },
  ]);
}

/** Where the first symbol with the accessible name `label` is drawn. */
export async function findSymbolPoint(label: string): Promise<PlanePoint> {
  const [symbol] = await within(await screen.findByTestId('grid-map')).findAllByLabelText(label);
  for (let element = symbol?.parent; element; element = element.parent) {
    const { left, top } = StyleSheet.flatten<ViewStyle>(element.props.style) ?? {};
    if (typeof left === 'number' && typeof top === 'number') return { x: left, y: top };
  }
  throw new Error(`The symbol "${label}" has no position`);
}

export async function tapSymbol(label: string): Promise<void> {
  await tapMap(await findSymbolPoint(label));
}

export async function dragSymbol(label: string, offset: PlanePoint): Promise<void> {
  const from = await findSymbolPoint(label);
  await dragOnMap(from, { x: from.x + offset.x, y: from.y + offset.y });
}
