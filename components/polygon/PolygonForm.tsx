import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Drawer } from '@/components/drawers/Drawer';
import { MapButton } from '@/components/map/MapButton';
import { MapStage } from '@/components/map/MapStage';
import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { Field } from '@/components/ui/Field';
import { FigureRow } from '@/components/ui/FigureRow';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { PRESET_COLORS } from '@/config/choices';
import { boundsOf } from '@/core/geo/bounds';
import { findCrossing } from '@/core/polygon/crossing';
import { measurePolygon } from '@/core/polygon/measure';
import { EDGES_CROSS, polygonProblem } from '@/core/polygon/rules';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useUnits } from '@/hooks/useUnits';
import { newId } from '@/platform/ids';
import { deleteWithUndo } from '@/services/library/DeletionService';
import { saveRecord } from '@/services/library/LibraryService';
import { closeScreen } from '@/services/navigation';
import { notify } from '@/stores/feedbackStore';
import { text } from '@/style/theme';
import type { MapViewport } from '@/types/geo';
import { descriptionSchema, lineNameSchema, type Polygon } from '@/types/records';
import { dateText } from '@/utils/display';
import { messageOf } from '@/utils/errors';
import { areaFigures } from './areaFigures';
import { ringShapes } from './ringShapes';
import { useVertices } from './useVertices';

const HINT = Platform.select({
  web: 'Click the map to add points. Drag one to move it, or click it to remove it.',
  default: 'Tap the map to add points. Hold and drag one to move it, or tap it to remove it.',
});

interface PolygonFormProps {
  polygon?: Polygon;
}

export function PolygonForm({ polygon }: PolygonFormProps) {
  const units = useUnits();
  const [initial] = useState(() => ({
    id: polygon?.id ?? newId(),
    createdAt: polygon ? polygon.createdAt : new Date().toISOString(),
    name: polygon?.name ?? `Zone of ${dateText(Date.now())}`,
    color: polygon?.color ?? PRESET_COLORS.orange,
    note: polygon?.note ?? '',
  }));
  const [target] = useState(() => polygon && { bounds: boundsOf(polygon.vertices) });
  const [form, setForm] = useState(initial);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [saving, setSaving] = useState<{ isBusy?: boolean; failure?: string }>({});
  const editor = useVertices(polygon?.vertices ?? []);
  const leave = useLeaveGuard(form !== initial || editor.isChanged);
  const change = (fields: Partial<typeof form>) => setForm((before) => ({ ...before, ...fields }));

  const { vertices, selected } = editor;
  const crossing = useMemo(() => findCrossing(vertices), [vertices]);
  const measures = useMemo(() => measurePolygon(vertices), [vertices]);
  const nameError = lineNameSchema.safeParse(form.name).error?.issues[0]?.message;
  const noteError = descriptionSchema.safeParse(form.note).error?.issues[0]?.message;

  async function save() {
    const problem = polygonProblem(vertices) ?? nameError ?? noteError;
    if (problem) return notify(`Not saved. ${problem}`);
    setSaving({ isBusy: true });
    const name = form.name.trim();
    try {
      await saveRecord('polygon', { ...polygon, ...form, name, vertices, ...measures });
      notify(`Saved “${name}”.`);
      leave();
    } catch (error) {
      setSaving({ failure: `The polygon was not saved. ${messageOf(error)}` });
    }
  }

  return (
    <MapStage
      {...ringShapes(editor, form.color, crossing, viewport)}
      initialTarget={target}
      onPress={editor.append}
      onViewport={setViewport}
      buttons={editor.isChanged && <MapButton icon="undo" label="Undo" onPress={editor.undo} />}
      top={
        <>
          {vertices.length === 0 && (
            <Strip isFloating tone="info" icon="touch-app" message={HINT} />
          )}
          {crossing && <Strip isFloating tone="danger" message={EDGES_CROSS} />}
          {selected !== null && (
            <Strip
              isFloating
              tone="info"
              icon="radio-button-checked"
              message={`Point ${selected + 1} of ${vertices.length}`}
              action={{ label: 'Remove point', onPress: () => editor.remove(selected) }}
            />
          )}
        </>
      }
    >
      <Drawer
        title={polygon ? 'Edit polygon' : 'New polygon'}
        onClose={closeScreen}
        more={
          <>
            <ColorPicker value={form.color} onChange={(color) => change({ color })} />
            <Field
              label="Note"
              multiline
              value={form.note}
              error={noteError}
              onChangeText={(note) => change({ note })}
            />
            <Text style={text.note}>{HINT}</Text>
          </>
        }
        footer={
          <>
            {saving.failure && <Strip tone="danger" message={saving.failure} />}
            <ButtonRow>
              {polygon && (
                <Button
                  label="Delete"
                  variant="dangerQuiet"
                  style={grow}
                  onPress={async () => (await deleteWithUndo('polygon', polygon)) && leave()}
                />
              )}
              <Button label="Save" isBusy={saving.isBusy} style={grow} onPress={save} />
            </ButtonRow>
          </>
        }
      >
        <FigureRow
          figures={areaFigures(crossing ? null : measures.areaM2, measures.perimeterM, units)}
        />
        <Field
          label="Name"
          value={form.name}
          error={nameError}
          onChangeText={(name) => change({ name })}
        />
      </Drawer>
    </MapStage>
  );
}
