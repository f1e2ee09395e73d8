import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

export class FolderLockedError extends Error {
  constructor(folder: string) {
    super(
      `Another process is using the embedded database in ${folder}. Stop it first, or use another DATA_DIR.`,
    );
  }
}

type Unlock = () => Promise<void>;

/**
 * The owner listens on a socket in the folder. The system closes it however the owner dies, so a
 * stale lock is known at once, even where process ids repeat as they do in containers.
 */
export async function lockFolder(folder: string): Promise<Unlock> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if (process.platform === 'win32') return lockWithPipe(folder);

  const id = randomBytes(6).toString('hex');
  const ownName = `${id}.lock`;
  // A socket's path is limited to about 100 bytes, which the folder's own may exceed.
  const shortcut = path.join(tmpdir(), `gps-${id}`);
  await symlink(path.resolve(folder), shortcut);
  try {
    // Listening comes before looking: of two that start together, at least one sees the other.
    const stopListening = await listenAt(path.join(shortcut, ownName));
    const unlock = async () => {
      await stopListening();
      await rm(path.join(folder, ownName), { force: true });
    };
    for (const name of await readdir(folder)) {
      if (!name.endsWith('.lock') || name === ownName) continue;
      if (await isAnswering(path.join(shortcut, name))) {
        await unlock();
        throw new FolderLockedError(folder);
      }
      await rm(path.join(folder, name), { force: true });
    }
    return unlock;
  } finally {
    await rm(shortcut);
  }
}

/** Windows keeps pipes outside the file system, and frees the name with its owner. */
async function lockWithPipe(folder: string): Promise<Unlock> {
  const name = createHash('sha256')
    .update(await realpath(folder))
    .digest('hex');
  return listenAt(`\\\\.\\pipe\\outdoor-gps-${name}`).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new FolderLockedError(folder) : error;
  });
}

async function listenAt(socketPath: string): Promise<Unlock> {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(socketPath), 'listening');
  return async () => {
    await once(server.close(), 'close');
  };
}

function isAnswering(socketPath: string): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(socketPath, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', ({ code }: NodeJS.ErrnoException) =>
      resolve(code !== 'ECONNREFUSED' && code !== 'ENOENT'),
    );
  });
}
