import { loadSession } from '@/services/api/SessionService';

export async function startAccount(): Promise<void> {
  await loadSession();
}
