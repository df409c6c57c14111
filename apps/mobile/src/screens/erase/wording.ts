import { countOf } from '@mortise/core/lib/words'
import type { EraseScope, OnlyHere } from '@mortise/core/setup/types'
import { storeName, type StorePlace } from '@mortise/core/sync/places'

export function eraseEffect(scope: EraseScope, stores: readonly StorePlace[]): string {
  const [latest] = stores
  if (!latest) return 'Every project, with its history and files, is removed from this device.'
  if (scope === 'everywhere') {
    const names = stores.map(storeName).join(' and ')
    return `The vault and its key are removed from this device and from ${names}. Your other devices stop syncing, and keep their copies until you erase them too.`
  }
  const wayBack =
    latest.kind === 'cloud'
      ? 'You can set this device up again later.'
      : 'To get it back here, you’ll need another paired device or a backup.'
  return `The vault stays in ${storeName(latest)} and on your other devices. ${wayBack}`
}

/** Null when everything here is in a store too. */
export function listOnlyHere({ changes, files, earlierVaults }: OnlyHere): string | null {
  const parts = [
    changes > 0 && countOf(changes, 'change'),
    files > 0 && countOf(files, 'file'),
    earlierVaults > 0 && countOf(earlierVaults, 'earlier vault'),
  ]
  return parts.filter(Boolean).join(' and ') || null
}
