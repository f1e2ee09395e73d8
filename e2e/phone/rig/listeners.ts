import { currentProcess, deviceState } from './device';

/** Listeners of a system event, oldest first. A kill removes them. */
export function systemListeners<Listener>(event: string) {
  const state = deviceState(`listeners of ${event}`, () => ({ all: new Set<Listener>() }));
  return {
    all: () => [...state.all],
    add(listener: Listener) {
      const remove = () => void state.all.delete(listener);
      state.all.add(listener);
      currentProcess().onKill.push(remove);
      return { remove };
    },
  };
}
