export const DAY_MS = 24 * 60 * 60_000;
export const TRASH_RETENTION_DAYS = 30;

/** Returns the time from which a thread deleted at `deletedAt` can no longer be restored. */
export function getPurgeTime(deletedAt: number): number {
  return deletedAt + TRASH_RETENTION_DAYS * DAY_MS;
}
