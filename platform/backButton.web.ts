type Watcher = () => (() => void) | undefined;

/** An action that itself goes back must wait until the browser has dropped its own move. */
const CANCELLING_MS = 100;

let watchers: Watcher[] = [];

const firstAction = () => watchers.map((actionNow) => actionNow()).find(Boolean);

window.addEventListener('keyup', (event) => event.key === 'Escape' && firstAction()?.(), true);

// The browser's Back closes what is open before it leaves the screen, where it can be held back.
if ('navigation' in window) {
  navigation.addEventListener('navigate', (event) => {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index < (navigation.currentEntry?.index ?? 0);
    if (!isBack || !event.userInitiated || !event.cancelable || !firstAction()) return;
    event.preventDefault();
    setTimeout(() => firstAction()?.(), CANCELLING_MS);
  });
}

export function watchBackButton(actionNow: Watcher): () => void {
  watchers = [actionNow, ...watchers];
  return () => {
    watchers = watchers.filter((other) => other !== actionNow);
  };
}
