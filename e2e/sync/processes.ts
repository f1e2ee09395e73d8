import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The server as `npm run server` starts it, in a process that can be killed. */
export async function spawnServer(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'tools/command.ts', 'server'], {
    env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'silent', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [ready] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(ready))?.[0];
  if (!url) throw new Error(`The server did not start: ${ready}`);
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

const DEBIAN_FOLDER = '/usr/lib/postgresql';
export const canStartPostgres = existsSync(DEBIAN_FOLDER);

/** A PostgreSQL server of the test's own, since it gets crashed. */
export async function startOwnPostgres() {
  const programs = join(DEBIAN_FOLDER, readdirSync(DEBIAN_FOLDER).at(-1), 'bin');
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid() === 0;
  if (isRoot) execFileSync('chown', ['postgres', folder]);
  async function run(program: string, ...args: string[]) {
    const [command, ...rest] = [
      ...(isRoot ? ['runuser', '-u', 'postgres', '--'] : []),
      ...[join(programs, program), '-D', 'data', ...args],
    ];
    const [code] = await once(spawn(command, rest, { cwd: folder, stdio: 'ignore' }), 'exit');
    if (code !== 0) throw new Error(`${program} ended with code ${code}.`);
  }

  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');

  const start = () =>
    run('pg_ctl', '-l', 'log', '-w', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, 'start');
  /** Every process quits at once with no checkpoint, so the next start has to recover. */
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}
