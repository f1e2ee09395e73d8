import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { MapRenderer } from '@/components/map/MapRenderer';
import { metresPerPixel } from '@/core/geo/mercator';
import { offset, TRAILHEAD } from '@/e2e/support/walks';
import { pause } from './rig/device';

jest.mock('@/components/map/NativeTileLayers', () => ({ NativeTileLayers: () => null }));

const CAMERA = { center: TRAILHEAD, zoom: 12, headingDeg: 0 };
const POINTS = [offset(0, 0), offset(0, 900), offset(900, 0)];
const line = (id: string, more = {}) => ({ id, points: POINTS, color: '#007AFF', ...more });
const drawn = (testID: string) => screen.getByTestId(testID).props;

function mountMap(shapes: object) {
  let isFocused = true;
  const listeners = { focus: new Set<() => unknown>(), blur: new Set<() => unknown>() };
  const navigation: any = {
    isFocused: () => isFocused,
    addListener: (name, listener) => (
      listeners[name].add(listener),
      () => listeners[name].delete(listener)
    ),
  };
  const tell = (name: 'focus' | 'blur') => {
    isFocused = name === 'focus';
    return Promise.all([...listeners[name]].map((listener) => listener()));
  };
  const screenEvents = { blur: () => act(() => void tell('blur')), focus: () => tell('focus') };
  const props: any = {
    ref: createRef(),
    initialCamera: CAMERA,
    viewport: CAMERA,
    ...{ lines: [], areas: [], pins: [], logoLiftPx: 0 },
    ...{ onCamera() {}, onStatus() {}, onGesture() {}, onPress: jest.fn() },
  };
  const map = (given: object) => (
    <NavigationContext value={navigation}>
      <MapRenderer {...props} {...given} />
    </NavigationContext>
  );
  render(map(shapes));
  return { ...props, screenEvents, update: (next: object) => screen.rerender(map(next)) };
}

async function showMap(shapes: object) {
  const map = mountMap(shapes);
  await screen.findByTestId('map');
  return map;
}

test('a press on a shape is no press on the ground', async () => {
  const onPress = jest.fn();
  const map = await showMap({
    lines: [line('way', { onPress })],
    areas: [{ id: 'field', vertices: POINTS, color: '#007AFF', onPress }],
  });
  fireEvent.press(screen.getByTestId('map-line:way'));
  fireEvent.press(screen.getByTestId('map-area:field'));
  expect(onPress).toHaveBeenCalledTimes(2);
  expect(map.onPress).not.toHaveBeenCalled();
});

test('a press on a pin that does nothing is a press on the ground', async () => {
  const look = { kind: 'user', shape: 'dot' };
  const map = await showMap({ pins: [{ id: 'user', position: { ...TRAILHEAD, acc: 5 }, look }] });
  fireEvent.press(screen.getByTestId('map-pin:user'));
  expect(map.onPress.mock.calls).toEqual([[{ lat: TRAILHEAD.lat, lon: TRAILHEAD.lon }]]);
});

test('a pin whose move is refused goes back', async () => {
  const look = { kind: 'midpoint', color: 'red' };
  await showMap({ pins: [{ id: 'middle', position: TRAILHEAD, look, onDragEnd() {} }] });
  const nativeEvent = { coordinate: { latitude: 1, longitude: 2 } };
  fireEvent(screen.getByTestId('map-pin:middle'), 'dragEnd', { nativeEvent });
  expect(drawn('map-pin:middle').coordinate.latitude).toBe(TRAILHEAD.lat);
});

test('a pin stays where it was moved to, and goes back there from a refused move', async () => {
  const look = { kind: 'midpoint', color: 'red' };
  const pinAt = (position) => ({ pins: [{ id: 'middle', position, look, onDragEnd() {} }] });
  const dropAt = (latitude: number) =>
    fireEvent(screen.getByTestId('map-pin:middle'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude, longitude: 2 } },
    });
  const map = await showMap(pinAt(TRAILHEAD));
  act(() => {
    dropAt(1);
    map.update(pinAt({ lat: 1, lon: 2 }));
  });
  expect(drawn('map-pin:middle').coordinate.latitude).toBe(1);
  dropAt(5);
  expect(drawn('map-pin:middle').coordinate.latitude).toBe(1);
});

test('a screen that was covered before its map had started comes back with its shapes', async () => {
  const map = mountMap({ lines: [line('track')] });
  map.screenEvents.blur();
  map.ref.current.setCamera({ ...CAMERA, zoom: 16 }, false);
  await act(() => pause(10));
  await act(() => map.screenEvents.focus());
  await screen.findByTestId('map-line:track');
  expect(drawn('map').getCamera().zoom).toBe(16);
});

test('dashes are 12 points long, and go when a line turns solid', async () => {
  const map = await showMap({ lines: [line('leg', { isDashed: true })] });
  const unitsAPoint = Platform.OS === 'ios' ? metresPerPixel(TRAILHEAD.lat, 12) : PixelRatio.get();
  expect(drawn('map-line:leg').lineDashPattern[0]).toBeCloseTo(12 * unitsAPoint);
  map.update({ lines: [line('leg')] });
  expect(drawn('map-line:leg').lineDashPattern).toBeUndefined();
});

test('a screen that comes back shows the line and the camera that were set meanwhile', async () => {
  const map = await showMap({ lines: [line('track', { points: POINTS.slice(0, 2) })] });
  map.screenEvents.blur();
  map.update({ lines: [line('track')] });
  await act(async () => {
    map.ref.current.setCamera({ ...CAMERA, zoom: 16 }, true);
    await map.screenEvents.focus();
  });
  await act(() => pause(10));
  expect(drawn('map-line:track').coordinates).toHaveLength(3);
  expect(drawn('map').getCamera().zoom).toBe(16);
});

test('no shape is asked to change places', async () => {
  const pin = (id: string) => ({ id, position: TRAILHEAD, look: { kind: 'handle', color: 'red' } });
  const map = await showMap({ lines: [line('a'), line('b')], pins: [pin('held')] });
  const first = screen.getByTestId('map-line:b');
  const { zIndex } = drawn('map-pin:held');

  map.update({ lines: [line('new'), line('a'), line('b')], pins: [pin('new'), pin('held')] });
  expect(screen.getByTestId('map-line:b') === first).toBe(true);
  expect(drawn('map-pin:held').zIndex).toBe(zIndex);

  map.update({ lines: [line('b'), line('a')] });
  expect(screen.getByTestId('map-line:b') === first).toBe(false);
});
