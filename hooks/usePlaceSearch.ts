import { useEffect, useState } from 'react';
import { fetchPlaces } from '@/services/geo/GeoService';
import type { LatLon } from '@/types/geo';
import { SEARCH_MAX_CHARS, type FoundPlace } from '@/types/geoApi';
import { messageOf } from '@/utils/errors';

const TYPING_PAUSE_MS = 200;

interface Outcome {
  query: string;
  places: FoundPlace[];
  error?: string;
}

/** Asks the server once typing pauses. The last results stay until the next have come. */
export function usePlaceSearch(text: string, near: LatLon) {
  const query = text
    .trim()
    .slice(0, SEARCH_MAX_CHARS)
    .replace(/[\ud800-\udbff]$/, '');
  const [outcome, setOutcome] = useState<Outcome>({ query: '', places: [] });
  const isLoading = query !== '' && query !== outcome.query;
  if (query === '' && outcome.query !== '') setOutcome({ query, places: [] });

  useEffect(() => {
    if (!isLoading) return;
    const request = new AbortController();
    const pause = setTimeout(async () => {
      const result = await fetchPlaces(query, near, request.signal).then(
        (places) => ({ places }),
        (error: unknown) => ({ places: [], error: messageOf(error) }),
      );
      if (!request.signal.aborted) setOutcome({ query, ...result });
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(pause);
      request.abort();
    };
  }, [query, near, isLoading]);

  return {
    places: outcome.places,
    error: isLoading ? undefined : outcome.error,
    isLoading,
    retry: () => setOutcome({ query: '', places: [] }),
  };
}
