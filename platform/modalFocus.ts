/** A phone's screen reader stays inside a dialog through `aria-modal` alone. */
export const focusedElement = (): unknown => null;

export function holdFocus(_dialog: unknown, _opener: unknown): (() => void) | undefined {
  return undefined;
}
