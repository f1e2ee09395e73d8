import { startStandIn } from './standIn';

// The other end of standInProcess.ts.
startStandIn(JSON.parse(process.argv[2])).then((standIn) => {
  process.on('message', async ({ id, method, args }: any) => {
    try {
      process.send!({ id, result: await (standIn as any)[method](...args) });
    } catch (error) {
      process.send!({ id, error: String(error) });
    }
  });
  // Also when the test run is killed, so that no server outlives it.
  const stop = () => standIn.stop().finally(() => process.exit());
  if (process.connected) process.on('disconnect', stop).send!({ url: standIn.url });
  else void stop();
});
