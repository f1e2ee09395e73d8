import type { Health } from '@/types/api';
import { createPersistedStore } from './persisted';

/** What the server last said about itself. */
export const useServerStore = createPersistedStore<Health>('server', {
  localBilling: false,
  demo: false,
});
