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
