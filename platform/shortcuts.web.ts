import type { KeyStroke } from './shortcuts';

export const COMMAND_KEY_NAME: string | null = /Mac/.test(navigator.userAgent) ? '⌘' : 'Ctrl';

export function watchKeyStrokes(listener: (stroke: KeyStroke) => boolean): () => void {
  const onKeyDown = (event: KeyboardEvent) => {
    const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
    if (isTyping || event.altKey || document.querySelector('[aria-modal=true]')) return;
    const stroke = {
      key: event.key.toLowerCase(),
      withCommand: event.ctrlKey || event.metaKey,
      withShift: event.shiftKey,
    };
    if (listener(stroke)) event.preventDefault();
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
