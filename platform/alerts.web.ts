import type { Alert, Buzz } from '@/types/alerts';

const PATTERNS_MS: Record<Buzz, number[]> = {
  warning: [500, 200, 500, 200, 500],
  success: [150, 100, 150],
};

const withdrawals = new Map<string, () => void>();
const hasNotifications = () => 'Notification' in window;

export async function buzz(kind: Buzz): Promise<void> {
  if ('vibrate' in navigator) navigator.vibrate(PATTERNS_MS[kind]);
}

export async function requestNotifications(): Promise<boolean> {
  return hasNotifications() && (await Notification.requestPermission()) === 'granted';
}

export async function showNotification({ id, title, body }: Alert, delayS = 0): Promise<void> {
  await withdrawNotification(id);
  const timer = setTimeout(() => {
    if (!document.hidden || !hasNotifications() || Notification.permission !== 'granted') return;
    const shown = new Notification(title, { body, tag: id });
    withdrawals.set(id, () => shown.close());
  }, delayS * 1000);
  withdrawals.set(id, () => clearTimeout(timer));
}

export async function withdrawNotification(id: string): Promise<void> {
  withdrawals.get(id)?.();
  withdrawals.delete(id);
}
