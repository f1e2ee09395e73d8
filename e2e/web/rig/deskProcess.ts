// The other end of e2e/phone/rig/desk.ts.
import { chromium } from '@playwright/test';
import { CHROMIUM_OPTIONS, DESKTOP } from './chromium';
import { driveWeb } from './driveWeb';

const PATIENCE_MS = 60_000;

async function main() {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const stop = () => browser.close().finally(() => process.exit());
  if (!process.connected) return stop();
  process.on('disconnect', stop);
  const page = await (await browser.newContext(DESKTOP)).newPage();
  page.setDefaultTimeout(PATIENCE_MS);
  const app = driveWeb(page, process.argv[2]);

  async function call(path: string[], args: unknown[]) {
    const owner = path.slice(0, -1).reduce((object, name) => object[name], app);
    // Outside its test runner, Playwright's `expect` gives up after five seconds.
    for (const deadline = Date.now() + PATIENCE_MS; ;) {
      try {
        return await owner[path.at(-1)](...args);
      } catch (error) {
        if (!error.matcherResult || Date.now() > deadline) throw error;
      }
    }
  }

  const isData = (value) =>
    value == null || [Object, Array, String, Number, Boolean].includes(value.constructor);
  process.on('message', ({ path, args }: any) =>
    call(path, args).then(
      (result) => process.send({ result: isData(result) ? result : undefined }),
      (error) => process.send({ error: error.message }),
    ),
  );
  process.send({});
}

void main();
