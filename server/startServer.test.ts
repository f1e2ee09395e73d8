import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startStandIn, type StandIn } from '@/e2e/support/standIn';
import { readSettings } from './settings';
import { startServer } from './startServer';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;
const scratch = mkdtempSync(path.join(tmpdir(), 'server-'));
const webDir = path.join(scratch, 'web');
afterAll(() => rmSync(scratch, { recursive: true }));

const post = (url: string, body: unknown, token = '') =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });

describe('a running server', () => {
  let server: StandIn;
  beforeAll(async () => {
    mkdirSync(webDir);
    writeFileSync(path.join(webDir, 'index.html'), '<title>App</title>');
    writeFileSync(path.join(webDir, 'sw.js'), '');
    writeFileSync(path.join(webDir, BUNDLE), 'void 0;'.repeat(1000));
    server = await startStandIn({ WEB_DIR: webDir, LOG_LEVEL: 'info' });
  });
  afterAll(() => server.stop());

  test.each(['/', '/library', '/sign-in', '/line/route/1', '/place?lat=1'])(
    'gives a browser the app at %s',
    async (page) => {
      const reply = await fetch(server.url + page, { headers: { accept: 'text/html' } });
      expect([reply.status, await reply.text()]).toEqual([200, '<title>App</title>']);
      expect(reply.headers.get('cache-control')).toBe('no-cache');
    },
  );

  test('lets only hashed files be cached', async () => {
    const headersOf = async (file) => (await server.call('GET', file)).headers;
    expect(await headersOf(`/${BUNDLE}`)).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-encoding': 'gzip',
    });
    expect((await headersOf('/sw.js'))['cache-control']).toBe('no-cache');
    expect((await headersOf('/health'))['cache-control']).toBe('no-store');
  });

  test('sends security headers that work over plain http and keep the Referer', async () => {
    const { headers } = await server.call('GET', '/');
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(headers['content-security-policy']).toMatch(/connect-src[^;]*tile\.openstreetmap\.org/);
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers['strict-transport-security']).toBeUndefined();
    expect(headers['referrer-policy']).toBe('strict-origin-when-cross-origin');
    expect(headers['x-content-type-options']).toBe('nosniff');
  });

  test.each([
    [404, 'not_found', () => fetch(`${server.url}/missing.js`)],
    [404, 'not_found', () => post(`${server.url}/library`, {})],
    [400, 'invalid_input', () => fetch(`${server.url}/tiles/%zz/1/1/1`)],
    [400, 'invalid_input', () => post(`${server.url}/auth/signin`, '{"email":')],
    [400, 'invalid_input', () => post(`${server.url}/auth/signin`, '')],
    [400, 'invalid_input', () => post(`${server.url}/auth/magic-link`, {})],
    [401, 'not_signed_in', () => fetch(`${server.url}/me`)],
    [413, 'payload_too_large', () => post(`${server.url}/auth/signin`, `"${'x'.repeat(2 ** 20)}"`)],
  ])('answers %i %s in the one error format', async (status, code, send) => {
    const reply = await send();
    expect([reply.status, await reply.json()]).toEqual([
      status,
      { error: { code, message: expect.any(String) } },
    ]);
  });

  test('describes its routes and their limits in OpenAPI', async () => {
    const { paths } = (await server.call('GET', '/openapi.json')).body;
    expect(Object.keys(paths)).toEqual(
      expect.arrayContaining(['/me', '/changes', '/routes/{id}', '/files', '/search', '/layers']),
    );
    const { schema } = paths['/auth/signup'].post.requestBody.content['application/json'];
    expect(schema.properties.password).toMatchObject({ minLength: 8, maxLength: 256 });
    const statusesOf = (operation) => Object.keys(operation.responses);
    expect(statusesOf(paths['/me'].delete)).toEqual(['204', 'default']);
    expect(statusesOf(paths['/files/{id}'].get)).toEqual(['200', 'default']);
    const operations = Object.values(paths).flatMap((path) => Object.values(path));
    expect(operations.filter(({ summary }) => !summary)).toEqual([]);
  });

  test.each([
    ['POST', '/auth/signout'],
    ['DELETE', '/me'],
  ])('%s %s works for a client that names JSON and sends no body', async (method, route) => {
    const { token } = await server.createAccount();
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    expect((await fetch(server.url + route, { method, headers })).status).toBe(204);
    expect((await server.call('GET', '/me', { token })).status).toBe(401);
  });

  test('a client that hangs up at once is no server error', async () => {
    for (let round = 0; round < 50; round++) {
      const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
      await once(socket, 'connect');
      socket.write('GET /health HTTP/1.1\r\nHost: 127.0.0.1\r\n\r\n');
      socket.resetAndDestroy();
    }
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect(server.logs.filter((line) => line.includes('Request failed'))).toEqual([]);
  });

  test('logs routes, but no token, address or position', async () => {
    const { token, email } = await server.createAccount();
    await server.call('POST', '/auth/magic-link', { body: { email } });
    await server.call('GET', '/place?lat=45.83262');
    await server.call('GET', '/tiles/outdoor/16/34017/23359', { token });
    await server.call('GET', '/elevation?lat=45.83262&lon=6.86517', { token });
    await vi.waitFor(() => expect(server.logs.join()).toContain('"route":"/elevation"'), 30_000);
    for (const secret of [token, email, (await server.linkFor(email)).code, '45.83262', '/34017']) {
      expect(server.logs.join()).not.toContain(secret);
    }
  });

  test('limits how fast one client may try to sign in', async () => {
    let reply;
    for (let sent = 0; sent <= 600; sent++)
      reply = await server.call('POST', '/auth/signin', { body: {} });
    expect(reply).toMatchObject({ status: 429, body: { error: { code: 'too_many_requests' } } });
  });
});

