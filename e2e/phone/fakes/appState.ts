import { deviceState } from '../rig/device';
import { systemListeners } from '../rig/listeners';

const state = deviceState('appState', () => ({ current: 'active' }));
const listeners = systemListeners<(state: string) => void>('appState');

/** 'background' is also what a locked screen gives, and 'inactive' a prompt on iOS. */
export function setAppState(next: 'active' | 'inactive' | 'background') {
  state.current = next;
  listeners.all().forEach((listener) => listener(next));
}

export default {
  get currentState() {
    return state.current;
  },
  addEventListener: (event: string, listener) =>
    event === 'change' ? listeners.add(listener) : { remove() {} },
};
