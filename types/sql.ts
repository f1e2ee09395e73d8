export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  /** Runs several statements that take no parameters. */
  exec(source: string): Promise<void>;
  run(source: string, params?: SqlValue[]): Promise<{ changes: number }>;
  all<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
}
