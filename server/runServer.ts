import type { Settings } from './settings';
import { startServer, type RunningServer } from './startServer';

/** Starts the server as this process's main job, which a signal ends cleanly. */
export async function runServer(settings: Settings): Promise<RunningServer> {
  const server = await startServer(settings);
  const signals = ['SIGINT', 'SIGTERM'] as const;
  let isStopping = false;
  function stop(): void {
    // npm passes a terminal's Ctrl-C on, so the same signal can arrive twice.
    if (isStopping) return;
    isStopping = true;
    server.stop().then(
      () => process.exit(0),
      (error) => {
        console.error(error);
        process.exit(1);
      },
    );
  }
  for (const signal of signals) process.on(signal, stop);
  console.log(`Outdoor GPS is ready at ${server.context.publicUrl()}`);
  return server;
}
