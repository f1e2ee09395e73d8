import { fork, type ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { extname, join } from 'node:path';
import PQueue from 'p-queue';
import type { RenderJob, RenderReply } from './block';
import { unavailable } from './unavailable';

const MAX_PROCESSES = 4;
const MAX_WAITING_BLOCKS = 200;
const BLOCK_DEADLINE_MS = 120_000;
/** A process holds some 200 MB, and the files of regions that may have been removed. */
const IDLE_MS = 5 * 60_000;

// Beside this file: as TypeScript in a checkout, and as a bundle of its own in the package.
const ENTRY = join(__dirname, `renderProcess${extname(__filename)}`);
const LOADER = ENTRY.endsWith('.ts') ? ['--import', 'tsx'] : [];

interface IdleProcess {
  child: ChildProcess;
  /** A process draws one set of regions all its life, since Mapnik keeps their files mapped. */
  regions: RenderJob['regions'];
  retirement: NodeJS.Timeout;
}

function replyOf(child: ChildProcess, job: RenderJob): Promise<RenderReply> {
  return new Promise((resolve) => {
    const deadline = setTimeout(() => child.kill('SIGKILL'), BLOCK_DEADLINE_MS);
    const settle = (reply: RenderReply) => {
      clearTimeout(deadline);
      child.off('message', settle).off('close', onClose);
      resolve(reply);
    };
    const onClose = () =>
      settle({ error: `The renderer stopped (${child.signalCode ?? child.exitCode}).` });
    child.on('message', settle).on('close', onClose);
    if (child.connected) child.send(job);
  });
}

/**
 * Draws blocks in child processes. In this one, Mapnik would take the libuv threads that
 * passwords, files and compression need, and a crash in it would end the server.
 */
export class RenderPool {
  private readonly queue = new PQueue({
    concurrency: Math.min(MAX_PROCESSES, availableParallelism()),
  });
  private readonly children = new Set<ChildProcess>();
  private readonly idle: IdleProcess[] = [];
  private isClosed = false;

  constructor(private readonly onError: (error: Error) => void) {}

  isFree(): boolean {
    return this.queue.pending < this.queue.concurrency;
  }

  async render(job: RenderJob): Promise<Buffer[]> {
    if (this.queue.size >= MAX_WAITING_BLOCKS)
      throw unavailable('The map is busy. Try again shortly.');
    return this.queue.add(async () => {
      if (this.isClosed) throw unavailable('The server is stopping.');
      const child = this.takeIdle(job) ?? this.start();
      const reply = await replyOf(child, job);
      if ('error' in reply) {
        child.kill();
        throw new Error(reply.error);
      }
      const retirement = setTimeout(() => child.kill(), IDLE_MS).unref();
      this.idle.push({ child, regions: job.regions, retirement });
      return reply.tiles;
    });
  }

  close() {
    this.isClosed = true;
    for (const child of this.children) child.kill();
  }

  private takeIdle({ regions }: RenderJob): ChildProcess | undefined {
    for (let entry = this.idle.pop(); entry; entry = this.idle.pop()) {
      const { child } = entry;
      clearTimeout(entry.retirement);
      if (entry.regions === regions && child.connected && !child.killed) return child;
      child.kill();
    }
    return undefined;
  }

  private start(): ChildProcess {
    const child = fork(ENTRY, { execArgv: LOADER, serialization: 'advanced' });
    this.children.add(child);
    return child.on('error', this.onError).on('close', () => this.children.delete(child));
  }
}
