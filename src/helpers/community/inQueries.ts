/** The most values that a Firestore `in` filter accepts. */
const MAX_IN_QUERY_VALUES = 30;

export function splitForInQueries(ids: string[]): string[][] {
  const distinctIds = [...new Set(ids)];
  const groups: string[][] = [];
  for (
    let start = 0;
    start < distinctIds.length;
    start += MAX_IN_QUERY_VALUES
  ) {
    groups.push(distinctIds.slice(start, start + MAX_IN_QUERY_VALUES));
  }
  return groups;
}

/** Runs `fetchGroup` once per 30 distinct `ids`, and not at all for none. */
export async function fetchByIds<Item>(
  ids: string[],
  fetchGroup: (groupIds: string[]) => Promise<Item[]>
): Promise<Item[]> {
  const groups = splitForInQueries(ids);
  return (await Promise.all(groups.map((group) => fetchGroup(group)))).flat();
}
