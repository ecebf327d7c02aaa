import isDeepEqual from "fast-deep-equal";

/**
 * The fields of `values` that differ from the record that the form opened with.
 * Saving only these keeps an edit that synced from another phone meanwhile.
 */
export function getChangedFields<Values extends object>(
  initialRecord: Values,
  values: Values
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => !isDeepEqual(initialRecord[key as keyof Values], value)
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
