/** Splits `items` between each two neighbors for which `isSameGroup` is false. */
export function groupConsecutive<Item>(
  items: Item[],
  isSameGroup: (previous: Item, item: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || !isSameGroup(items[index - 1], item)) groups.push([]);
    groups[groups.length - 1].push(item);
  });
  return groups;
}
