import { watchInFront } from '@/platform/lifecycle';
import { refreshAccount } from '@/services/account/ProfileService';
import { loadRegions, startRegions } from '@/services/regions/RegionService';
import { useSessionStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { refreshCatalogue } from './CatalogueService';
import { tileFetcher, tileStore } from './tileEngine';

function catchUp(): void {
  tileFetcher.wake();
  void refreshCatalogue();
  void loadRegions();
}

export async function startTiles(): Promise<void> {
  useConnectionStore.subscribe(({ isOnline }, before) => isOnline && !before.isOnline && catchUp());
  useSessionStore.subscribe(() => tileFetcher.wake());
  watchInFront((isInFront) => isInFront && catchUp());
  tileFetcher.onRefused = refreshAccount;
  // The store is looked over before any new tile can land in it.
  await Promise.all([tileStore.recover(), startRegions().then(refreshCatalogue)]);
}