describe('with deployment defaults', () => {
  async function serve(env = {}, surroundings = {}) {
    const settings = {
      PORT: '0',
      DATA_DIR: scratch,
      DATABASE_URL: 'memory://',
      LOG_LEVEL: 'silent',
    };
    const server = await startServer(readSettings({ ...settings, ...env }), surroundings);
    onTestFinished(server.stop);
    return server;
  }

  test('passwords work, purchases and mail are refused, and a stop lets requests finish', async () => {
    let stopOnRequest = false;
    const { url, stop } = await serve(
      {},
      {
        beforeRoutes: (app) => app.addHook('onRequest', async () => void (stopOnRequest && stop())),
      },
    );
    const account = { email: 'ada@example.com', password: 'long enough' };
    const { token } = await (await post(`${url}/auth/signup`, account)).json();
    expect(await (await fetch(`${url}/health`)).json()).toEqual({
      localBilling: false,
      demo: false,
    });
    const purchase = await post(
      `${url}/subscriptions/verify`,
      { provider: 'local', receipt: 'duo' },
      token,
    );
    expect((await purchase.json()).error.code).toBe('billing_unavailable');
    const link = await post(`${url}/auth/magic-link`, { email: account.email });
    expect((await link.json()).error.code).toBe('mail_unavailable');

    stopOnRequest = true;
    expect((await (await post(`${url}/auth/signin`, account)).json()).user.plan).toBe('free');
    await stop();
    await expect(fetch(`${url}/health`)).rejects.toThrow();
  });

  test('mail goes to SMTP_URL with links to PUBLIC_URL, and a failure is reported', async () => {
    const lines: string[] = [];
    const relay = createServer((socket) => {
      let isInMessage = false;
      socket.write('220 Ready\r\n');
      createInterface(socket).on('line', (line) => {
        lines.push(line);
        if (isInMessage && line !== '.') return;
        isInMessage = line === 'DATA';
        socket.write(isInMessage ? '354 Go on\r\n' : '250 OK\r\n');
      });
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const { url } = await serve({
      SMTP_URL: `smtp://127.0.0.1:${(relay.address() as AddressInfo).port}`,
      PUBLIC_URL: 'https://maps.example.com/',
    });

    const sent = await post(`${url}/auth/magic-link`, { email: 'ada@example.com' });
    expect(sent.status).toBe(202);
    expect(sent.headers.get('strict-transport-security')).toContain('max-age');
    expect(lines).toContain('MAIL FROM:<no-reply@maps.example.com>');
    expect(lines).toContain('RCPT TO:<ada@example.com>');
    const unwrapped = lines.join('\n').replaceAll('=\n', '');
    expect(unwrapped).toContain('https://maps.example.com/sign-in#code=');

    relay.close();
    const failed = await post(`${url}/auth/magic-link`, { email: 'ada@example.com' });
    expect([failed.status, (await failed.json()).error.code]).toEqual([503, 'mail_failed']);
  });

  test('an empty setting counts as unset, and a wrong one is named', () => {
    expect(readSettings({ PORT: '', HOST: '' })).toMatchObject({ host: '127.0.0.1', port: 8080 });
    expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT');
    expect(() => readSettings({ DATABASE_URL: 'mysql://host' })).toThrow('DATABASE_URL');
  });
});
