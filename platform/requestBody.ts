import type { Steps } from '@/core/steps';

/** As it is, since React Native's Blob cannot hold bytes. */
export function* requestBody(content: string | Uint8Array): Steps<BodyInit> {
  yield 1;
  return content as BodyInit;
}
