import { randomUUID } from 'node:crypto';
import type { StandInControls, TestAccount } from './standInTypes';

export const YEAR_AND_A_DAY_MS = 367 * 24 * 60 * 60_000;

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export async function userOnServer(server: StandInControls, { token }: { token: string }) {
  return (await server.call('GET', '/me', { token })).body.user;
}

/** As if saved on another device. */
export async function putMarker(server: StandInControls, { token }: TestAccount, name: string) {
  const [id, time] = [randomUUID(), new Date().toISOString()];
  const marker = { name, color: '#007AFF', icon: 'spring', lat: 45.8, lon: 6.8 };
  const body = { ...marker, id, createdAt: time, updatedAt: time };
  await server.call('PUT', `/markers/${id}`, { token, body });
}

/** A link asked for on some other device. */
export async function mailedLink(server: StandInControls, email: string) {
  await server.call('POST', '/auth/magic-link', { body: { email } });
  return server.linkFor(email);
}
