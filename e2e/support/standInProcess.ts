import { fork } from 'node:child_process';
import path from 'node:path';
import type { StandInControls } from './standInTypes';

export interface StandInProcess extends StandInControls {
  url: string;
}

/** `startStandIn` in a process of its own, for rigs whose globals or clock are not Node's. */
export async function spawnStandIn(env: Record<string, string> = {}): Promise<StandInProcess> {
  const child = fork(path.join(__dirname, 'standInChild.ts'), [JSON.stringify(env)], {
    cwd: path.join(__dirname, '../..'),
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exited = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const nextMessage = (id?: number) =>
    new Promise<any>((resolve, reject) => {
      child.on('message', function listener(message: any) {
        if (message.id !== id) return;
        child.off('message', listener);
        // Copied into this realm, whose arrays and objects Jest's matchers expect.
        resolve(JSON.parse(JSON.stringify(message)));
      });
      exited.then((code) => reject(new Error(`The stand-in server exited with code ${code}.`)));
    });
  child.setMaxListeners(0);

  let lastId = 0;
  const remote =
    (method: keyof StandInControls) =>
    async (...args: unknown[]) => {
      const id = ++lastId;
      child.send({ id, method, args });
      const { result, error } = await nextMessage(id);
      if (error) throw new Error(error);
      return result;
    };

  const { url } = await nextMessage();
  return {
    url,
    setFault: remote('setFault'),
    advanceClock: remote('advanceClock'),
    mailsTo: remote('mailsTo'),
    linkFor: remote('linkFor'),
    createAccount: remote('createAccount'),
    call: remote('call'),
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
