import isEqual from "fast-deep-equal";

/** The lists that merge row by row, and the property that identifies a row. */
const ROW_KEYS: Record<string, string> = {
  pairs: "plantId",
  photos: "fileName",
};

type Fields = Record<string, unknown>;

interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

/** A value that `local` and `remote` changed in different ways. */
export interface EditOverlap {
  /** The top-level field that holds the value. */
  field: string;
  remoteValue: unknown;
}

function isRecord(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** A string row, such as the URL of a product photo, is its own key. */
function indexRows(rows: unknown, rowKey: string): Fields {
  return Object.fromEntries(
    (rows as unknown[]).map((row) => [isRecord(row) ? row[rowKey] : row, row])
  );
}

/** A three-way merge of form values. In an overlap, `local` wins. */
export function mergeEdits<Values extends Fields>(
  versions: Versions<Values>
): { merged: Values; overlaps: EditOverlap[] } {
  const overlaps: EditOverlap[] = [];

  function mergeRecords(
    { base, local, remote }: Versions<Fields>,
    field?: string
  ): Fields {
    const merged: Fields = {};
    for (const key of Object.keys({ ...local, ...remote })) {
      const value = mergeValues(
        { base: base[key], local: local[key], remote: remote[key] },
        field ?? key
      );
      if (value !== undefined) merged[key] = value;
    }
    return merged;
  }

  function mergeValues(
    { base, local, remote }: Versions<unknown>,
    field: string
  ): unknown {
    if (isEqual(local, base)) return remote;
    if (isEqual(remote, base) || isEqual(remote, local)) return local;
    if (isRecord(base) && isRecord(local) && isRecord(remote)) {
      return mergeRecords({ base, local, remote }, field);
    }

    const rowKey = ROW_KEYS[field];
    if (rowKey && Array.isArray(local)) {
      const indexedVersions = {
        base: indexRows(base, rowKey),
        local: indexRows(local, rowKey),
        remote: indexRows(remote, rowKey),
      };
      return Object.values(mergeRecords(indexedVersions, field));
    }

    overlaps.push({ field, remoteValue: remote });
    return local;
  }

  return { merged: mergeRecords(versions) as Values, overlaps };
}
