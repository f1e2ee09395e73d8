import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { WebApp } from '@/e2e/web/rig/driveWeb';

const ROOT = join(__dirname, '../../..');

/** The browser rig's words, each run in the child process. Results must be plain data. */
export type Desk = WebApp & { close(): Promise<void> };

/** The built web app in desktop Chromium, beside the phone and on the same server. */
export async function openDesk(serverUrl: string): Promise<Desk> {
  if (!existsSync(resolve(ROOT, process.env.WEB_DIR ?? 'dist/web', 'index.html'))) {
    throw new Error('This test needs the web app: run `npm run build:web` first.');
  }
  // Playwright cannot load under Jest's React Native environment.
  const child = fork(join(ROOT, 'e2e/web/rig/deskProcess.ts'), [serverUrl], {
    cwd: ROOT,
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const exited = once(child, 'exit');
  async function nextAnswer() {
    const [answer] = await Promise.race([once(child, 'message'), exited]);
    if (typeof answer !== 'object' || !answer) throw new Error('The desk’s browser has quit.');
    if (answer.error) throw new Error(`At the desk: ${answer.error}`);
    return answer.result;
  }
  async function close() {
    if (child.connected) child.disconnect();
    await exited;
  }
  const remote = (path: string[]) =>
    new Proxy(() => {}, {
      get(_target, name: string) {
        if (name === 'then') return undefined;
        return name === 'close' && path.length === 0 ? close : remote([...path, name]);
      },
      apply(_target, _this, args) {
        child.send({ path, args });
        return nextAnswer();
      },
    });
  await nextAnswer();
  return remote([]) as unknown as Desk;
}
