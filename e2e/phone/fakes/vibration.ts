import { deviceState } from '../rig/device';

export const motor = deviceState('motor', () => ({ patterns: [] as (number | number[])[] }));

export default {
  vibrate: (pattern: number | number[] = 400) => void motor.patterns.push(pattern),
  cancel() {},
};
