import { Strip } from '@/components/ui/Strip';
import type { RouteEditor } from '@/hooks/useRouteEditor';
import { TerrainStrip } from './TerrainStrip';

interface PlanNoticesProps {
  editor: Pick<RouteEditor, 'plan' | 'layout' | 'canRetry' | 'retry' | 'isOnline'>;
}

/** What the figures alone would hide: hard terrain, legs that are straight, missing heights. */
export function PlanNotices({
  editor: { plan, layout, canRetry, retry, isOnline },
}: PlanNoticesProps) {
  const refused = layout.legs.flatMap(({ refusal }, index) =>
    refusal ? [{ ...refusal, index }] : [],
  );
  const [first] = refused;
  const others = refused.length > 1 ? ` and ${refused.length - 1} more are` : ' is';
  const lacksHeights =
    layout.legs.length > 0 && layout.heights !== 'all' && layout.questions.length === 0;
  const retryAction = canRetry && isOnline ? { label: 'Retry', onPress: retry } : undefined;
  return (
    <>
      <TerrainStrip route={{ activity: plan.activity, legs: layout.legs }} hasRedLegs />
      {first && (
        <Strip
          tone="warning"
          message={`Leg ${first.index + 1}${others} straight. ${first.reason}`}
          action={retryAction}
        />
      )}
      {lacksHeights && (!first || layout.heights === 'some') && (
        <Strip
          tone="info"
          message={
            layout.heights === 'some'
              ? 'Some heights are missing, so the climb may be greater.'
              : isOnline
                ? 'No heights are available for this route.'
                : 'Heights will be added once you are online.'
          }
          action={first ? undefined : retryAction}
        />
      )}
    </>
  );
}
