import { useState } from 'react';
import { Strip } from '@/components/ui/Strip';
import { adviseOnLayer, type LayerAdvice } from '@/core/tiles/advice';
import { useIsLocked, useMapLayers } from '@/hooks/useMapLayers';
import { showLayer } from '@/services/tiles/LayerService';
import { useConnectionStore } from '@/stores/connectionStore';
import { useCatalogueStore } from '@/stores/layerStore';
import { useRegionStore } from '@/stores/regionStore';
import type { MapViewport } from '@/types/geo';
import type { MapLayer } from '@/types/layers';

function messageOf({ problem, offer }: LayerAdvice, { title, requires }: MapLayer): string {
  switch (problem) {
    case 'locked': {
      const needs = requires === 'frenchAddon' ? 'a plan and the French add-on' : 'a plan';
      return `${title} needs ${needs}. What you downloaded stays.`;
    }
    case 'uncovered':
      return `${title} does not cover this area.`;
    case 'tooFarOut':
      return `Zoom in to see ${title}.`;
    case 'downloadedElsewhere':
      return `You are offline. This area is downloaded as ${offer?.title}.`;
  }
}

interface LayerNoticeProps {
  viewport: MapViewport | null;
}

/** Says why the map is blank here, and offers a layer that is not. */
export function LayerNotice({ viewport }: LayerNoticeProps) {
  const { base } = useMapLayers(viewport);
  const layers = useCatalogueStore((state) => state.layers);
  const regions = useRegionStore((state) => state.regions) ?? [];
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isLocked = useIsLocked();
  const [dismissed, setDismissed] = useState<string>();
  if (!base || !viewport) return null;

  const advice = adviseOnLayer({ base, layers, regions, viewport, isOnline, isLocked });
  if (!advice) return null;
  const { problem, offer } = advice;
  const message = messageOf(advice, base);
  if (message === dismissed) return null;
  return (
    <Strip
      isFloating
      tone={problem === 'locked' ? 'warning' : 'info'}
      icon={problem === 'locked' ? 'lock' : 'layers'}
      message={message}
      action={offer && { label: `Use ${offer.title}`, onPress: () => showLayer(offer) }}
      onDismiss={problem === 'locked' ? () => setDismissed(message) : undefined}
    />
  );
}
