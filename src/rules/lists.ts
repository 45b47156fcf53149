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

/**
 * How many items at the front of a list pass a test, by binary search. Those
 * that pass must all come before those that fail.
 */
export const partitionPoint = <Item>(
  items: ArrayLike<Item>,
  passes: (item: Item) => boolean,
): number => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** The last item of a list that is never empty. */
export const lastOf = <Item>(items: Item[]): Item => items[items.length - 1];

/** Puts a row in place of the one with its id, or else at the end. */
export const upsert = <Row extends {id: string}>(
  rows: Row[],
  saved: Row,
): Row[] =>
  rows.some(({id}) => id === saved.id)
    ? rows.map(row => (row.id === saved.id ? saved : row))
    : [...rows, saved];

export const idsOf = (rows: {id: string}[]): string[] => rows.map(({id}) => id);
