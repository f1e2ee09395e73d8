let listeners: (() => boolean)[] = [];

window.addEventListener(
  'keyup',
  (event) => {
    if (event.key === 'Escape') listeners.some((listener) => listener());
  },
  true,
);

export function watchBackButton(listener: () => boolean): () => void {
  listeners = [listener, ...listeners];
  return () => {
    listeners = listeners.filter((other) => other !== listener);
  };
}
