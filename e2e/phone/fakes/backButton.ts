import { systemListeners } from '../rig/listeners';

const listeners = systemListeners<() => boolean>('backButton');

/** Returns false where Android would have left the app. */
export const pressBack = () =>
  listeners
    .all()
    .reverse()
    .some((listener) => listener());

export default { addEventListener: (_event: string, listener) => listeners.add(listener) };
