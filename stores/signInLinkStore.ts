import { create } from 'zustand';
import { createPersistedStore } from './persisted';

interface LinkHistory {
  /** The address that this device last asked a link for. */
  requestedFor: string | null;
  /** When a link opened the present session. */
  signedInAtMs: number | null;
  /** Android hands the launch link over again when it recreates the app. */
  spentCode: string | null;
}

export const useLinkHistoryStore = createPersistedStore<LinkHistory>('signInLinks', {
  requestedFor: null,
  signedInAtMs: null,
  spentCode: null,
});

export const useLinkProgressStore = create(() => ({ isRedeeming: false }));

/** Opened from Account, and from the notice that follows a link. */
export const usePasswordDialogStore = create(() => ({ isOpen: false }));
