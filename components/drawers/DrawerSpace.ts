import { createContext } from 'react';

/** How a drawer tells the map beneath it how tall it is; null once it has gone. */
export const DrawerSpace = createContext<(id: string, heightPx: number | null) => void>(
  () => undefined,
);
