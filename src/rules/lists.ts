/** Like `map`, but gives back the same list if no item changed, so that nothing is redrawn or rewritten. */
export const mapIfChanged = <Item>(
  items: Item[],
  update: (item: Item) => Item,
): Item[] => {
  const updated = items.map(update);
  return updated.every((item, index) => item === items[index])
    ? items
    : updated;
};
