import * as v from '@badrap/valita';

export const repairReportSchema = v.object({
  /** The entries that the rebuilt database holds. */
  entryCount: v.number(),
  /** The entries whose date, angle or note was damaged. */
  reviewIds: v.array(v.string()),
});

export type RepairReport = v.Infer<typeof repairReportSchema>;
