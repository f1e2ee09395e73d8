import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapButton } from '@/components/map/MapButton';
import { MapStage } from '@/components/map/MapStage';
import { Segments } from '@/components/ui/Segments';
import { Strip } from '@/components/ui/Strip';
import { boundsOf } from '@/core/geo/bounds';
import { SNAPPING_OFFLINE } from '@/core/route/layout';
import { useBackAction } from '@/hooks/useBackAction';
import { useDraftGuard } from '@/hooks/useDraftGuard';
import { useMarkerPins } from '@/hooks/useMarkerPins';
import { useRouteEditor, type RouteEditor } from '@/hooks/useRouteEditor';
import { useBackgroundLines } from '@/hooks/useSavedShapes';
import { useShortcuts } from '@/hooks/useShortcuts';
import { closeScreen } from '@/services/navigation';
import type { RouteEditing } from '@/services/planning/RouteEditingService';
import { card, colors } from '@/style/theme';
import type { LatLon, MapViewport } from '@/types/geo';
import type { MapPin, MapTarget } from '@/types/map';
import { capitalized, dateText } from '@/utils/display';
import { PlanDrawer } from './PlanDrawer';
import { planShortcuts } from './planShortcuts';
import { SaveRouteDialog } from './SaveRouteDialog';
import { usePlanShapes } from './usePlanShapes';
import { WaypointCard } from './WaypointCard';

interface RouteEditorViewProps {
  editing: RouteEditing;
  onSaved: (routeId: string) => void;
}

function targetOf({ layout: { line, waypoints } }: RouteEditor): MapTarget | undefined {
  if (line.points.length > 1) return { bounds: boundsOf(line.points) };
  return waypoints[0] && { center: waypoints[0] };
}

function restoredMessage({ original, restored }: RouteEditing): string {
  return restored?.basedOn === original?.updatedAt
    ? 'Your unsaved draft is back.'
    : 'Your draft is back, but the saved route has changed since.';
}

export function RouteEditorView({ editing, onSaved }: RouteEditorViewProps) {
  const editor = useRouteEditor(editing);
  const { plan, layout, selected, isStroking } = editor;
  const [initialTarget] = useState(() => targetOf(editor));
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [scrubbed, setScrubbed] = useState<{ on: typeof layout; position: LatLon | null }>();
  const [typedName, setTypedName] = useState(editing.original?.name);
  const [openedAt] = useState(Date.now);
  const [isNaming, setIsNaming] = useState(false);

  const leave = useDraftGuard(editing, editor.hasChanges);
  const startSaving = () => setIsNaming(plan.legs.length > 0);
  const shortcuts = planShortcuts(editor, startSaving);
  useShortcuts(shortcuts);
  useBackAction(
    selected !== null ? () => editor.select(null) : isStroking ? editor.toggleStroking : undefined,
  );

  const { lines: legs, pins } = usePlanShapes(editor, viewport);
  const others = useBackgroundLines(viewport, editing.original?.id);
  const lines = useMemo(() => [...others, ...legs], [others, legs]);
  const markers = useMarkerPins(viewport, { onMarker: editor.add });
  const cursor: MapPin[] =
    scrubbed?.position && scrubbed.on === layout
      ? [
          {
            id: 'cursor',
            position: scrubbed.position,
            label: 'Place on the profile',
            look: { kind: 'dot', color: colors.orange },
          },
        ]
      : [];

  const modes = [
    { value: 'freehand', label: 'Freehand' },
    { value: 'trail', label: 'Follow trails', isDisabled: !editor.isOnline },
  ] as const;
  const top = (
    <>
      <View style={styles.modes}>
        <Segments
          label="Drawing mode"
          options={modes}
          value={editor.mode}
          onChange={editor.chooseMode}
        />
      </View>
      {!editor.isOnline && (
        <Strip isFloating tone="info" icon="cloud-off" message={SNAPPING_OFFLINE} />
      )}
      {plan === editing.restored?.plan && editor.future.length === 0 && (
        <Strip
          isFloating
          tone="info"
          message={restoredMessage(editing)}
          action={{ label: 'Discard', onPress: editor.revert }}
        />
      )}
      {selected !== null && <WaypointCard editor={editor} index={selected} />}
    </>
  );

  return (
    <MapStage
      initialTarget={initialTarget}
      lines={lines}
      pins={[...markers, ...pins, ...cursor]}
      top={top}
      buttons={
        <MapButton
          icon="gesture"
          label={isStroking ? 'Stop drawing' : 'Draw a stroke'}
          fill={isStroking ? colors.blue : undefined}
          onPress={editor.toggleStroking}
        />
      }
      onBack={closeScreen}
      onViewport={setViewport}
      onPress={selected === null ? editor.add : () => editor.select(null)}
      onStroke={isStroking ? editor.addStroke : undefined}
    >
      <PlanDrawer
        title={editing.original?.name ?? 'New route'}
        editor={editor}
        shortcuts={shortcuts}
        onScrub={(position) => setScrubbed({ on: layout, position })}
        onSave={startSaving}
      />
      {isNaming && (
        <SaveRouteDialog
          name={
            typedName ??
            `${plan.activity === 'other' ? 'Route' : capitalized(plan.activity)}, ${dateText(openedAt)}`
          }
          onName={setTypedName}
          drawnFor={plan.activity}
          straightLegCount={layout.legs.filter(({ state }) => state === 'refused').length}
          onClose={() => setIsNaming(false)}
          onSave={async (name, activity) => {
            const id = await editing.save(name, activity);
            leave(() => onSaved(id));
          }}
        />
      )}
    </MapStage>
  );
}

const styles = StyleSheet.create({
  modes: { ...card, maxWidth: 320 },
});
