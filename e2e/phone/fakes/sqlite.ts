// expo-sqlite's native module, on real SQLite in the device's folder.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  currentProcess,
  dataProtection,
  deviceFolder,
  deviceState,
  nativeCall,
  node,
} from '../rig/device';

const Sqlite = node.require('better-sqlite3');
const process = currentProcess();

/** While `isFull` is set, statements that write fail as they do on a full disk. */
export const databaseDisk = deviceState('databaseDisk', () => ({ isFull: false }));

class NativeDatabase {
  connection: any;
  constructor(private path: string) {}

  initAsync = () =>
    nativeCall(process, () => {
      if (dataProtection.isLocked) throw new Error('Could not open database');
      this.connection = new Sqlite(this.path);
      // Closing rolls back an open transaction, as the death of a process does.
      process.onKill.push(() => this.connection.close());
    });
  execAsync = (source: string) => nativeCall(process, () => void this.connection.exec(source));
  prepareAsync = (statement: NativeStatement, source: string) =>
    nativeCall(process, () =>
      Object.assign(statement, { prepared: this.connection.prepare(source) }),
    );
}

const toBridge = (value: unknown) =>
  ArrayBuffer.isView(value) ? new Uint8Array(value as Uint8Array) : value;

class NativeStatement {
  prepared: any;
  private laterRows: unknown[][] = [];

  runAsync = (_database, primitives: object, blobs: object) =>
    nativeCall(process, () => {
      const params = Object.assign([], primitives, blobs);
      if (databaseDisk.isFull && !this.prepared.readonly) {
        throw new Error(
          "Call to function 'NativeStatement.runAsync' has been rejected.\n→ Caused by: database or disk is full",
        );
      }
      if (!this.prepared.reader) {
        const { changes, lastInsertRowid } = this.prepared.run(params);
        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
      }
      const [first = [], ...later] = Array.from(this.prepared.raw().all(params), (row: unknown[]) =>
        Array.from(row, toBridge),
      );
      this.laterRows = later;
      return { changes: 0, lastInsertRowId: 0, firstRowValues: first };
    });
  getAllAsync = async () => this.laterRows.splice(0);
  getColumnNamesAsync = () =>
    nativeCall(process, () =>
      this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [],
    );
  finalizeAsync = async () => {};
}

export default {
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return join(deviceFolder(), 'SQLite');
  },
  ensureDatabasePathExistsAsync: async (path: string) =>
    mkdirSync(dirname(path), { recursive: true }),
};
