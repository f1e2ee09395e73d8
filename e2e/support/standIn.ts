import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { hashPassword } from '@/server/accounts/secrets';
import { openSession } from '@/server/accounts/sessions';
import { recordPurchase } from '@/server/billing/subscriptions';
import { verifyLocalReceipt } from '@/server/billing/verifiers';
import type { Api, ServerContext } from '@/server/context';
import { HttpError } from '@/server/errors';
import type { Mail } from '@/server/mail';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';
import { installRegion, type TestRegion } from './regionData';
import type { Fault, StandInControls } from './standInTypes';
import { createTestDatabase, type EngineName } from './testDatabase';

const PASSWORD = 'granite ridge 2942';
const BYPASS_HEADER = 'x-stand-in-bypass';
const REFUSAL_CODES: Record<number, string> = { 401: 'not_signed_in', 403: 'plan_required' };

let passwordHash: Promise<string> | undefined;

export interface StandIn extends StandInControls {
  url: string;
  context: ServerContext;
  /** Every line that the server has logged. */
  logs: string[];
}

/**
 * The real server on a fresh database and a free loopback port, with local billing on.
 * `env` holds settings as the server reads them. DEMO=1 stands for `npm start`, and REGION
 * names a region to serve.
 */
export async function startStandIn(
  env: Record<string, string | undefined> = {},
  engine: EngineName = 'pglite',
): Promise<StandIn> {
  const scratch = await mkdtemp(path.join(tmpdir(), 'stand-in-'));
  const database = await createTestDatabase(engine);
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: scratch,
    DATABASE_URL: database.url,
    LOCAL_BILLING: '1',
    WEB_DIR: process.env.WEB_DIR,
    LOG_LEVEL: 'error',
    ...env,
  });

  if (env.REGION) installRegion(env.REGION as TestRegion, settings.dataDir);

  const mailbox: Mail[] = [];
  const logs: string[] = [];
  const faultSwitch: { fault: Fault | null } = { fault: null };
  let clockOffsetMs = 0;
  const server = await startServer(
    { ...settings, demo: env.DEMO === '1' },
    {
      now: () => new Date(Date.now() + clockOffsetMs),
      sendMail: async (mail) => void mailbox.push(mail),
      logStream: {
        write(line) {
          logs.push(line);
          if (!env.LOG_LEVEL) process.stderr.write(line);
        },
      },
      beforeRoutes: (app) => installSwitch(app, faultSwitch),
    },
  );
  const { url, context } = server;
  const mailsTo = async (email: string) => mailbox.filter(({ to }) => to === email);

  return {
    url,
    context,
    logs,
    mailsTo,
    setFault: async (fault) => void (faultSwitch.fault = fault && { ...fault }),
    advanceClock: async (ms) => void (clockOffsetMs += ms),

    async linkFor(email) {
      const text = (await mailsTo(email)).findLast((mail) => mail.text.includes('#code='))?.text;
      if (!text) throw new Error(`No link was mailed to ${email}.`);
      const [webUrl, appUrl] = text.match(/\S+#code=\S+/g)!;
      return { webUrl, appUrl, code: webUrl.split('#code=')[1] };
    },

    async createAccount({ email = `${randomUUID().slice(0, 8)}@example.com`, products = [] } = {}) {
      const { db, now } = context;
      const password_hash = await (passwordHash ??= hashPassword(PASSWORD));
      const { id } = await db
        .insertInto('users')
        .values({ email, password_hash, created_at: now() })
        .returning('id')
        .executeTakeFirstOrThrow();
      for (const product of products) {
        await recordPurchase(db, id, 'local', (await verifyLocalReceipt(product, id, now()))!);
      }
      return { email, password: PASSWORD, ...(await openSession(db, id, 'password', now())) };
    },

    async call(method, route, { token, body } = {}) {
      const response = await fetch(url + route, {
        method,
        headers: {
          [BYPASS_HEADER]: '1',
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: body === undefined ? undefined : JSON.stringify(body),
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await (isJson ? response.json() : response.text()),
      };
    },

    async stop() {
      await server.stop();
      await database.drop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}

function installSwitch(app: Api, faultSwitch: { fault: Fault | null }): void {
  const repliesToDrop = new WeakSet<object>();
  app.addHook('onRequest', async (request, reply) => {
    const { fault } = faultSwitch;
    const isApi = !request.is404 && request.routeOptions.url !== '/*';
    if (!fault || !isApi || request.headers[BYPASS_HEADER] || fault.times === 0) return;
    if (fault.match && !new RegExp(fault.match).test(`${request.method} ${request.url}`)) return;
    if (fault.times) fault.times -= 1;

    if (fault.delayMs) await sleep(fault.delayMs, null, { ref: false });
    if (fault.drop === 'reply') repliesToDrop.add(request);
    if (fault.drop === 'request') reply.hijack().raw.destroy();
    if (fault.status) {
      const code = REFUSAL_CODES[fault.status] ?? 'refused';
      throw new HttpError(fault.status, code, `The server refused with ${fault.status}.`);
    }
  });
  app.addHook('onSend', async (request) => {
    if (repliesToDrop.has(request)) request.socket.destroy();
  });
}
