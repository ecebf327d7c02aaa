/** Returns each value that repeats an earlier one. */
export function findDuplicates(values: readonly string[]): string[] {
  return [...values]
    .sort()
    .filter((value, index, sortedValues) => value === sortedValues[index - 1]);
}
