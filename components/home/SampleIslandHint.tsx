import { useState } from 'react';
import { Strip } from '@/components/ui/Strip';
import { SAMPLE_ISLAND } from '@/config/sampleIsland';
import { contains } from '@/core/geo/bounds';
import { useSummaries } from '@/hooks/useLibrary';
import type { LatLon } from '@/types/geo';

interface SampleIslandHintProps {
  center: LatLon;
}

/** Tells a newcomer where they are and how to begin, until their first route is saved. */
export function SampleIslandHint({ center }: SampleIslandHintProps) {
  const [isDismissed, setIsDismissed] = useState(false);
  const { data: routes, isLoading } = useSummaries('route');
  const hasNoRoute = !isLoading && routes.length === 0;
  if (isDismissed || !hasNoRoute || !contains(SAMPLE_ISLAND.bounds, center)) return null;
  return (
    <Strip
      isFloating
      tone="info"
      message="This island is made up, to try the app on. Plan a route with +."
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
