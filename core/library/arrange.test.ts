import { expect, test } from 'vitest';
import { searchItems, sortItems } from './arrange';

const item = (name: string, dates = {}) => ({ name, updatedAt: '2020-01-01T00:00:00Z', ...dates });
const names = (items, order, query = '') =>
  searchItems(sortItems(items, order), query).map(({ name }) => name);

test('names sort without regard to case or accents, and numbers by value', () => {
  const sorted = ['Day 2', 'day 10', 'Écrins', 'Eiger', 'Zugspitze'];
  expect(
    names(
      [...sorted].reverse().map((name) => item(name)),
      'name',
    ),
  ).toEqual(sorted);
});

test('the newest comes first, whatever the time zone or a later rename', () => {
  const items = [
    item('Renamed', { createdAt: '2024-01-01T00:00:00Z', updatedAt: '2030-01-01T00:00:00Z' }),
    item('Paris noon', { startedAt: '2024-06-01T12:00:00+02:00' }),
    item('London eleven', { createdAt: '2024-06-01T11:00:00Z' }),
  ];
  expect(names(items, 'date')).toEqual(['London eleven', 'Paris noon', 'Renamed']);
});

test('search is blind to accents, case, word order and the kind of apostrophe', () => {
  const items = ["Lac de l'Échaillon", 'Großglockner', '100% (loop)'].map((name) => item(name));
  expect(names(items, 'name', ' ECHAIL lac')).toEqual(["Lac de l'Échaillon"]);
  expect(names(items, 'name', 'l’échaillon')).toEqual(["Lac de l'Échaillon"]);
  expect(names(items, 'name', 'gross')).toEqual(['Großglockner']);
  expect(names(items, 'name', '% (')).toEqual(['100% (loop)']);
  expect(names(items, 'name', '.*')).toEqual([]);
});
