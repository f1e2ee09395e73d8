import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './serverAddress';

export interface Connection {
  isOnline: boolean;
  /** Mobile data, or Wi-Fi that the system marks as paid by the byte. */
  isMetered: boolean;
}

export function watchConnection(listener: (connection: Connection) => void): () => void {
  // Left alone, iOS probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  // The probe's verdict is not used: map providers may answer while our server is down.
  return NetInfo.addEventListener((state) =>
    listener({
      isOnline: state.isConnected !== false,
      isMetered:
        !(state.type === 'wifi' || state.type === 'ethernet') ||
        state.details.isConnectionExpensive,
    }),
  );
}
