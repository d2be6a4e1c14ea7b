import * as v from 'valibot';

export const backupSummarySchema = v.object({
  /** The summary describes a phone whose last pull returned this cursor. */
  cursor: v.string(),
  /** By entity, for each that the role may read. The owner's also has `auditEntry`. */
  rowCounts: v.record(v.string(), v.number()),
  sums: v.object({
    stockQuantity: v.number(),
    ledgerAmount: v.number(),
    ledgerCashAmount: v.number(),
  }),
  mediaKeys: v.array(v.string()),
});
export type BackupSummary = v.InferOutput<typeof backupSummarySchema>;
