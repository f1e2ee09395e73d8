// Each launch loads every module anew, so whatever outlives the app's process is kept here.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

interface AppProcess {
  isAlive: boolean;
  onKill: (() => void)[];
}

const shared = ((globalThis as any).fakeDevice ??= {
  states: new Map<string, { value: object; fresh: () => object }>(),
  folder: null as string | null,
  process: { isAlive: false, onKill: [] } as AppProcess,
});

/** Node's own `fetch`, `require` and `setTimeout`, which no fake touches. */
export const node: { fetch: typeof fetch; require: NodeJS.Require; setTimeout: typeof setTimeout } =
  (globalThis as any).nodeGlobals;

export const pause = (ms: number) => new Promise((resolve) => node.setTimeout(resolve, ms));

/** State that survives a kill and is reset for each test. The object itself stays the same. */
export function deviceState<T extends object>(name: string, fresh: () => T): T {
  if (!shared.states.has(name)) shared.states.set(name, { value: fresh(), fresh });
  return shared.states.get(name).value;
}

/** An iPhone that has restarted can launch the app for a fix, but shows it no file until unlocked. */
export const dataProtection = deviceState('dataProtection', () => ({ isLocked: false }));

/** The app's container: a real folder that is deleted after each test. */
export function deviceFolder(): string {
  return (shared.folder ??= mkdtempSync(join(tmpdir(), 'phone-')));
}

export function wipeDevice() {
  for (const { value, fresh } of shared.states.values()) Object.assign(value, fresh());
  if (shared.folder) rmSync(shared.folder, { recursive: true, force: true });
  shared.folder = null;
}

/** Call it as a fake loads, to learn which process that copy of the fake belongs to. */
export const currentProcess = (): AppProcess => shared.process;

export function startProcess(): AppProcess {
  return (shared.process = { isAlive: true, onKill: [] });
}

/** An asynchronous native call, which a killed process never makes and never hears back from. */
export async function nativeCall<T>(process: AppProcess, work: () => T): Promise<Awaited<T>> {
  const unlessKilled = () => (process.isAlive ? undefined : new Promise<never>(() => {}));
  await unlessKilled();
  try {
    return await work();
  } finally {
    await unlessKilled();
  }
}
