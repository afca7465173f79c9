export const FREE_ENTRY_LIMIT = 3;

/** Never negative: a lapsed plan or an imported backup can leave more than the limit. */
export function getRemainingFreeEntries(entryCount: number): number {
  return Math.max(0, FREE_ENTRY_LIMIT - entryCount);
}

export function isWithinQuota(entryCount: number, isPaid: boolean, addedCount = 1): boolean {
  return isPaid || getRemainingFreeEntries(entryCount) >= addedCount;
}
