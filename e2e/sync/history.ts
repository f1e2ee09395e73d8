import { QueuedDatabase } from '@/services/database/QueuedDatabase';
import { RecordStore } from '@/services/library/RecordStore';
import { Replica } from '@/services/sync/Replica';
import { SyncApi, type Requester } from '@/services/sync/SyncApi';
import { purgeDeleted } from '@/services/sync/SyncLedger';
import { openTestDatabase } from '@/e2e/support/nodeSqlite';
import { seededRandom } from '@/e2e/support/random';
import { draftOf, sampleMarker, sampleRoute } from '@/e2e/support/sampleRecords';
import { memoryStorage, NEVER, pathWithQuery } from '@/e2e/support/syncDevice';

const HOUR_MS = 3600_000;
const STEPS = 90;

export interface World {
  userId: string;
  clock: { nowMs: number };
  serve(method: string, url: string, body: unknown): Promise<{ status: number; json: any }>;
}

export interface Edit {
  /** The record's name after the edit, which no other edit gives it. Null for a deletion. */
  name: string | null;
  nameBefore: string | null;
}

/** A request on its way. The history decides when it reaches the server, if ever, and how often. */
interface Flight {
  send(): ReturnType<World['serve']>;
  answer?: { status: number; json: any };
  land(answer: { status: number; json?: any }): Promise<void>;
}

const hang = () => new Promise<never>(() => {});

/** Three devices on one account, each running the app's own library and sync code. */
export class History {
  readonly edits = new Map<string, Edit[]>();
  readonly counts = { kills: 0, lostReplies: 0, errors: 0, lateRequests: 0, absences: 0 };
  readonly hasClockChanges: boolean;
  readonly devices: Device[];
  readonly random: ReturnType<typeof seededRandom>;
  flights: Flight[] = [];
  private editCount = 0;

  constructor(
    seed: number,
    readonly world: World,
  ) {
    this.random = seededRandom(seed);
    this.hasClockChanges = seed % 4 === 0;
    this.devices = [0, 1, 2].map(() => new Device(this));
  }

  pick<T>(items: readonly T[]): T {
    return items[this.random.int(items.length)];
  }

  newId() {
    return '########-####-4###-8###-############'.replace(/#/g, () =>
      this.random.int(16).toString(16),
    );
  }

  async play() {
    for (const device of this.devices) await this.edit(device);
    for (const device of this.devices) await device.signIn();
    for (let step = 0; step < STEPS; step++) {
      this.world.clock.nowMs += 5;
      const device = this.pick(this.devices);
      const chance = this.random();
      if (chance < 0.13) await this.edit(device);
      else if (chance < 0.15) device.fuse = this.random.int(10);
      else if (chance < 0.16) await device.restart();
      else if (chance < 0.165) await this.passMonth();
      else if (chance < 0.18 && this.hasClockChanges) device.skewMs = this.pickSkew();
      else if (chance < 0.36 || this.flights.length === 0) await device.start(this.pick(LANES));
      else await this.moveFlight();
    }
    await this.settle();
  }

  pickSkew() {
    return this.pick([0, HOUR_MS, -HOUR_MS, 90_000, -400 * 24 * HOUR_MS]);
  }

  private async edit(device: Device) {
    this.world.clock.nowMs += 40_000;
    const name = `edit ${++this.editCount}`;
    const kind = this.pick(['marker', 'route'] as const);
    await device.whileAlive(async ({ store }) => {
      const known = this.pick(await store.listSummaries(kind));
      const action = known ? this.pick(['save', 'save', 'rename', 'delete', 'undo', 'add']) : 'add';
      let id = known?.id;
      let nameBefore = known?.name ?? null;
      if (action === 'add') {
        [id, nameBefore] = [this.newId(), null];
        const fields = { id, name, createdAt: new Date(device.nowMs()).toISOString() };
        await store.save([
          draftOf(kind, kind === 'marker' ? sampleMarker(fields) : sampleRoute(fields, 3)),
        ]);
      } else if (action === 'save') {
        await store.save([draftOf(kind, { ...(await store.load(kind, id)), name })]);
      } else if (action === 'rename') {
        await store.amend(kind, id, { name, isDeleted: false });
      } else {
        await store.amend(kind, id, { isDeleted: true });
        if (action === 'undo') {
          this.edits.get(id).push({ name: null, nameBefore });
          await store.amend(kind, id, { name, isDeleted: false });
        }
      }
      const edit = { name: action === 'delete' ? null : name, nameBefore };
      this.edits.set(id, [...(this.edits.get(id) ?? []), edit]);
    });
  }

  private async passMonth() {
    this.counts.absences++;
    this.world.clock.nowMs += 31 * 24 * HOUR_MS;
    for (const device of this.devices) if (this.random() < 0.5) await device.restart();
  }

