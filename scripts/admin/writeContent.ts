import isEqual from "fast-deep-equal";
import {
  type DocumentData,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
} from "firebase-admin/firestore";

import {
  type Badge,
  type CatalogPlant,
  COLLECTION_PATHS,
  type DailyTip,
} from "@gharsa/domain";

const DOCUMENTS_PER_TRANSACTION = 50;

export interface Content {
  badges: Badge[];
  catalogPlants: CatalogPlant[];
  dailyTips: DailyTip[];
}

type WriteStatus = "written" | "unchanged" | "edited";

/** The document paths that ended in each status. */
export type ContentReport = Record<WriteStatus, string[]>;

interface ContentDocument {
  path: string;
  /** Where the fields of its last import are kept, to detect later edits. */
  importRecordPath: string;
  fields: DocumentData;
}

function getContentFields(
  snapshot: DocumentSnapshot | undefined
): DocumentData | undefined {
  const fields = snapshot?.data();
  delete fields?.updatedAt;
  return fields;
}

function getWriteStatus(
  { path, importRecordPath, fields }: ContentDocument,
  snapshotsByPath: Map<string, DocumentSnapshot>
): WriteStatus {
  const storedFields = getContentFields(snapshotsByPath.get(path));
  const importedFields = getContentFields(
    snapshotsByPath.get(importRecordPath)
  );
  // A deleted document, and one that no import wrote, count as edited too.
  if (!isEqual(storedFields, importedFields)) {
    return "edited";
  }
  return isEqual(storedFields, fields) ? "unchanged" : "written";
}

function writeDocuments(
  firestore: Firestore,
  documents: ContentDocument[]
): Promise<{ path: string; status: WriteStatus }[]> {
  const refs = documents
    .flatMap(({ path, importRecordPath }) => [path, importRecordPath])
    .map((path) => firestore.doc(path));

  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...refs);
    const snapshotsByPath = new Map(
      snapshots.map((snapshot) => [snapshot.ref.path, snapshot])
    );
    return documents.map((document) => {
      const { path, importRecordPath, fields } = document;
      const status = getWriteStatus(document, snapshotsByPath);
      if (status === "written") {
        transaction.set(firestore.doc(importRecordPath), fields);
        transaction.set(firestore.doc(path), {
          ...fields,
          updatedAt: FieldValue.serverTimestamp(),
        });
      }
      return { path, status };
    });
  });
}

/**
 * Writes new and changed content. Leaves unchanged documents alone, so that
 * phones do not pull them again, and never overwrites an editor's changes.
 */
export async function writeContent(
  firestore: Firestore,
  content: Partial<Content>
): Promise<ContentReport> {
  const documents = Object.entries(content).flatMap(([collection, entities]) =>
    entities.map(({ id, ...fields }) => ({
      path: `${collection}/${id}`,
      importRecordPath: `${COLLECTION_PATHS.importedContent}/${collection}_${id}`,
      fields,
    }))
  );

  const report: ContentReport = { written: [], unchanged: [], edited: [] };
  while (documents.length > 0) {
    const batch = documents.splice(0, DOCUMENTS_PER_TRANSACTION);
    for (const { path, status } of await writeDocuments(firestore, batch)) {
      report[status].push(path);
    }
  }
  return report;
}
