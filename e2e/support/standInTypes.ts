import type { ProductId, User } from '@/types/account';

/** What the switch does to API requests. The web app's own files are always served. */
export interface Fault {
  /** A regular expression tested against "METHOD /path?query". Without it, every request. */
  match?: string;
  /** How many requests it hits. Without it, all until the switch is reset. */
  times?: number;
  delayMs?: number;
  /** Refuses with this status, in the API's own error format. */
  status?: number;
  /** Cuts the connection: at once, or when the work is done and only the reply is left. */
  drop?: 'request' | 'reply';
}

export interface TestAccount {
  email: string;
  password: string;
  token: string;
  user: User;
}

export interface StandInControls {
  /** Null resets the switch. */
  setFault(fault: Fault | null): Promise<void>;
  advanceClock(ms: number): Promise<void>;
  mailsTo(email: string): Promise<{ to: string; subject: string; text: string }[]>;
  /** The newest sign-in link mailed to the address. */
  linkFor(email: string): Promise<{ webUrl: string; appUrl: string; code: string }>;
  /** A signed-in account that has bought the products. Quick, and free of rate limits. */
  createAccount(options?: { email?: string; products?: ProductId[] }): Promise<TestAccount>;
  /** A JSON request from some other device, which the switch leaves alone. */
  call(
    method: string,
    path: string,
    options?: { token?: string; body?: unknown },
  ): Promise<{ status: number; body: any; headers: Record<string, string> }>;
  stop(): Promise<void>;
}
