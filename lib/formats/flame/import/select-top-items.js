/**
 * @template Item
 * @param {Item[]} items
 * @param {number} maxCount
 * @param {(item: Item) => number} getScore
 * @returns {Item[]} The `maxCount` items with the highest scores, in their original order.
 */
export function selectTopItems(items, maxCount, getScore) {
  const topItems = [...items]
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, maxCount);
  return items.filter((item) => topItems.includes(item));
}
