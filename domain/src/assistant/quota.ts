export const MAX_MESSAGES_PER_DAY = 30;

export interface MessageQuota {
  usedCount: number;
  /** The instant at which the window ends. 0 before the first message. */
  resetAt: number;
}

export function getRemainingMessageCount(
  { usedCount, resetAt }: MessageQuota,
  now: number
): number {
  return now < resetAt
    ? Math.max(0, MAX_MESSAGES_PER_DAY - usedCount)
    : MAX_MESSAGES_PER_DAY;
}
