/** What one run added. A run that resumes another doesn't count that one's work. */
export type AbsorbReport = {
  commits: number
  /** New items, by entity. */
  items: Partial<Record<string, number>>
  chunks: number
  /** Damaged commits that were replaced by good copies. */
  healed: number
  /** While any of these is above zero, the source and its key hold something the vault doesn't. */
  unopened: { commits: number; chunks: number; drafts: number }
}

export function emptyReport(): AbsorbReport {
  return {
    commits: 0,
    items: {},
    chunks: 0,
    healed: 0,
    unopened: { commits: 0, chunks: 0, drafts: 0 },
  }
}
