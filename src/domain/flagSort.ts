import type { Flag } from './records';
import type { ScoredFlag } from './scoredFlag';

export const FLAG_SORT_ORDERS = ['score', 'age', 'expiry', 'key'] as const;
export type FlagSortOrder = (typeof FLAG_SORT_ORDERS)[number];

/** More than the days between any two calendar dates. */
const DAY_LIMIT = 4_000_000;

/** Each gives a whole number from 0 up, and a lower rank comes first. */
const RANK_FUNCTIONS: Record<Exclude<FlagSortOrder, 'key'>, (scoredFlag: ScoredFlag) => number> = {
  score: ({ score, ageDays }) => (101 - score) * DAY_LIMIT - ageDays,
  age: ({ ageDays }) => DAY_LIMIT - ageDays,
  expiry: ({ flag, daysUntilExpiry }) =>
    DAY_LIMIT +
    (daysUntilExpiry === null || flag.lifecycle === 'removed' ? DAY_LIMIT : daysUntilExpiry),
};

/** Returns `items` itself if it is in order already, as the register's flags are. */
function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  let previousKey = '';
  const isSorted = items.every((item) => {
    const key = getKey(item);
    const isInOrder = key >= previousKey;
    previousKey = key;
    return isInOrder;
  });
  return isSorted
    ? items
    : items.slice().sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

/**
 * A stable sort. Each rank and index are packed into one number, because Hermes sorts a typed array
 * several times faster than it calls a comparator.
 */
function sortByRank<Item>(items: Item[], getRank: (item: Item) => number): Item[] {
  const itemCount = items.length;
  const packedRanks = new Float64Array(itemCount);
  items.forEach((item, index) => (packedRanks[index] = getRank(item) * itemCount + index));
  packedRanks.sort();
  return items.map((_item, index) => items[(packedRanks[index] as number) % itemCount] as Item);
}

export function sortFlagsByKey(flags: Flag[]): Flag[] {
  return sortByKey(flags, ({ key }) => key);
}

/** Highest score, oldest, soonest expiry or lowest key first. Ties order by age for scores, then by key. */
export function sortFlags(scoredFlags: ScoredFlag[], order: FlagSortOrder): ScoredFlag[] {
  const flagsInKeyOrder = sortByKey(scoredFlags, ({ flag }) => flag.key);
  return order === 'key' ? flagsInKeyOrder : sortByRank(flagsInKeyOrder, RANK_FUNCTIONS[order]);
}
