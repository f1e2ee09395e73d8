import NetInfo from '@react-native-community/netinfo';

export interface Connection {
  isOnline: boolean;
  /** Mobile data, or Wi-Fi that the system marks as paid by the byte. */
  isMetered: boolean;
}

export function watchConnection(listener: (connection: Connection) => void): () => void {
  // Left alone, iOS probes a Google address, every 5 s on a weak signal and all through a recording.
  // No one address tells whether a map provider can be reached, so only the link is looked at.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) =>
    listener({
      isOnline: state.isConnected !== false,
      isMetered:
        !(state.type === 'wifi' || state.type === 'ethernet') ||
        state.details.isConnectionExpensive,
    }),
  );
}
