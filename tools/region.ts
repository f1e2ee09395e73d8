import { readSettings } from '@/server/settings';
import { messageOf } from '@/utils/errors';
import { runRegionCommand } from './regionCommand';

async function main(): Promise<void> {
  await runRegionCommand(process.argv.slice(2), readSettings(process.env).dataDir);
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
