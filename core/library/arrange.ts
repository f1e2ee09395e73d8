import { foldText } from '@/core/text';

export type LibraryOrder = 'date' | 'name';

interface Listed {
  name: string;
  updatedAt: string;
  createdAt?: string;
  startedAt?: string;
}

export interface IndexedItem<Item> {
  item: Item;
  foldedName: string;
}

/** When it was walked or made, which a later rename does not change. */
export function dateOf({ startedAt, createdAt, updatedAt }: Listed): string {
  return startedAt ?? createdAt ?? updatedAt;
}

/** Newest first, or by name without regard to case or accents, with "Day 2" before "Day 10". */
export function sortItems<Item extends Listed>(
  items: Item[],
  order: LibraryOrder,
): IndexedItem<Item>[] {
  return items
    .map((item) => {
      const foldedName = foldText(item.name);
      return {
        item,
        foldedName,
        nameKey: foldedName.replace(/\d+/g, (digits) => digits.padStart(12, '0')),
        timeMs: order === 'date' ? Date.parse(dateOf(item)) : 0,
      };
    })
    .sort((a, b) => b.timeMs - a.timeMs || (a.nameKey < b.nameKey ? -1 : +(a.nameKey > b.nameKey)));
}

/** The items whose name holds every word of the query, in any order. */
export function searchItems<Item>(sorted: IndexedItem<Item>[], query: string): Item[] {
  // Phone keyboards type a curly apostrophe where files have a straight one.
  const words = foldText(query).split(/[\s'’-]+/);
  return sorted
    .filter(({ foldedName }) => words.every((word) => foldedName.includes(word)))
    .map(({ item }) => item);
}
