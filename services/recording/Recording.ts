import { MAX_ACCURACY_M } from '@/config/limits';
import { condition, type ConditionerState, NOT_STARTED } from '@/core/track/conditioner';
import type { QueuedDatabase } from '@/services/database/QueuedDatabase';
import type { Fix } from '@/types/geo';
import type { JournalEntry, RecordingState, TrackPoint } from '@/types/recording';
import type { Sql } from '@/types/sql';

/** Bounds the journal, and with it the work of reopening. */
const CHECKPOINT_EVERY_FIXES = 120;
/** A fix dated this near to the clock was taken just now, and by that clock. */
const PRESENT_WITHIN_MS = 30_000;
const FIX_INTERVAL_MS = 1000;

export interface Checkpoint {
  id: string;
  state: RecordingState;
  startedAtMs: number;
  /** The last sign of life: a fix of any accuracy, or a change of state. */
  heardAtMs: number;
  /** The last fix good enough to record, or the last Start or Resume. */
  signalAtMs: number;
  isSimulated: boolean;
  conditioner: ConditionerState;
}

export function eraseRecording(sql: Sql): Promise<void> {
  return sql.exec(
    'DELETE FROM recording; DELETE FROM recording_points; DELETE FROM recording_journal',
  );
}

/**
 * The recording under way and its copy on disk: a checkpoint, the final points up to it, and a
 * journal of the fixes since. Changes apply in memory at once, and whatever `write` fails to store
 * goes out with the next one. Callers let each call finish before they make another.
 */
export class Recording {
  private unwrittenFixes: Fix[] = [];
  private pointsSinceCheckpoint: TrackPoint[] = [];
  private fixesSinceCheckpoint = 0;
  private needsCheckpoint = false;

  private constructor(
    private readonly database: QueuedDatabase,
    private current: Checkpoint,
  ) {}

  static start(database: QueuedDatabase, id: string, atMs: number): Recording {
    const recording = new Recording(database, {
      id,
      state: 'paused',
      startedAtMs: atMs,
      heardAtMs: atMs,
      signalAtMs: atMs,
      isSimulated: false,
      conditioner: NOT_STARTED,
    });
    recording.enter('recording', atMs);
    return recording;
  }

  /** Reads no points, so it costs the same however long the recording is. */
  static async reopen(database: QueuedDatabase): Promise<Recording | null> {
    const [row] = await database.all<{ checkpoint: string }>('SELECT checkpoint FROM recording');
    if (!row) return null;
    const recording = new Recording(database, JSON.parse(row.checkpoint));
    const journal = await database.all<{ fixes: string }>(
      'SELECT fixes FROM recording_journal ORDER BY seq',
    );
    recording.addFixes(journal.flatMap(({ fixes }): Fix[] => JSON.parse(fixes)));
    recording.unwrittenFixes = [];
    return recording;
  }

  get status(): Readonly<Checkpoint> {
    return this.current;
  }

  /**
   * Where the clock has been set back, gives these sorted fixes dates that carry on from the
   * recording's, and tells by how much. Late fixes are left alone, as the clock is not behind then.
   */
  redate(fixes: Fix[], nowMs: number): { fixes: Fix[]; setBackMs: number } {
    const { heardAtMs, conditioner } = this.current;
    const { settledAtMs } = conditioner;
    const early = fixes.filter(({ t }) => t < settledAtMs);
    const isPresent = early.some(({ t }) => Math.abs(nowMs - t) <= PRESENT_WITHIN_MS);
    if (!isPresent || nowMs + FIX_INTERVAL_MS >= settledAtMs) return { fixes, setBackMs: 0 };

    const before = fixes.slice(early.length);
    const lastMs = Math.max(heardAtMs, settledAtMs, before.at(-1)?.t ?? 0);
    const setBackMs = lastMs + FIX_INTERVAL_MS - early[0]!.t;
    const after = early.map((fix) => ({ ...fix, t: fix.t + setBackMs }));
    return { fixes: [...before, ...after], setBackMs };
  }

  /** Returns the points that have become final. */
  addFixes(fixes: Fix[]): TrackPoint[] {
    if (this.current.state !== 'recording') return [];
    for (const fix of fixes) {
      // A system's last known position is no sign of a signal now.
      if (fix.t >= this.current.conditioner.settledAtMs) {
        this.current.heardAtMs = fix.t;
        if (fix.acc <= MAX_ACCURACY_M) this.current.signalAtMs = fix.t;
      }
      this.unwrittenFixes.push(fix);
    }
    this.fixesSinceCheckpoint += fixes.length;
    return this.apply(fixes);
  }

  /** Returns the points that have become final. */
  enter(state: RecordingState, atMs: number): TrackPoint[] {
    this.current = { ...this.current, state, heardAtMs: atMs, signalAtMs: atMs };
    this.needsCheckpoint = true;
    return this.apply([{ t: atMs, event: state === 'recording' ? 'resume' : 'pause' }]);
  }

  markSimulated(): void {
    this.needsCheckpoint ||= !this.current.isSimulated;
    this.current.isSimulated = true;
  }

  async write(): Promise<void> {
    if (this.needsCheckpoint || this.fixesSinceCheckpoint >= CHECKPOINT_EVERY_FIXES) {
      await this.database.transaction((sql) => this.writeCheckpoint(sql));
      this.pointsSinceCheckpoint = [];
      this.fixesSinceCheckpoint = 0;
      this.needsCheckpoint = false;
    } else if (this.unwrittenFixes.length > 0) {
      await this.database.run('INSERT INTO recording_journal (fixes) VALUES (?)', [
        JSON.stringify(this.unwrittenFixes),
      ]);
    }
    this.unwrittenFixes = [];
  }

  /** Every final point, in the batches in which they were stored, each parsed when it is reached. */
  async readPoints(): Promise<Iterable<TrackPoint[]>> {
    const rows = await this.database.all<{ points: string }>(
      'SELECT points FROM recording_points ORDER BY seq',
    );
    const recent = this.pointsSinceCheckpoint.slice();
    return (function* () {
      for (const { points } of rows) yield JSON.parse(points);
      yield recent;
    })();
  }

  private apply(entries: JournalEntry[]): TrackPoint[] {
    const { state, points } = condition(this.current.conditioner, entries);
    this.current.conditioner = state;
    for (const point of points) this.pointsSinceCheckpoint.push(point);
    return points;
  }

  private async writeCheckpoint(sql: Sql): Promise<void> {
    await sql.run('DELETE FROM recording_journal');
    await sql.run('INSERT OR REPLACE INTO recording VALUES (1, ?)', [JSON.stringify(this.current)]);
    if (this.pointsSinceCheckpoint.length === 0) return;
    await sql.run('INSERT INTO recording_points (points) VALUES (?)', [
      JSON.stringify(this.pointsSinceCheckpoint),
    ]);
  }
}