  private async moveFlight() {
    const flight = this.pick(this.flights);
    const chance = this.random();
    if (!flight.answer && chance < 0.8) return void (flight.answer = await flight.send());
    this.flights = this.flights.filter((other) => other !== flight);
    if (flight.answer && chance < 0.85) return flight.land(flight.answer);

    if (flight.answer) this.counts.lostReplies++;
    else if (chance < 0.9) this.counts.errors++;
    else {
      // The device gives up on a request that is still on its way.
      this.counts.lateRequests++;
      this.flights.push({ send: flight.send, land: async () => {} });
    }
    await flight.land({ status: chance < 0.9 ? 503 : 0 });
  }

  /** The network mends. Two rounds must then be enough: one to tell, one to hear. */
  private async settle() {
    for (const device of this.devices) device.fuse = Infinity;
    const deliverAll = async () => {
      for (let flight; (flight = this.flights.shift());) {
        await flight.land(flight.answer ?? (await flight.send()));
      }
    };
    await deliverAll();
    for (const lane of ['push', 'pull'] as const) {
      for (const device of this.devices) {
        await device.start(lane);
        await deliverAll();
      }
    }
  }
}

const LANES = ['pull', 'push'] as const;

interface App {
  database: QueuedDatabase;
  store: RecordStore;
  replica: Replica;
  busyLanes: Set<string>;
  isAlive: boolean;
  /** Called when the work in hand has ended, died, or stopped to wait for the network. */
  onRest(): void;
}

class Device {
  skewMs: number;
  /** The process dies at this many storage calls from now. */
  fuse = Infinity;
  app: App;
  readonly connection = openTestDatabase().connection;
  private readonly items = new Map<string, string>();

  constructor(private readonly history: History) {
    this.skewMs = history.pickSkew();
    this.launch();
  }

  nowMs = () => this.history.world.clock.nowMs + this.skewMs;

  signIn() {
    return this.app.store.openFor(this.history.world.userId);
  }

  async restart() {
    this.history.counts.kills++;
    this.app.isAlive = false;
    this.fuse = Infinity;
    if (this.connection.inTransaction) this.connection.exec('ROLLBACK');
    this.launch();
    await purgeDeleted(this.app.database, this.nowMs());
  }

  start(lane: (typeof LANES)[number]) {
    return this.whileAlive(async ({ replica, busyLanes }) => {
      if (busyLanes.has(lane)) return;
      busyLanes.add(lane);
      try {
        if (lane === 'pull') await replica.pull(0, NEVER);
        else while (await replica.pushSmall(NEVER));
      } catch (error) {
        if (error.status !== 503 && error.status !== 0) this.faults.push(error);
      }
      busyLanes.delete(lane);
    });
  }

  /** Anything that went wrong other than what the history did on purpose. */
  readonly faults: unknown[] = [];

  async whileAlive(work: (app: App) => Promise<void> | null) {
    const { app } = this;
    await new Promise<void>((resolve, reject) => {
      app.onRest = resolve;
      work(app)?.then(() => app.onRest(), reject);
    });
    if (!app.isAlive) await this.restart();
  }

  private launch() {
    const { connection, history } = this;
    const mortal =
      <Args extends unknown[]>(call: (...args: Args) => any) =>
      async (...args: Args) => {
        if (app.isAlive && this.fuse-- > 0) return call(...args);
        app.isAlive = false;
        app.onRest();
        return hang();
      };
    const database = new QueuedDatabase(async () => ({
      exec: mortal((source: string) => void connection.exec(source)),
      run: mortal((source: string, params = []) => connection.prepare(source).run(params)),
      all: mortal((source: string, params = []) => connection.prepare(source).all(params)),
    }));
    const storage = memoryStorage(this.items);

    const request: Requester = (path, { method = 'GET', query, rawBody, reply }) =>
      new Promise((resolve, reject) => {
        history.flights.push({
          send: () => history.world.serve(method, pathWithQuery(path, query), rawBody?.content),
          land: async ({ status, json }) => {
            if (!app.isAlive) return;
            await this.whileAlive(() => {
              if (status === 200) resolve(reply.parse(json));
              else reject(Object.assign(new Error(json?.error.message), { status }));
              return null;
            });
          },
        });
        app.onRest();
      });

    const owner = history.world.userId;
    const app: App = (this.app = {
      database,
      store: new RecordStore(database, this.nowMs),
      replica: new Replica({
        owner,
        database,
        storage: { ...storage, setItem: mortal(storage.setItem) },
        api: new SyncApi(request, owner, history.newId()),
        deviceNowMs: this.nowMs,
        events: { onArrivals() {}, onQueue() {}, onRefusal: (...why) => this.faults.push(why) },
      }),
      busyLanes: new Set(),
      isAlive: true,
      onRest() {},
    });
  }
}
