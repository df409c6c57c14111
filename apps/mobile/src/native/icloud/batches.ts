import type { CloudItems, CloudReply } from '../../../modules/cloud-kit'
import { causesOf, valueOf, valuesOf } from './replies'

// CloudKit documents about 400 items and 2 MB a request, and may lower either.
const MAX_ITEMS = 400
const MAX_TEXT = 1_500_000
/** Assets have no such limit. This bounds memory, and what a failed request has to send again. */
const MAX_ASSET_BYTES = 16 * 1024 * 1024

type Item = { name: string; text?: string; bytes?: Uint8Array }

/** Sends one batch after another, and gives what succeeded. Items may fail with the `expected` code. */
export async function inBatches<Sent extends Item, Value>(
  items: readonly Sent[],
  expected: string,
  send: (batch: Sent[]) => Promise<CloudReply<CloudItems<Value>>>,
): Promise<Value[]> {
  const queue = firstOfEachName(items)
  const values: Value[] = []
  let maxItems = MAX_ITEMS
  for (let start = 0; start < queue.length;) {
    const batch = whatFits(queue.slice(start, start + maxItems))
    const reply = await send(batch)
    if (batch.length > 1 && wasTooLarge(reply)) {
      maxItems = Math.ceil(batch.length / 2)
    } else {
      values.push(...valuesOf(valueOf(reply), expected))
      start += batch.length
    }
  }
  return values
}

/** CloudKit refuses a request that names a record twice. */
function firstOfEachName<Sent extends Item>(items: readonly Sent[]): Sent[] {
  const seen = new Set<string>()
  return items.filter(({ name }) => !seen.has(name) && seen.add(name))
}

function whatFits<Sent extends Item>(items: Sent[]): Sent[] {
  let text = 0
  let bytes = 0
  const over = items.findIndex((item) => {
    text += item.text?.length ?? 0
    bytes += item.bytes?.length ?? 0
    return text > MAX_TEXT || bytes > MAX_ASSET_BYTES
  })
  return over === -1 ? items : items.slice(0, Math.max(over, 1))
}

function wasTooLarge(reply: CloudReply<CloudItems<unknown>>): boolean {
  return ('error' in reply ? [reply] : Object.values(reply.value)).some(
    (part) => 'error' in part && causesOf(part.error).some(({ code }) => code === 'limitExceeded'),
  )
}
