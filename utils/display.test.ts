import { expect, test } from 'vitest';
import {
  bytesText,
  compassText,
  distanceText,
  durationText,
  heightText,
  numberText,
  speedText,
  stopwatchText,
} from './display';
import { roundScale } from './scale';

test('distances change unit only once rounding would reach it', () => {
  expect(
    [0, 999.4, 999.5, 12_345, 99_996, 1_234_560].map((metres) => distanceText(metres, 'metric')),
  ).toEqual(['0 m', '999 m', '1.00 km', '12.35 km', '100.0 km', '1,235 km']);
  expect([100, 305, 5000].map((metres) => distanceText(metres, 'imperial'))).toEqual([
    '328 ft',
    '0.19 mi',
    '3.11 mi',
  ]);
});

test('an unknown height or speed is not zero', () => {
  expect([heightText(null, 'metric'), speedText(undefined, 'metric')]).toEqual(['–', '–']);
  expect([heightText(4806, 'imperial'), heightText(-86, 'metric'), numberText(-0.2)]).toEqual([
    '15,768 ft',
    '-86 m',
    '0',
  ]);
  expect([speedText(1.2, 'metric'), speedText(1.2, 'imperial')]).toEqual(['4.3 km/h', '2.7 mph']);
});

test('times carry over', () => {
  expect([59.6, 3590, 7500].map(durationText)).toEqual(['1 min', '1 h 00', '2 h 05']);
  expect(stopwatchText(90_061.9)).toBe('25:01:01');
});

test('sizes and bearings', () => {
  expect([999_600, 25e6, 1.5e9].map(bytesText)).toEqual(['1.0 MB', '25 MB', '1.5 GB']);
  expect([0, 44, 200, 359].map(compassText)).toEqual(['N', 'NE', 'S', 'N']);
});

test('the scale bar is as long as its label says', () => {
  expect(roundScale(4900, 'metric')).toEqual({ lengthM: 2000, label: '2 km' });
  expect(roundScale(700, 'imperial')).toEqual({ lengthM: 609.6, label: '2,000 ft' });
  expect(roundScale(9000, 'imperial').label).toBe('5 mi');
});
