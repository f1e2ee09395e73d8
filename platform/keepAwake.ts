import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { watchInFront } from './lifecycle';

const TAG = 'following';

// A browser may refuse the lock, and the screen then dims as usual.
const warn = (error: unknown) => console.warn('The screen is not kept on.', error);

/** Keeps the screen on until the result is called. */
export function keepScreenOn(): () => void {
  const activate = () => activateKeepAwakeAsync(TAG).catch(warn);
  let activation = activate();
  // A browser drops the lock when its tab is hidden. Android holds it on the current activity only,
  // and ignores a tag that it thinks it has, so the old lock is given up first.
  const release = () => activation.then(() => deactivateKeepAwake(TAG)).catch(warn);
  const unwatch = watchInFront((inFront) => {
    if (inFront) activation = release().then(activate);
  });
  return () => {
    unwatch();
    void release();
  };
}
