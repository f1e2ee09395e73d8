export interface KeyStroke {
  /** As `KeyboardEvent.key`, in lower case. */
  key: string;
  /** Ctrl, or ⌘ on a Mac. */
  withCommand?: boolean;
  withShift?: boolean;
}

/** What the command key is called here; null where there is no keyboard to expect. */
export const COMMAND_KEY_NAME: string | null = null;

/** The listener returns whether it used the keys. Returns the way to stop. */
export function watchKeyStrokes(_listener: (stroke: KeyStroke) => boolean): () => void {
  return () => undefined;
}
