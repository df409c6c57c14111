import type { CommitDiff, FieldDiff } from '@mortise/core/history/diff'
import type { History } from '@mortise/core/history/history'
import type { HistoryCursor, HistoryEntry } from '@mortise/core/history/pages'
import { inWords, type Thing, type Version } from '../model/saves'
import { count } from '../tally'
import type { Turn } from '../turn'
import { must, mustEqual } from '../violation'

type Heading = Pick<HistoryEntry, 'commitId' | 'deviceName' | 'at'>

/** A delete has no value to list, and an undone pick lists only the value that it shows again. */
export function isListed(version: Version): boolean {
  const { thing, field, save } = version
  const last = save.versions.findLast((each) => each.thing === thing && each.field === field)
  return field !== 'deleted' && version === last
}

export function findInHistory(history: History, diff: CommitDiff, version: Version): FieldDiff {
  const { thing, field, value } = version
  const words = inWords(field, value)
  // A member's stored name is a keyed hash, so only its set is compared.
  const found = diff.items
    .find(({ id }) => id === thing.id)
    ?.fields.filter((each) => each.field.split(':')[0] === field.split(':')[0])
    .find((each) => history.texts(each).after === words)
  must(found, `History has lost the ${field} “${words}” of the ${thing.entity} ${thing.id}`)
  return found
}

export function checkHistory({ vault: { history }, view, tally }: Turn): void {
  const heading = ({ commitId, deviceName, at }: Heading): string =>
    `${commitId} by ${deviceName} at ${at}`
  for (const thing of view.things) {
    mustEqual(
      `The History of the ${thing.entity} ${thing.id}`,
      entriesOf(history, thing).map(heading),
      view.savesOf(thing).map(heading).reverse(),
    )
  }
  for (const save of view.saves) {
    const diff = history.diff(save.commitId)
    const listed = save.versions.filter(isListed)
    for (const version of listed) findInHistory(history, diff, version)
    const fields = diff.items.flatMap((item) => item.fields)
    mustEqual(`The fields that ${save.commitId} changed`, fields.length, listed.length)
    count(tally.checked, 'values in History', listed.length)
  }
}

function entriesOf(history: History, thing: Thing, cursor?: HistoryCursor): HistoryEntry[] {
  const page = history[thing.entity === 'project' ? 'ofProject' : 'ofItem'](thing.id, cursor)
  return page.entries.concat(page.next ? entriesOf(history, thing, page.next) : [])
}
