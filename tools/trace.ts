import { messageOf } from '@/utils/errors';
import { traceFollow } from './trace/follow';
import { traceInspect } from './trace/inspect';
import { traceRecord } from './trace/record';

const COMMANDS = new Map([
  ['inspect', traceInspect],
  ['record', traceRecord],
  ['follow', traceFollow],
]);
const USAGE = 'Usage: npm run trace -- inspect FILE… | record FIXES | follow ROUTE.gpx FIXES';

async function trace([name = '', ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) throw new Error(USAGE);
  // npm runs scripts from the package's root, but the paths were typed somewhere else.
  process.chdir(process.env.INIT_CWD ?? '.');
  await command(args);
}

// A reader such as `head` closes the pipe once it has seen enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

trace(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
