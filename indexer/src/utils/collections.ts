export function appendToList<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) {
    list.push(value);
  } else {
    lists.set(key, [value]);
  }
}

export function addToTotal<Key>(totals: Map<Key, number>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

export function raiseToMaximum<Key>(maxima: Map<Key, number>, key: Key, value: number): void {
  if (value > (maxima.get(key) ?? -Infinity)) {
    maxima.set(key, value);
  }
}

export function computeSum(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) {
    sum += value;
  }
  return sum;
}

export function computeMean(values: number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Returns the first item with the highest `getValue`, or undefined if `items` is empty. */
export function findMaximum<Item>(
  items: Iterable<Item>,
  getValue: (item: Item) => number
): Item | undefined {
  let bestItem: Item | undefined;
  let bestValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > bestValue) {
      bestItem = item;
      bestValue = value;
    }
  }
  return bestItem;
}
