export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 where no usable reply came. */
    readonly status: number,
    /** The server's code, or `unreachable`, `timeout`, `cancelled`, `bad_reply` or `signed_out`. */
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** The same request may well succeed later. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}
