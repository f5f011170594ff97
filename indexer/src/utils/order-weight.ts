/** The weight of the item at `index` in a list that is ordered best first: 1 for the first. */
export function getOrderWeight(index: number, decay: number): number {
  return 1 / (1 + decay * index);
}
