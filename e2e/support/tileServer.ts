import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { BUNDLED_LAYERS } from '@/config/layers';

export const BASE_TILE_RGB = [205, 228, 190];
export const OVERLAY_TILE_RGB = [230, 60, 200];

export function plainPng([red, green, blue]: number[], sizePx = 256) {
  const png = new PNG({ width: sizePx, height: sizePx });
  png.data.fill(Buffer.from([red, green, blue, 255]));
  return PNG.sync.write(png);
}

export interface TileRequest {
  /** For the stand-in of the French agency's service, the name of its WMTS layer. */
  layerId: string;
  z: number;
  x: number;
  y: number;
  url: URL;
  headers: IncomingHttpHeaders;
}

/** Returns true if it has taken the request over. */
export type TileInterceptor = (request: TileRequest, response: ServerResponse) => unknown;

function readRequest(url: URL, headers: IncomingHttpHeaders): TileRequest {
  const [layerId, z, x, y] =
    url.pathname === '/wmts'
      ? ['LAYER', 'TILEMATRIX', 'TILECOL', 'TILEROW'].map((name) => url.searchParams.get(name))
      : url.pathname.split('/').slice(1);
  return { layerId, z: Number(z), x: Number(x), y: Number(y), url, headers };
}

/**
 * Every provider, on loopback. Start the app's server with `env`, and no layer leaves this
 * machine. `overrides` are further LAYERS_FILE fields by layer id.
 */
export async function startTileServer(overrides: Record<string, object> = {}) {
  const images = { base: plainPng(BASE_TILE_RGB), overlay: plainPng(OVERLAY_TILE_RGB) };
  const overlayIds = BUNDLED_LAYERS.filter((layer) => 'isOverlay' in layer).map(({ id }) => id);
  const requests: TileRequest[] = [];
  let interceptor: TileInterceptor | null = null;

  const server = createServer(async (incoming, response) => {
    const request = readRequest(new URL(incoming.url, 'http://127.0.0.1'), incoming.headers);
    requests.push(request);
    response.setHeader('Access-Control-Allow-Origin', '*');
    if ((await interceptor?.(request, response)) === true) return;
    response.writeHead(200, { 'Content-Type': 'image/png' });
    response.end(overlayIds.includes(request.layerId) ? images.overlay : images.base);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const entries = new Map<string, object>(
    BUNDLED_LAYERS.filter((layer) => !layer.urlTemplate.startsWith('/')).map(({ id }) => [
      id,
      { id, urlTemplate: `${url}/${id}/{z}/{x}/{y}` },
    ]),
  );
  for (const [id, fields] of Object.entries(overrides)) {
    entries.set(id, { id, ...entries.get(id), ...fields });
  }
  const folder = mkdtempSync(join(tmpdir(), 'tile-server-'));
  const layersFile = join(folder, 'layers.json');
  writeFileSync(layersFile, JSON.stringify([...entries.values()]));

  return {
    url,
    layersFile,
    env: { LAYERS_FILE: layersFile, IGN_WMTS_URL: `${url}/wmts` },
    requests,
    intercept(next: TileInterceptor | null) {
      interceptor = next;
    },
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type TileServer = Awaited<ReturnType<typeof startTileServer>>;
