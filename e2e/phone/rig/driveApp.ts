import type * as TestingLibrary from '@testing-library/react-native';
import type { LatLon } from '@/types/geo';
import { pause } from './device';

const PATIENCE_MS = 30_000;
type Match = string | RegExp;

const nativeEventAt = ({ lat, lon }: LatLon, action?: string) => ({
  nativeEvent: { coordinate: { latitude: lat, longitude: lon }, action },
});

/** What a user can do and see. Everything waits for its element; the topmost match is taken. */
export function driveApp(library: typeof TestingLibrary, process: { isAlive: boolean }) {
  const { fireEvent } = library;
  const screen = library.screen;

  const visibleText = () =>
    screen
      .queryAllByText(/./)
      .map((element) => element.children.filter((child) => typeof child === 'string').join(''))
      .join(' | ');

  async function waitFor<T>(check: () => T, patienceMs = PATIENCE_MS): Promise<Awaited<T>> {
    for (const deadline = performance.now() + patienceMs; ; await pause(25)) {
      try {
        return await check();
      } catch (error) {
        if (process.isAlive && performance.now() < deadline) continue;
        error.message += `\n\nOn the screen: ${process.isAlive ? visibleText() : 'nothing, the app is not running'}`;
        throw error;
      }
    }
  }

  const topmost = <T>(what: Match, query: () => T[]) =>
    waitFor(() => {
      const found = query().at(-1);
      if (!found) throw new Error(`Not found: ${what}`);
      return found;
    });
  const byLabel = (label: Match) => topmost(label, () => screen.queryAllByLabelText(label));
  const byTestId = (id: Match) => topmost(id, () => screen.queryAllByTestId(id));
  const byLabelOrText = (match: Match) => [
    ...screen.queryAllByText(match),
    ...screen.queryAllByLabelText(match),
  ];
  const isEnabled = (element) => !element.props.accessibilityState?.disabled;

  return {
    screen,
    fireEvent,
    waitFor,
    byLabel,
    async labelOf(match: Match): Promise<string> {
      const { props } = await byLabel(match);
      return props['aria-label'] ?? props.accessibilityLabel;
    },
    byTestId,
    visibleText,
    /** Finds a text or an accessibility label. */
    see: (match: Match) => topmost(match, () => byLabelOrText(match)),
    seeNo: (match: Match) => waitFor(() => expect(byLabelOrText(match).length).toBe(0)),
    /** Presses by accessibility label, else by text, once the control is enabled. */
    async tap(match: Match) {
      const find = () => {
        const labelled = screen.queryAllByLabelText(match);
        const pressable = labelled.filter(({ props }) => props.onClick || props.onPress);
        return (pressable.length > 0 ? pressable : screen.queryAllByText(match)).filter(isEnabled);
      };
      await waitFor(() => {
        const element = find().at(-1);
        if (!element) throw new Error(`Nothing to tap: ${match}`);
        fireEvent.press(element);
      });
      await pause(0);
    },
    async type(label: Match, text: string) {
      const fields = () =>
        screen.queryAllByLabelText(label).filter(({ props }) => props.onChangeText);
      fireEvent.changeText(await topmost(label, fields), text);
    },
    map: {
      async press(position: LatLon) {
        fireEvent(await byTestId('map'), 'press', nativeEventAt(position, 'press'));
      },
      async longPress(position: LatLon) {
        fireEvent(await byTestId('map'), 'longPress', nativeEventAt(position));
      },
      async moveTo({ lat, lon }: LatLon, zoom: number) {
        await (
          await byTestId('map')
        ).props.moveByHand({ center: { latitude: lat, longitude: lon }, zoom });
        await pause(50);
      },
      async dragPin(label: Match, to: LatLon) {
        fireEvent(await byLabel(label), 'dragEnd', nativeEventAt(to));
      },
      async camera() {
        const { center, zoom, heading } = (await byTestId('map')).props.getCamera();
        return {
          center: { lat: center.latitude, lon: center.longitude },
          zoom,
          headingDeg: heading,
        };
      },
    },
  };
}

export type PhoneApp = ReturnType<typeof driveApp>;
