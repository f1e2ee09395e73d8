import { create } from 'zustand';
import type { RecordKind } from '@/types/records';

interface LibraryState {
  /** Rises whenever a record of that kind changes, here or on another device. */
  revisions: Record<RecordKind, number>;
  /** Rises with each edit made on this device. */
  localEdits: number;
}

export const useLibraryStore = create<LibraryState>(() => ({
  revisions: { route: 0, track: 0, marker: 0, polygon: 0 },
  localEdits: 0,
}));

export function announceChanged(kinds: Iterable<RecordKind>): void {
  const revisions = { ...useLibraryStore.getState().revisions };
  for (const kind of new Set(kinds)) revisions[kind]++;
  useLibraryStore.setState({ revisions });
}

export function announceEdited(kinds: Iterable<RecordKind>): void {
  announceChanged(kinds);
  useLibraryStore.setState(({ localEdits }) => ({ localEdits: localEdits + 1 }));
}
