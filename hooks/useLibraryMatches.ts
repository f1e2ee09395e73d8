import { useMemo } from 'react';
import { searchItems, sortItems } from '@/core/library/arrange';
import { useSummaries } from './useLibrary';

/** The saved markers and routes whose names match, newest first. */
export function useLibraryMatches(query: string) {
  const markers = useSummaries('marker').data;
  const routes = useSummaries('route').data;
  const sorted = useMemo(() => sortItems([...markers, ...routes], 'date'), [markers, routes]);
  return useMemo(() => (query.trim() ? searchItems(sorted, query) : []), [sorted, query]);
}
