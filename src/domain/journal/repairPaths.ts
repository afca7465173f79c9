/** Under the documents directory. Holds every damaged database, and the state of its repair. */
export const REPAIR_DIRECTORY = 'repair';

/** The damaged database, for as long as the new one is incomplete. */
export const PENDING_DATABASE_PATH = `${REPAIR_DIRECTORY}/pending.db`;
export const REPAIR_REPORT_PATH = `${REPAIR_DIRECTORY}/report.json`;
/** Exists from a loss of rows until the photos of those rows are in the recovery directory. */
export const LOST_ROWS_MARKER_PATH = `${REPAIR_DIRECTORY}/lost-rows`;

export function getKeptDatabasePath(id: string): string {
  return `${REPAIR_DIRECTORY}/damaged-${id}.db`;
}
