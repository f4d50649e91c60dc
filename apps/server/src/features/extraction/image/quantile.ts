/** fraction is between 0 and 1. Returns 0 for an empty list. */
export function getQuantile(values: number[], fraction: number): number {
  return values.toSorted((first, second) => first - second)[Math.round((values.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}
