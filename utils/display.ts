import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { Units } from '@/config/choices';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
/** Stands where a figure is unknown, which is never shown as 0. */
export const UNKNOWN = '–';

/** With a comma between thousands. Intl is slow on Hermes, and these run on every fix. */
export function numberText(value: number, decimals = 0): string {
  const [whole, fraction] = Math.abs(value).toFixed(decimals).split('.');
  const digits = whole!.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  return value < 0 && /[1-9]/.test(digits) ? `-${digits}` : digits;
}

export function countText(count: number, one: string, many = `${one}s`): string {
  return `${numberText(count)} ${count === 1 ? one : many}`;
}

export function heightText(metres: number | null | undefined, units: Units): string {
  if (metres == null) return UNKNOWN;
  return units === 'metric'
    ? `${numberText(metres)} m`
    : `${numberText(metres / METRES_PER_FOOT)} ft`;
}

export function distanceText(metres: number, units: Units): string {
  const [smallM, largeM, unit] =
    units === 'metric' ? [1, 1000, 'km'] : [METRES_PER_FOOT, METRES_PER_MILE, 'mi'];
  if (Math.round(metres / smallM) < 1000) return heightText(metres, units);
  const amount = metres / largeM;
  return `${numberText(amount, amount < 99.995 ? 2 : amount < 999.95 ? 1 : 0)} ${unit}`;
}

export function speedText(metresPerSecond: number | null | undefined, units: Units): string {
  if (metresPerSecond == null) return UNKNOWN;
  const perHourM = metresPerSecond * 3600;
  return units === 'metric'
    ? `${numberText(perHourM / 1000, 1)} km/h`
    : `${numberText(perHourM / METRES_PER_MILE, 1)} mph`;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "1:05:09". The hours keep counting past a day. */
export function stopwatchText(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 3600)}:${twoDigits(Math.floor(whole / 60) % 60)}:${twoDigits(whole % 60)}`;
}

/** "45 s", "12 min" or "2 h 05". */
export function durationText(seconds: number): string {
  if (Math.round(seconds) < 60) return `${Math.max(0, Math.round(seconds))} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${twoDigits(minutes % 60)}`;
}

/** "14:05", with the weekday in front when it is not today. */
export function clockText(time: number | string): string {
  return format(time, isToday(time) ? 'HH:mm' : 'EEE HH:mm');
}

export function dateText(time: number | string): string {
  return format(time, 'd MMM yyyy');
}

export function bytesText(bytes: number): string {
  if (bytes < 999_500) return `${numberText(bytes / 1e3)} kB`;
  if (bytes < 999_500_000) return `${numberText(bytes / 1e6, bytes < 9_950_000 ? 1 : 0)} MB`;
  return `${numberText(bytes / 1e9, 1)} GB`;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export function compassText(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) & 7]!;
}

export function capitalized(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
