/** Caps the cost of a traffic spike. Every function sets it. */
export const MAX_FUNCTION_INSTANCES = 10;

export const SCHEDULED_FUNCTION_OPTIONS = {
  maxInstances: 1,
  timeZone: "UTC",
  timeoutSeconds: 1800,
};

/** A failed event is delivered again, so every trigger must be idempotent. */
export const TRIGGER_OPTIONS = {
  maxInstances: MAX_FUNCTION_INSTANCES,
  retry: true,
};

/** Decoding 25 megapixels can take 200 MB. */
export const PHOTO_FUNCTION_OPTIONS = {
  memory: "1GiB",
  concurrency: 4,
} as const;

/** The default of 5 attempts runs out when 20 requests write one document. */
export const CONTENDED_TRANSACTION_OPTIONS = { maxAttempts: 10 };
