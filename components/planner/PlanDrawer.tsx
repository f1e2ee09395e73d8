import { StyleSheet, View } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { ElevationProfile } from '@/components/profile/ElevationProfile';
import { ActivityPicker } from '@/components/ui/ActivityPicker';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { IconButton } from '@/components/ui/IconButton';
import { Pinned } from '@/components/ui/Text';
import { plannedDurationS } from '@/core/follow/duration';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import type { RouteEditor } from '@/hooks/useRouteEditor';
import type { Shortcut } from '@/hooks/useShortcuts';
import { useUnits } from '@/hooks/useUnits';
import type { LatLon } from '@/types/geo';
import { distanceText, durationText, heightText, UNKNOWN } from '@/utils/display';
import { PlanNotices } from './PlanNotices';
import { ShortcutList } from './ShortcutList';

interface PlanDrawerProps {
  title: string;
  editor: RouteEditor;
  shortcuts: Shortcut[];
  onScrub: (position: LatLon | null) => void;
  onSave: () => void;
}

function hintFor({ plan, layout, isStroking }: RouteEditor, verb: string): string {
  if (isStroking) return 'Drag to draw';
  if (layout.legs.some(({ state }) => state === 'waiting')) return 'Finding the trail…';
  return plan.start ? `${verb} to go on` : `${verb} the map to start`;
}

export function PlanDrawer({ title, editor, shortcuts, onScrub, onSave }: PlanDrawerProps) {
  const { plan, layout } = editor;
  const units = useUnits();
  const isWide = useIsWide();
  // In a short peek the profile would leave too little map to draw on.
  const isShort = useIsShort();
  const isEmpty = layout.legs.length === 0;
  const draftNote = editor.hasChanges && editor.isDraftStored ? ' · Draft kept' : '';
  const climbText = (metres: number) =>
    heightText(layout.heights === 'none' ? null : metres, units);
  const profile = layout.heights !== 'none' && (
    <ElevationProfile line={layout.line} height={isWide ? 140 : 84} onScrub={onScrub} />
  );

  return (
    <Drawer
      title={title}
      subtitle={hintFor(editor, isWide ? 'Click' : 'Tap') + draftNote}
      headerRight={
        <View style={styles.history}>
          <IconButton
            icon="undo"
            label="Undo"
            isDisabled={editor.past.length === 0}
            onPress={editor.undo}
          />
          <IconButton
            icon="redo"
            label="Redo"
            isDisabled={editor.future.length === 0}
            onPress={editor.redo}
          />
        </View>
      }
      more={
        <>
          {isShort && profile}
          <ActivityPicker value={plan.activity} onChange={editor.changeActivity} />
          <ButtonRow>
            <Button
              label="Reverse"
              icon="swap-horiz"
              variant="secondary"
              style={grow}
              isDisabled={isEmpty}
              onPress={editor.reverse}
            />
            <Button
              label="Back to start"
              icon="loop"
              variant="secondary"
              style={grow}
              isDisabled={isEmpty}
              onPress={editor.returnToStart}
            />
          </ButtonRow>
          {isWide && <ShortcutList shortcuts={shortcuts} />}
        </>
      }
      footer={
        <ButtonRow>
          <Button
            label="Clear"
            variant="secondary"
            isDisabled={!plan.start}
            onPress={editor.clear}
          />
          <Button label="Save route" style={grow} isDisabled={isEmpty} onPress={onSave} />
        </ButtonRow>
      }
    >
      <FigureRow
        figures={[
          { label: 'Distance', value: distanceText(layout.distanceM, units) },
          {
            label: 'Est. duration',
            value: isEmpty ? UNKNOWN : durationText(plannedDurationS(layout, plan.activity)),
          },
          { label: 'Ascent', value: climbText(layout.ascentM) },
          { label: 'Descent', value: climbText(layout.descentM) },
        ]}
      />
      <Pinned>
        <PlanNotices editor={editor} />
      </Pinned>
      {!isShort && profile}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  history: { flexDirection: 'row' },
});
