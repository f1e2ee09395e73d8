import { stopFollowing } from '@/services/following/FollowService';
import { openScreen } from '@/services/navigation';

/** A running recording goes on, with its strip above the tabs. */
export function exitFollowing(): void {
  openScreen('Tabs', { screen: 'Map' });
  void stopFollowing();
}
