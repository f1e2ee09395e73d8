const STOPS = 'a[href], button, input, textarea, [tabindex]';

/** Open dialogs, the topmost first. */
let dialogs: HTMLElement[] = [];

window.addEventListener(
  'keydown',
  (event) => {
    const [dialog] = dialogs;
    if (event.key !== 'Tab' || !dialog) return;
    const stops = [...dialog.querySelectorAll<HTMLElement>(STOPS)].filter(
      (stop) => stop.tabIndex >= 0 && !stop.matches(':disabled'),
    );
    if (event.shiftKey) stops.reverse();
    const focused = document.activeElement;
    if (focused !== dialog && focused !== stops.at(-1) && dialog.contains(focused)) return;
    event.preventDefault();
    stops[0]?.focus();
  },
  true,
);

export const focusedElement = (): unknown => document.activeElement;

/** Keeps the keyboard inside the dialog. Releasing it hands the keyboard back to the opener. */
export function holdFocus(dialog: unknown, opener: unknown): (() => void) | undefined {
  if (!(dialog instanceof HTMLElement)) return undefined;
  dialogs = [dialog, ...dialogs];
  dialog.tabIndex = -1;
  dialog.style.outline = 'none';
  if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
  return () => {
    dialogs = dialogs.filter((other) => other !== dialog);
    const focused = document.activeElement;
    const isUnclaimed = focused === document.body || dialog.contains(focused);
    if (isUnclaimed && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}
