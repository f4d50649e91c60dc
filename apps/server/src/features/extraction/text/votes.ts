export interface Vote<Value> {
  value: Value;
  weight: number;
}

/** Sums the weights of each value. Sorts by descending weight, and equal weights in the order of their first vote. */
export function rankVotes<Value>(votes: Vote<Value>[]): Vote<Value>[] {
  const weights = new Map<Value, number>();
  for (const { value, weight } of votes) weights.set(value, (weights.get(value) ?? 0) + weight);
  return [...weights]
    .map(([value, weight]) => ({ value, weight }))
    .toSorted((first, second) => second.weight - first.weight);
}
