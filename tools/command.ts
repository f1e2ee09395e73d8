// The `outdoor-gps` command, which `npm start`, `npm run server` and `npm run region` also run.
import path from 'node:path';
import { runServer } from '@/server/runServer';
import { readSettings } from '@/server/settings';
import { messageOf } from '@/utils/errors';
import { runRegionCommand } from './regionCommand';
import { ensureSampleIsland } from './sampleIsland/ensureSampleIsland';

const USAGE = `Usage: outdoor-gps [COMMAND]

  start     Serve the app to try it out: instant purchases, mail in the terminal, a sample
            island. This is the default.
  server    Serve the app with deployment defaults.
  region    import FILE.osm.pbf [--dem DIR] [--name NAME] | list | remove NAME

Settings are environment variables, such as PORT and DATA_DIR; see docs/server.md.`;

async function run([command = 'start', ...args]: string[]): Promise<void> {
  // One level under the package's root, both as source and when bundled.
  const webDir = path.join(__dirname, '..', 'dist', 'web');
  const settings = readSettings({
    ...process.env,
    WEB_DIR: process.env.WEB_DIR || webDir,
    // In a trial, a line a request would bury the mail that is printed.
    LOG_LEVEL: process.env.LOG_LEVEL || (command === 'start' ? 'warn' : 'info'),
  });
  if (command === 'region') return runRegionCommand(args, settings.dataDir);
  if (['help', '--help', '-h'].includes(command)) return console.log(USAGE);
  if (args.length > 0 || !['start', 'server'].includes(command)) throw new Error(USAGE);
  if (command === 'start') await ensureSampleIsland(settings);
  await runServer(command === 'start' ? { ...settings, demo: true, localBilling: true } : settings);
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exit(1);
});
