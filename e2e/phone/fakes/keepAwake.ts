import { currentProcess, deviceState, nativeCall } from '../rig/device';

const process = currentProcess();

/** The screen stays on while any tag is held. */
export const wakeLocks = deviceState('wakeLocks', () => ({ tags: new Set<string>() }));
process.onKill.push(() => wakeLocks.tags.clear());

export const activateKeepAwakeAsync = (tag: string) =>
  nativeCall(process, () => void wakeLocks.tags.add(tag));
export const deactivateKeepAwake = (tag: string) =>
  nativeCall(process, () => void wakeLocks.tags.delete(tag));
