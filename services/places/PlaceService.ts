import { openScreen } from '@/services/navigation';
import { type Selection, usePlaceStore } from '@/stores/placeStore';
import type { Place } from '@/types/place';

export function select(selection: Selection | null): void {
  usePlaceStore.setState({ selection });
}

function showOnMap(selection: Selection): void {
  select(selection);
  openScreen('Tabs', { screen: 'Map' });
}

export function showPlace(place: Place): void {
  showOnMap({ kind: 'place', place, isNew: true });
}

export function showMarker(id: string): void {
  showOnMap({ kind: 'marker', id, isNew: true });
}

export function showOwnPosition(): void {
  showOnMap({ kind: 'self' });
}
