import { LineNameDialog, type LineNameDialogProps } from '@/components/ui/LineNameDialog';
import { Strip } from '@/components/ui/Strip';
import type { Activity } from '@/config/choices';
import { countText } from '@/utils/display';

interface SaveRouteDialogProps extends Pick<
  LineNameDialogProps,
  'name' | 'onName' | 'onSave' | 'onClose'
> {
  drawnFor: Activity;
  straightLegCount: number;
}

export function SaveRouteDialog({ drawnFor, straightLegCount, ...dialog }: SaveRouteDialogProps) {
  return (
    <LineNameDialog title="Save route" firstActivity={drawnFor} {...dialog}>
      {straightLegCount > 0 && (
        <Strip
          tone="warning"
          message={`${countText(straightLegCount, 'leg')} could not follow a trail, and will be saved straight.`}
        />
      )}
    </LineNameDialog>
  );
}
