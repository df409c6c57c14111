import { BATCH } from './store'

/** Splits items, in order, into runs that each fit one push, page or SQL statement. */
export function inBatches<T>(items: readonly T[], lengthOf: (item: T) => number = () => 0): T[][] {
  const batches: T[][] = []
  let batch: T[] | undefined
  let length = 0
  for (const item of items) {
    length += lengthOf(item)
    if (!batch || batch.length === BATCH.count || length > BATCH.length) {
      batch = []
      batches.push(batch)
      length = lengthOf(item)
    }
    batch.push(item)
  }
  return batches
}
