import path from 'node:path';
import { z } from 'zod';

/** As DATABASE_URL, an embedded database that is gone when the server stops. */
export const IN_MEMORY_DATABASE = 'memory://';

const webUrl = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  PUBLIC_URL: webUrl.optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|memory:\/\/$)/, 'Use a postgres:// address')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  LOCAL_BILLING: z.enum(['0', '1']).default('0'),
  IGN_API_KEY: z.string().optional(),
  IGN_WMTS_URL: webUrl.optional(),
  LAYERS_FILE: z.string().optional(),
  WEB_DIR: z.string().default('dist/web'),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export interface Settings {
  host: string;
  port: number;
  /** Where users reach this server, with no trailing slash. */
  publicUrl?: string;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  localBilling: boolean;
  ignApiKey?: string;
  ignWmtsUrl?: string;
  layersFile?: string;
  webDir: string;
  /** Addresses of the reverse proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  logLevel: 'silent' | 'error' | 'warn' | 'info';
  /** Started by `npm start`: mail is printed, and the app offers the simulated walk. */
  demo: boolean;
}

/** A variable that is empty counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    const faults = parsed.error.issues.map(
      ({ path: [name], message }) => `${String(name)}: ${message}`,
    );
    throw new Error(`Invalid setting. ${faults.join('; ')}`);
  }
  const values = parsed.data;
  return {
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDir: path.resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    localBilling: values.LOCAL_BILLING === '1',
    ignApiKey: values.IGN_API_KEY,
    ignWmtsUrl: values.IGN_WMTS_URL,
    layersFile: values.LAYERS_FILE,
    webDir: path.resolve(values.WEB_DIR),
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    demo: false,
  };
}
