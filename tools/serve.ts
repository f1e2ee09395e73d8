import { runServer } from '@/server/runServer';
import { readSettings } from '@/server/settings';
import { messageOf } from '@/utils/errors';

async function serve(): Promise<void> {
  await runServer(readSettings(process.env));
}

serve().catch((error) => {
  console.error(`The server did not start. ${messageOf(error)}`);
  process.exit(1);
});
