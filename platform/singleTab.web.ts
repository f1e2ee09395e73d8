import type { TabBlock } from './singleTab';

// Only one tab can open the database. It holds a lock, which the browser frees however the tab
// ends. A newer tab asks for it, and the holder lets go by reloading into a page that opens nothing.

const NAME = 'outdoor-gps-tab';
const HANDED_OVER = 'outdoor-gps-handed-over';
const ANSWER_DEADLINE_MS = 10_000;

type Message = 'wanted' | 'busy';

const preparations = new Set<() => Promise<boolean>>();
let reportBlock: (block: TabBlock) => void;
const blocked = new Promise<TabBlock>((resolve) => (reportBlock = resolve));
let claim: Promise<void> | undefined;

/** Resolves once this tab may open the database, and never if it is blocked. */
export function claimTab(): Promise<void> {
  return (claim ??= tryClaim().then((block) => {
    if (!block) return;
    reportBlock(block);
    return new Promise(() => undefined);
  }));
}

export function whenTabBlocked(): Promise<TabBlock> {
  return blocked;
}

/** By reloading, since what this page read from storage is out of date by now. */
export function claimTabAgain(): void {
  location.reload();
}

export function beforeTabHandover(prepare: () => Promise<boolean>): () => void {
  preparations.add(prepare);
  return () => void preparations.delete(prepare);
}

async function tryClaim(): Promise<TabBlock | null> {
  if (!isSecureContext) {
    throw new Error('Browsers keep data for secure pages only. Open the app over https.');
  }
  if (sessionStorage.getItem(HANDED_OVER)) {
    sessionStorage.removeItem(HANDED_OVER);
    return 'handedOver';
  }
  const channel = new BroadcastChannel(NAME);
  if (!(await takeLock({ ifAvailable: true }))) {
    const block = await askForLock(channel);
    if (block) return block;
    await databaseFilesReleased();
  }
  channel.onmessage = ({ data }: MessageEvent<Message>) => {
    if (data === 'wanted') void answerRequest(channel);
  };
  return null;
}

/** Holds the lock for the life of the page. */
function takeLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(reject);
  });
}

async function askForLock(channel: BroadcastChannel): Promise<TabBlock | null> {
  const waiting = new AbortController();
  const deadline = setTimeout(() => waiting.abort('silent'), ANSWER_DEADLINE_MS);
  channel.onmessage = ({ data }: MessageEvent<Message>) => {
    if (data === 'busy') waiting.abort('busy');
  };
  channel.postMessage('wanted');
  try {
    await takeLock({ signal: waiting.signal });
    return null;
  } catch (error) {
    if (!waiting.signal.aborted) throw error;
    return waiting.signal.reason;
  } finally {
    clearTimeout(deadline);
  }
}

async function answerRequest(channel: BroadcastChannel): Promise<void> {
  const answers = await Promise.allSettled([...preparations].map((prepare) => prepare()));
  if (answers.every((answer) => answer.status === 'fulfilled' && answer.value)) {
    sessionStorage.setItem(HANDED_OVER, 'yes');
    location.reload();
  } else {
    channel.postMessage('busy');
  }
}

/** Only a worker can ask for a file as SQLite does. It tries for five seconds. */
const RELEASE_PROBE = `(async () => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const file of folder.values()) {
    for (let tries = 0; tries < 100; tries++) {
      const handle = await file.createSyncAccessHandle().catch(() => null);
      if (handle) { handle.close(); break; }
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
})().finally(() => postMessage('done'))`;

/** The old tab's SQLite worker outlives its lock by a moment, and expo-sqlite tries only once. */
async function databaseFilesReleased(): Promise<void> {
  const source = URL.createObjectURL(new Blob([RELEASE_PROBE], { type: 'text/javascript' }));
  const worker = new Worker(source);
  await new Promise((resolve) => (worker.onmessage = worker.onerror = resolve));
  worker.terminate();
  URL.revokeObjectURL(source);
}
