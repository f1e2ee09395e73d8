import type { z } from 'zod';
import { parseLineJson } from '@/core/lineJson';
import { requestBody } from '@/platform/requestBody';
import { SERVER_URL } from '@/platform/serverAddress';
import { runPaced } from '@/services/pacing';
import { showPaywall } from '@/stores/paywallStore';
import { errorReplySchema } from '@/types/api';
import { ApiError } from './ApiError';
import { currentSession, expireSession } from './SessionService';

export { ApiError };

const DEADLINE_MS = 15_000;
const TOO_LARGE_FOR_PROXY = 413;

export interface RequestOptions<Reply> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is, in place of `body`. */
  rawBody?: { contentType: string; content: string | Uint8Array };
  /** Without it the reply's body is ignored. */
  reply?: z.ZodType<Reply>;
  signal?: AbortSignal;
  deadlineMs?: number;
  /** Fails as `signed_out`, and sends nothing, unless this user holds the session. */
  asUserId?: string;
  /** Sends no token, so that a 401 says nothing about the session. */
  isAnonymous?: boolean;
  /** Sent in place of the session's token, and a 401 says nothing about the session either. */
  token?: string;
  /** On a 403 the paywall opens and names this. */
  paywallTitle?: string;
}

/** For requests to our own server that do not go through `request`, such as tiles. */
export function authHeaders(): Record<string, string> {
  return bearerHeader(currentSession()?.token);
}

function bearerHeader(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Calls the API. Every failure is an ApiError whose message can be shown to the user. */
export async function request<Reply = void>(
  path: string,
  options: RequestOptions<Reply> = {},
): Promise<Reply> {
  const session = options.isAnonymous || options.token ? null : currentSession();
  if (options.asUserId !== undefined && session?.userId !== options.asUserId) {
    throw new ApiError(401, 'signed_out', 'Sign in to continue.');
  }

  const { status, text } = await exchange(path, options.token ?? session?.token, options);
  if (status >= 200 && status < 300) {
    if (!options.reply) return undefined as Reply;
    const reply = await readJson(text, options.reply);
    if (reply === undefined) {
      throw new ApiError(0, 'bad_reply', 'The server’s answer could not be read. Try again later.');
    }
    return reply;
  }

  const refusal = (await readJson(text, errorReplySchema))?.error;
  // A gateway or a hut's Wi-Fi portal refuses too, but not in our words, and with no lasting verdict.
  if (!refusal) {
    const lastingStatus = status === TOO_LARGE_FOR_PROXY ? status : 0;
    throw new ApiError(lastingStatus, 'bad_reply', `The server answered with error ${status}.`);
  }
  if (status === 401 && session) expireSession(session);
  if (status === 403 && options.paywallTitle) {
    const requires = refusal.code === 'addon_required' ? 'frenchAddon' : 'paid';
    showPaywall({ title: options.paywallTitle, requires });
  }
  throw new ApiError(status, refusal.code, refusal.message);
}

async function exchange(path: string, token: string | undefined, options: RequestOptions<unknown>) {
  const { method = 'GET', query = {}, body, signal, deadlineMs = DEADLINE_MS } = options;
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');

  const payload =
    body === undefined
      ? options.rawBody
      : { contentType: 'application/json', content: JSON.stringify(body) };
  const content = payload && (await runPaced(requestBody(payload.content)));

  const controller = new AbortController();
  const abort = () => controller.abort();
  // On Android, Expo's fetch never settles a body that is cut off or aborted halfway.
  const aborted = new Promise<never>((_, reject) =>
    controller.signal.addEventListener('abort', reject),
  );
  const deadline = setTimeout(abort, deadlineMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const answer = fetch(`${SERVER_URL}${path}${search && `?${search}`}`, {
      method,
      headers: {
        ...bearerHeader(token),
        ...(payload && { 'Content-Type': payload.contentType }),
      },
      body: content,
      signal: controller.signal,
    }).then(async (response) => ({ status: response.status, text: await response.text() }));
    return await Promise.race([aborted, answer]);
  } catch {
    if (signal?.aborted) throw new ApiError(0, 'cancelled', 'The request was cancelled.');
    throw controller.signal.aborted
      ? new ApiError(0, 'timeout', 'The server took too long to answer. Try again.')
      : new ApiError(0, 'unreachable', 'The server cannot be reached. Check your connection.');
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', abort);
  }
}

async function readJson<Value>(text: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
  try {
    return schema.safeParse(await runPaced(parseLineJson(text))).data;
  } catch {
    return undefined;
  }
}
