// NetInfo, and the phone's `fetch`, which reaches loopback only.
import { currentProcess, deviceState, nativeCall, node } from '../rig/device';

type Link = 'wifi' | 'cellular' | 'none';

const state = deviceState('network', () => ({
  link: 'wifi' as Link,
  listeners: new Set<(state: object) => void>(),
  inFlight: new Set<AbortController>(),
}));

const describe = () => ({
  type: state.link,
  isConnected: state.link !== 'none',
  isInternetReachable: state.link !== 'none',
  details: state.link === 'none' ? null : { isConnectionExpensive: state.link === 'cellular' },
});

export function cutRequests() {
  state.inFlight.forEach((request) => request.abort(new TypeError('Network request failed')));
  state.inFlight.clear();
}

/** 'none' is airplane mode. */
export function setNetwork(link: Link) {
  state.link = link;
  if (link === 'none') cutRequests();
  state.listeners.forEach((listener) => listener(describe()));
}

export function phoneFetch(url: string | URL, init: RequestInit = {}) {
  return nativeCall(currentProcess(), async () => {
    if (state.link === 'none' || !String(url).startsWith('http://127.0.0.1:')) {
      throw new TypeError('Network request failed');
    }
    const request = new AbortController();
    state.inFlight.add(request);
    if (init.signal?.aborted) request.abort(init.signal.reason);
    init.signal?.addEventListener('abort', () => request.abort(init.signal.reason));
    const response = await node
      .fetch(String(url), { ...init, signal: request.signal })
      .catch((error) => {
        throw Object.assign(new Error(error.message), { name: error.name });
      });
    // Parsed here, so that the result is made of this realm's arrays and objects.
    return Object.assign(response, { json: async () => JSON.parse(await response.text()) });
  });
}

export default {
  configure() {},
  addEventListener(listener: (state: object) => void) {
    const stop = () => void state.listeners.delete(listener);
    state.listeners.add(listener);
    currentProcess().onKill.push(stop);
    // The first state, too, comes from the native side a moment later.
    void Promise.resolve().then(() => listener(describe()));
    return stop;
  },
};
