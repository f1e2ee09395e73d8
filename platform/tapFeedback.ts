import { selectionAsync } from 'expo-haptics';

/** A device without a vibration motor rejects, and a tap needs no apology for that. */
export function tapFeedback(): void {
  selectionAsync().catch(() => undefined);
}
