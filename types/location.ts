export interface LocationAccess {
  permission: 'unasked' | 'denied' | 'approximate' | 'granted';
  /** False when location is switched off for the whole device. */
  isSwitchedOn: boolean;
  /** A browser is `unavailable`: it gives no fixes to a hidden page. */
  background: 'always' | 'whileInUse' | 'unavailable';
}

/** Ends a watch. */
export type Unwatch = () => void;
