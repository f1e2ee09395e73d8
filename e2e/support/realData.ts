import { resolve } from 'node:path';

/** Tests on public data are skipped where REAL_DATA_DIR does not name it. */
export const hasRealData = Boolean(process.env.REAL_DATA_DIR);

export const realDataPath = (...parts: string[]) =>
  resolve(process.env.REAL_DATA_DIR ?? '', ...parts);
