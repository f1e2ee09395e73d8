import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { MapStage } from '@/components/map/MapStage';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { Field } from '@/components/ui/Field';
import { Strip } from '@/components/ui/Strip';
import { decimalText } from '@/core/coordinates/positionText';
import { readPosition } from '@/core/coordinates/readPosition';
import { useElevation } from '@/hooks/useElevation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { deleteWithUndo } from '@/services/library/DeletionService';
import { closeScreen } from '@/services/navigation';
import { MARKER_DEFAULTS, saveMarker } from '@/services/places/MarkerService';
import { showMarker } from '@/services/places/PlaceService';
import type { LatLon, Point } from '@/types/geo';
import type { MapHandle } from '@/types/map';
import { descriptionSchema, type Marker, markerNameSchema } from '@/types/records';
import { messageOf } from '@/utils/errors';
import { MarkerIconPicker } from './MarkerIconPicker';

const MOVE_HINT = Platform.select({
  web: 'Click the map, drag the pin, or type or paste coordinates.',
  default: 'Tap the map, hold and drag the pin, or type coordinates.',
});
const NOT_A_POSITION = 'Enter latitude and longitude, such as 45.8326, 6.8652.';

interface MarkerFormProps {
  marker?: Marker;
  start: Point;
}

export function MarkerForm({ marker, start }: MarkerFormProps) {
  const map = useRef<MapHandle>(null);
  const [initial] = useState(() => {
    const { name, color, icon, description } = marker ?? { ...MARKER_DEFAULTS, name: '' };
    const position: Point = { lat: start.lat, lon: start.lon, ele: start.ele };
    return {
      name,
      color: color as string,
      icon,
      description,
      position,
      positionText: decimalText(start),
    };
  });
  const [form, setForm] = useState(initial);
  const [isChecked, setIsChecked] = useState(false);
  const [hasLeftPosition, setHasLeftPosition] = useState(false);
  const [saving, setSaving] = useState<{ isBusy?: boolean; failure?: string }>({});
  const change = (fields: Partial<typeof form>) => setForm((before) => ({ ...before, ...fields }));
  const leave = useLeaveGuard(form !== initial);
  const { name, color, icon, description, position, positionText } = form;
  const ele = useElevation(position);

  const reading = readPosition(positionText);
  const errors = {
    name: markerNameSchema.safeParse(name).error?.issues[0]?.message,
    description: descriptionSchema.safeParse(description).error?.issues[0]?.message,
    position: reading ? reading.problem : NOT_A_POSITION,
  };

  const moveTo = (to: LatLon) => change({ position: to, positionText: decimalText(to) });

  function typePosition(typed: string) {
    const place = readPosition(typed)?.place;
    setHasLeftPosition(false);
    change({
      positionText: typed,
      ...(place && { position: { lat: place.lat, lon: place.lon, ele: place.ele } }),
    });
    if (place) map.current?.show({ center: place });
  }

  async function save() {
    setIsChecked(true);
    const error = Object.values(errors).find(Boolean);
    // The field at fault may be scrolled out of sight, unless it is the first one.
    if (error) return setSaving({ failure: errors.name ? undefined : error });
    setSaving({ isBusy: true });
    try {
      const id = await saveMarker(
        { ...position, ele, name: name.trim(), color, icon, description },
        marker,
      );
      leave(() => showMarker(id));
    } catch (failure) {
      setSaving({ failure: `The marker was not saved. ${messageOf(failure)}` });
    }
  }

  return (
    <MapStage
      ref={map}
      initialTarget={{ center: initial.position }}
      onPress={moveTo}
      pins={[
        {
          id: 'draft',
          position,
          label: 'Marker position',
          look: { kind: 'marker', color, icon },
          onDragEnd: moveTo,
        },
      ]}
    >
      <Drawer
        title={marker ? 'Edit marker' : 'New marker'}
        onClose={closeScreen}
        footer={
          <>
            {saving.failure && <Strip tone="danger" message={saving.failure} />}
            <ButtonRow>
              {marker && (
                <Button
                  label="Delete"
                  variant="dangerQuiet"
                  style={grow}
                  onPress={async () => (await deleteWithUndo('marker', marker)) && leave()}
                />
              )}
              <Button label="Save" isBusy={saving.isBusy} style={grow} onPress={save} />
            </ButtonRow>
          </>
        }
      >
        <Field
          label="Name"
          value={name}
          onChangeText={(next) => change({ name: next })}
          error={isChecked || name ? errors.name : null}
        />
        <ColorPicker value={color} onChange={(next) => change({ color: next })} />
        <MarkerIconPicker value={icon} onChange={(next) => change({ icon: next })} />
        <Field
          label="Position"
          value={positionText}
          onChangeText={typePosition}
          onBlur={() => setHasLeftPosition(true)}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
          error={isChecked || hasLeftPosition ? errors.position : null}
          hint={
            reading?.place && positionText !== decimalText(position)
              ? `Read as ${decimalText(position)}`
              : MOVE_HINT
          }
        />
        <Field
          label="Description"
          multiline
          value={description}
          onChangeText={(next) => change({ description: next })}
          error={errors.description}
        />
      </Drawer>
    </MapStage>
  );
}
