import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { valhallaConfig } from './valhallaConfig';

const PACKAGE = '@valhallajs/valhallajs';
const LOG_TAIL_CHARS = 600;

/** The part of Valhalla's interface that is used. Its own types are absent where it is. */
export interface Router {
  route(query: object): Promise<{ trip: { legs: RoutedLeg[] } }>;
  locate(
    query: object,
  ): Promise<{ edges: { correlated_lat: number; correlated_lon: number }[] | null }[]>;
  traceAttributes(query: object): Promise<{ edges: TracedEdge[] }>;
}

export interface RoutedLeg {
  shape: string;
  /** Kilometres, to the metre. */
  summary: { length: number };
}

export interface TracedEdge {
  /** Kilometres. */
  length: number;
  /** 1 to 6, or 0 where the way is not graded. */
  sac_scale?: number;
  tunnel?: boolean;
  bridge?: boolean;
}

type Loaded = { Actor: new (config: object) => Router } | { missing: Error };
let loaded: Loaded | undefined;

function load(): Loaded {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- optional, and native
    return (loaded ??= require(PACKAGE) as Loaded);
  } catch (error) {
    return (loaded = { missing: error as Error });
  }
}

/** Null where the optional package is installed and has a build for this machine. */
export function whyValhallaIsMissing(): string | null {
  return 'missing' in load()
    ? `Valhalla is not installed, or has no build for ${process.platform} on ${process.arch}.`
    : null;
}

// The binding finds a router's graph by the router's address in memory. If one were collected,
// the next could take its address and answer from the wrong graph, so none is ever dropped.
const routers = new Map<string, Router>();

export function routerFor(graphFolder: string): Router {
  const valhalla = load();
  if ('missing' in valhalla) throw valhalla.missing;
  const router = routers.get(graphFolder) ?? new valhalla.Actor(valhallaConfig(graphFolder));
  routers.set(graphFolder, router);
  return router;
}

/** Builds the routing graph of an extract. Resolves to whether it holds any way. */
export async function buildGraph(pbfFile: string, graphFolder: string): Promise<boolean> {
  const binaries = join(dirname(require.resolve(PACKAGE)), process.platform, process.arch);
  const configFile = join(graphFolder, 'build.json');
  const config = { ...valhallaConfig(graphFolder), logging: { type: 'std_err', color: false } };
  await writeFile(configFile, JSON.stringify(config));
  const builder = spawn(join(binaries, 'valhalla_build_tiles'), ['-c', configFile, pbfFile], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let logTail = '';
  builder.stderr.setEncoding('utf8').on('data', (text: string) => {
    logTail = (logTail + text).slice(-LOG_TAIL_CHARS);
  });
  const [exitCode] = await once(builder, 'close');
  if (exitCode !== 0) throw new Error(`Valhalla could not build the trail network:\n${logTail}`);
  await rm(configFile);
  return (await readdir(graphFolder, { recursive: true })).some((name) => name.endsWith('.gph'));
}
