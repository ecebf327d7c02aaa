import type { HttpsFunction } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import {
  onSchedule,
  type ScheduleFunction,
} from "firebase-functions/scheduler";

import { HOUR_MS, MAX_UPLOADS_PER_DAY, UTC_DAY_MS } from "@gharsa/domain";

import { createCallableError } from "../callables/createCallableError";
import { type Callable, defineCallable } from "../callables/defineCallable";
import type { FunctionDependencies } from "../dependencies";
import {
  PHOTO_FUNCTION_OPTIONS,
  SCHEDULED_FUNCTION_OPTIONS,
} from "../runtimeOptions";

import { encodePhoto } from "./encodePhoto";
import {
  deleteMedia,
  deleteUnreferencedMedia,
  saveMedia,
} from "./mediaStorage";
import { defineServeMedia } from "./serveMedia";

const UNREFERENCED_MEDIA_LIFETIME_MS = 30 * UTC_DAY_MS;

interface MediaFunctions {
  uploadMedia: Callable<"uploadMedia">;
  removeMedia: Callable<"removeMedia">;
  serveMedia: HttpsFunction;
  cleanUpMedia: ScheduleFunction;
}

export function createMediaFunctions(
  dependencies: FunctionDependencies
): MediaFunctions {
  const { firestore, getCurrentTime } = dependencies;

  return {
    uploadMedia: defineCallable(dependencies, {
      name: "uploadMedia",
      access: "signedIn",
      limit: {
        maxRequests: MAX_UPLOADS_PER_DAY,
        windowMs: UTC_DAY_MS,
        errorDetails: { code: "mediaDailyLimit" },
      },
      options: PHOTO_FUNCTION_OPTIONS,
      async handleRequest({ base64 }, uid) {
        const photo = await encodePhoto(Buffer.from(base64, "base64"));
        const url = await saveMedia(firestore, photo, {
          ownerUid: uid,
          documentPath: null,
          unreferencedSince: getCurrentTime(),
        });
        return { url };
      },
    }),

    removeMedia: defineCallable(dependencies, {
      name: "removeMedia",
      access: "signedIn",
      limit: { maxRequests: 600, windowMs: HOUR_MS },
      async handleRequest({ url }, uid) {
        const isDeleted = await deleteMedia(firestore, {
          url,
          ownerUid: uid,
          documentPath: null,
        });
        if (!isDeleted) {
          throw createCallableError(
            { code: "forbidden" },
            "The photo at url has another owner, or a document references it."
          );
        }
        return null;
      },
    }),

    serveMedia: defineServeMedia(firestore),

    cleanUpMedia: onSchedule(
      { ...SCHEDULED_FUNCTION_OPTIONS, schedule: "every day 01:00" },
      async () => {
        const deletedCount = await deleteUnreferencedMedia(firestore, {
          uploadedBefore: getCurrentTime() - UNREFERENCED_MEDIA_LIFETIME_MS,
        });
        logger.info("Deleted unreferenced media", { deletedCount });
      }
    ),
  };
}
