import isEqual from "fast-deep-equal";

import { createTombstone, type DocumentFields } from "@gharsa/domain";

import { isLiveDocument, PROFILE_KEY } from "./documents";
import { getDocumentSchema } from "./documentSchemas";
import type {
  DocumentKey,
  DocumentWrite,
  GardenMutation,
  PhotoTarget,
  SyncedCollection,
} from "./types";

/** The documents that a list of mutations affects, by collection and id. */
export type DocumentCache = Record<
  SyncedCollection,
  Map<string, DocumentFields>
>;

export function getPhotoTargetKey(target: PhotoTarget): DocumentKey {
  return target.type === "avatar"
    ? PROFILE_KEY
    : { collection: "growthEntries", id: target.id };
}

export function getMutationKey(mutation: GardenMutation): DocumentKey {
  switch (mutation.kind) {
    case "create":
      return { collection: mutation.collection, id: mutation.record.id };
    case "update":
    case "delete":
      return { collection: mutation.collection, id: mutation.id };
    case "updateProfile":
      return PROFILE_KEY;
    case "setPhoto":
      return getPhotoTargetKey(mutation.target);
  }
}

export function createPhotoUrlMutation(
  { collection, id }: DocumentKey,
  url: string | null
): GardenMutation {
  return collection === "growthEntries"
    ? { kind: "update", collection, id, fields: { photoUrl: url } }
    : { kind: "updateProfile", fields: { avatarUrl: url } };
}

function parseFields(key: DocumentKey, fields: DocumentFields): DocumentFields {
  return getDocumentSchema(key.collection, fields).parse(fields);
}

function planUpdate(
  key: DocumentKey,
  stored: DocumentFields,
  fields: DocumentFields
): DocumentWrite[] {
  const definedEntries = Object.entries(fields).filter(
    ([, value]) => value !== undefined
  );
  const updated = parseFields(key, {
    ...stored,
    ...Object.fromEntries(definedEntries),
  });
  // An absent field equals null, so a phone that has not pulled the profile
  // yet cannot clear a value that it has never seen.
  const changedEntries = Object.entries(updated).filter(
    ([name, value]) => !isEqual(value, stored[name] ?? null)
  );
  return changedEntries.length > 0
    ? [{ ...key, kind: "update", fields: Object.fromEntries(changedEntries) }]
    : [];
}

/**
 * The plants of a deleted space get tombstones of their own, so the deletion
 * wins over a concurrent move whichever phone syncs first.
 */
function planPlantDeletions(
  spaceId: string,
  cache: DocumentCache
): DocumentWrite[] {
  return [...cache.plants]
    .filter(([, plant]) => plant.spaceId === spaceId)
    .flatMap(([id]) =>
      planWrites(
        { kind: "delete", collection: "plants", id, reason: "user" },
        cache
      )
    );
}

/**
 * Returns no write for a repeated create, or for a record that a sync deleted
 * while its form was open. Throws a `ZodError` for an invalid field.
 */
export function planWrites(
  mutation: GardenMutation,
  cache: DocumentCache
): DocumentWrite[] {
  const key = getMutationKey(mutation);
  const stored = cache[key.collection].get(key.id);

  switch (mutation.kind) {
    case "create": {
      const fields = parseFields(key, mutation.record);
      return stored ? [] : [{ ...key, kind: "create", fields }];
    }
    case "update":
      return isLiveDocument(stored)
        ? planUpdate(key, stored, mutation.fields)
        : [];
    case "updateProfile":
      return planUpdate(key, stored ?? {}, mutation.fields);
    case "delete": {
      if (!isLiveDocument(stored)) {
        return [];
      }
      const fields = createTombstone(key.collection, stored, mutation.reason);
      const childWrites =
        key.collection === "spaces" ? planPlantDeletions(key.id, cache) : [];
      return [...childWrites, { ...key, kind: "delete", fields }];
    }
    case "setPhoto":
      // A new photo changes its document only after the upload.
      return mutation.fileName === null
        ? planWrites(createPhotoUrlMutation(key, null), cache)
        : [];
  }
}
