import { useState } from 'react';
import { View } from 'react-native';
import { LayerRow } from '@/components/layers/LayerRow';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { reaches } from '@/core/tiles/layerChoice';
import { coversAllOf, type RegionArea } from '@/core/tiles/regionPlan';
import { useIsLocked } from '@/hooks/useMapLayers';
import type { RegionForm } from '@/hooks/useRegionForm';
import { requireLayer } from '@/services/account/GateService';
import { showLayer } from '@/services/tiles/LayerService';
import { useCatalogueStore } from '@/stores/layerStore';
import { text } from '@/style/theme';
import type { MapLayer } from '@/types/layers';

const whyNot = ({ title, offlineAllowed, offlineNote }: MapLayer) =>
  `${title} cannot be downloaded. ${offlineAllowed ? 'It is locked.' : offlineNote}`;

interface RegionLayerChoiceProps {
  form: RegionForm;
  area: RegionArea;
}

export function RegionLayerChoice({ form, area }: RegionLayerChoiceProps) {
  const { inUse, base, shownOverlay, mayTakeOverlay, overlay } = form;
  const isLocked = useIsLocked();
  const [isOpen, setIsOpen] = useState(false);
  const choices = useCatalogueStore((state) => state.layers)
    .filter((layer) => !layer.isOverlay && reaches(layer, area.bounds))
    .sort((a, b) => Number(b.offlineAllowed) - Number(a.offlineAllowed));
  const passedOver = inUse && inUse !== base && reaches(inUse, area.bounds) ? inUse : undefined;

  function choose(layer: MapLayer) {
    if (!requireLayer(layer)) return;
    showLayer(layer);
    setIsOpen(false);
  }

  return (
    <>
      {!base && (
        <Strip
          tone="warning"
          message="No map of this area may be downloaded. What you view is still kept for a while."
        />
      )}
      {isOpen || !base ? (
        <View role="radiogroup" aria-label="Layer to download">
          {choices.map((layer) => (
            <LayerRow
              key={layer.id}
              layer={layer}
              note={layer.offlineAllowed ? layer.coverageNote : layer.offlineNote}
              isChosen={layer === base}
              isLocked={layer.offlineAllowed && isLocked(layer)}
              isDisabled={!layer.offlineAllowed}
              onPress={() => choose(layer)}
            />
          ))}
        </View>
      ) : (
        <View>
          <ListRow
            icon="layers"
            title={base.title}
            trailing={
              <Button
                label="Change"
                accessibilityLabel="Change layer"
                variant="plain"
                onPress={() => setIsOpen(true)}
              />
            }
          />
          {passedOver && <Text style={text.note}>{whyNot(passedOver)}</Text>}
        </View>
      )}
      {base && !coversAllOf(base, area) && (
        <Strip tone="warning" message={`${base.title} covers only part of this area.`} />
      )}
      {base && shownOverlay && (
        <LayerRow
          layer={shownOverlay}
          note={mayTakeOverlay ? 'Include this overlay' : whyNot(shownOverlay)}
          isChosen={overlay !== undefined}
          isDisabled={!mayTakeOverlay}
          onPress={() => form.setWantsOverlay(!overlay)}
        />
      )}
    </>
  );
}
