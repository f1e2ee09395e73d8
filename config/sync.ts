const MB = 1024 * 1024;

/** How long a deleted record keeps its content, on the server and on devices. */
export const DELETED_KEPT_MS = 30 * 24 * 3600_000;
/** A time further ahead of the server's clock than this comes from a wrong clock. */
export const CLOCK_TOLERANCE_MS = 2 * 60_000;
export const MAX_WAIT_S = 12;

/** The JSON of a 10 MB GPX file fits, and so do six days of recording without a pause. */
export const RECORD_MAX_BYTES = 32 * MB;
export const BATCH_MAX_RECORDS = 500;
export const PAGE_MAX_RECORDS = 1000;
/** A larger record travels in a page of its own. */
export const PAGE_MAX_BYTES = MB;
export const ACCOUNT_MAX_RECORD_BYTES = 2048 * MB;
export const ACCOUNT_MAX_FILE_BYTES = 1024 * MB;
/** Above the limit for imports, since the export of a long recording can be larger. */
export const FILE_MAX_BYTES = 32 * MB;
export const FILE_NAME_MAX_CHARS = 255;
