import type { LibraryOrder } from '@/core/library/arrange';
import { createPersistedStore } from './persisted';

export const useLibraryViewStore = createPersistedStore<{ order: LibraryOrder }>('library-view', {
  order: 'date',
});
