import { useState } from 'react';

function keepsOrder(before: readonly string[], after: readonly string[]): boolean {
  const placeBefore = new Map(before.map((id, place) => [id, place]));
  const places = after.flatMap((id) => placeBefore.get(id) ?? []);
  return places.every((place, index) => place >= (places[index - 1] ?? 0));
}

/**
 * Rises when shapes that stay have changed places, to serve as the key of their list. The native
 * map cannot move a shape: Android puts it back as it first was, and iOS loses a polygon.
 */
export function useOrderRevision(shapes: readonly { id: string }[]): number {
  const ids = shapes.map(({ id }) => id);
  const [seen, setSeen] = useState({ ids, revision: 0 });
  if (ids.length === seen.ids.length && ids.every((id, place) => id === seen.ids[place])) {
    return seen.revision;
  }
  const revision = seen.revision + (keepsOrder(seen.ids, ids) ? 0 : 1);
  setSeen({ ids, revision });
  return revision;
}
