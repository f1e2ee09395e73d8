import type { Units } from '@/config/choices';
import { METRES_PER_FOOT, METRES_PER_MILE, numberText } from './display';

/** The longest round distance (1, 2 or 5 times a power of ten) that is at most `maxM`. */
export function roundScale(maxM: number, units: Units): { lengthM: number; label: string } {
  const [unitM, unit] =
    units === 'metric'
      ? maxM < 1000
        ? [1, 'm']
        : [1000, 'km']
      : maxM < METRES_PER_MILE
        ? [METRES_PER_FOOT, 'ft']
        : [METRES_PER_MILE, 'mi'];
  const most = maxM / unitM;
  const power = 10 ** Math.floor(Math.log10(most));
  const amount = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { lengthM: amount * unitM, label: `${numberText(amount, amount < 1 ? 1 : 0)} ${unit}` };
}
