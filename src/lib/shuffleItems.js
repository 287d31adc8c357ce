/** Returns `items` in random order. `getRandom` returns a number from 0 up to 1. */
export function shuffleItems(items, getRandom) {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
