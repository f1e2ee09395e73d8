import type * as TestingLibrary from '@testing-library/react-native';
import { setAppState } from '../fakes/appState';
import { links } from '../fakes/linking';
import { cutRequests, phoneFetch } from '../fakes/network';
import { driveApp } from './driveApp';
import { currentProcess, pause, startProcess } from './device';

export interface LaunchOptions {
  /** The link or file that the app is opened with. */
  url?: string;
}

/** Timers die with the process that set them. */
function trackTimers() {
  const original = { setTimeout, setInterval };
  const timers: any[] = [];
  for (const [name, set] of Object.entries(original)) {
    globalThis[name] = (...args: unknown[]) => {
      timers.push((set as any)(...args));
      return timers.at(-1);
    };
  }
  return () => {
    Object.assign(globalThis, original);
    timers.forEach(clearTimeout);
  };
}

let killRunningApp: (() => Promise<void>) | undefined;

/** Ends the app as the system does: it finishes no write and gets no warning. */
export async function killApp() {
  const kill = killRunningApp;
  killRunningApp = undefined;
  await kill?.();
}

async function startApp(state: 'active' | 'background', unmount?: () => void) {
  await killApp();
  const process = startProcess();
  jest.resetModules();
  setAppState(state);
  const stopTimers = trackTimers();
  // Loading Expo installs its own fetch, whose native side is not here.
  require('expo');
  Object.defineProperty(globalThis, 'fetch', {
    value: phoneFetch,
    configurable: true,
    writable: true,
  });
  killRunningApp = async () => {
    process.isAlive = false;
    process.onKill.forEach((end) => end());
    cutRequests();
    unmount?.();
    await pause(50);
    stopTimers();
  };
  require('@/index');
}

/** Starts the app's JavaScript with no screen, as Android does to deliver fixes. */
export const launchHeadless = () => startApp('background');

export async function launchApp({ url }: LaunchOptions = {}) {
  let library: typeof TestingLibrary | undefined;
  await startApp('active', () => library?.cleanup());
  links.launchUrl = url ?? null;
  library = require('@testing-library/react-native/pure');
  require('@testing-library/react-native/build/matchers/extend-expect');
  const { App } = require('@/App');
  library.render(require('react').createElement(App));
  // The app runs on real time and real I/O, so its updates are not wrapped in act().
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
  const app = driveApp(library, currentProcess());
  await app.waitFor(() => expect(app.screen.queryByLabelText('Starting')).toBeNull());
  return app;
}
