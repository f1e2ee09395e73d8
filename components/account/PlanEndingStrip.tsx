import { Strip } from '@/components/ui/Strip';
import { isPlanEnding } from '@/core/plans/access';
import { useAccount } from '@/hooks/useAccount';
import { dateText } from '@/utils/display';

/** Shown before setting out, since a plan that ends on a tour cannot be renewed without a signal. */
export function PlanEndingStrip() {
  const { user, nowMs } = useAccount();
  if (!user?.planExpiresAt || !isPlanEnding(user, nowMs)) return null;
  return (
    <Strip
      tone="warning"
      message={`Your plan ends on ${dateText(user.planExpiresAt)}. After that, starting to follow or record needs a renewal and a connection.`}
    />
  );
}
