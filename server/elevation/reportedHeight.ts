import type { Terrain } from '@/server/regions/terrain/Terrain';
import type { LatLon } from '@/types/geo';

export const roundHeightM = (heightM: number) => Math.round(heightM * 10) / 10;

export function reportedHeightM(terrain: Terrain, { lat, lon }: LatLon): number | null {
  const heightM = terrain.heightAt(lat, lon);
  return heightM === null ? null : roundHeightM(heightM);
}
