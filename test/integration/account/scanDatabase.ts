/** Maps the path of every document below `parent` to its snapshot. */
export async function scanDocuments(parent) {
  const snapshotsByPath = new Map();

  async function visitDocument(ref) {
    const [snapshot, descendants] = await Promise.all([
      ref.get(),
      scanDocuments(ref),
    ]);
    if (snapshot.exists) snapshotsByPath.set(ref.path, snapshot);
    descendants.forEach((value, path) => snapshotsByPath.set(path, value));
  }

  // `listDocuments` includes the missing parents of orphaned subcollections.
  const collections = await parent.listCollections();
  const refs = await Promise.all(
    collections.map((collection) => collection.listDocuments())
  );
  await Promise.all(refs.flat().map(visitDocument));
  return snapshotsByPath;
}

/** The documents that have one of `texts` in their path or their fields. */
export function findPathsContaining(snapshotsByPath, texts: string[]) {
  return [...snapshotsByPath]
    .filter(([path, snapshot]) =>
      texts.some((text) =>
        JSON.stringify([path, snapshot.data()]).includes(text)
      )
    )
    .map(([path]) => path);
}

function matchTriggerPath(trigger, path: string) {
  const pattern =
    trigger.__endpoint.eventTrigger?.eventFilterPathPatterns.document;
  const source = pattern?.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)");
  return source && new RegExp(`^${source}$`).exec(path)?.groups;
}

/** Runs every trigger that the differences between two scans would fire. */
export async function deliverEvents(
  functions,
  firestore,
  earlierScan,
  laterScan
) {
  for (const path of new Set([...earlierScan.keys(), ...laterScan.keys()])) {
    const absent = {
      ref: firestore.doc(path),
      exists: false,
      data: () => undefined,
      get: () => undefined,
    };
    const before = earlierScan.get(path) ?? absent;
    const after = laterScan.get(path) ?? absent;
    if (after.exists && before.updateTime?.isEqual(after.updateTime)) continue;

    for (const [name, trigger] of Object.entries(functions)) {
      const params = matchTriggerPath(trigger, path);
      if (!params) continue;
      if (!name.endsWith("Created"))
        await trigger.run({ params, data: { before, after } });
      else if (!before.exists) await trigger.run({ params, data: after });
    }
  }
}
