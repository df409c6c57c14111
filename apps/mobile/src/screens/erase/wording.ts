import { countOf } from '@mortise/core/lib/words'
import type { EraseScope, OnlyHere } from '@mortise/core/setup/types'
import { storeName, type StorePlace } from '@mortise/core/sync/places'

export function eraseEffect(
  scope: EraseScope,
  stores: readonly StorePlace[],
  { unconfirmed }: OnlyHere,
): string {
  const [latest] = stores
  if (!latest) return 'Every project, with its history and files, is removed from this device.'
  if (scope === 'everywhere') {
    const names = Array.from(new Set(stores.map(storeName))).join(' and ')
    return `The vault and its key are removed from this device and from ${names}. Your other devices stop syncing, and keep their copies until you erase them too.`
  }
  if (unconfirmed) return `Nothing in ${storeName(latest)} or on your other devices is changed.`
  const wayBack =
    latest.kind === 'cloud'
      ? 'You can set this device up again later.'
      : 'To get it back here, you’ll need another paired device or a backup.'
  return `The vault stays in ${storeName(latest)} and on your other devices. ${wayBack}`
}

/** Null when everything here is in a store too. */
function listOnlyHere({ changes, files, earlierVaults }: OnlyHere): string | null {
  const parts = [
    changes > 0 && countOf(changes, 'change'),
    files > 0 && countOf(files, 'file'),
    earlierVaults > 0 && countOf(earlierVaults, 'earlier vault'),
  ]
  return parts.filter(Boolean).join(' and ') || null
}

type Loss = { tone: 'warning' | 'success'; title: string; message?: string }

/** What is at stake, worst first. */
export function describeLoss(
  scope: EraseScope,
  stores: readonly StorePlace[],
  onlyHere: OnlyHere,
): Loss {
  const [latest] = stores
  const listed = listOnlyHere(onlyHere)
  const tone = 'warning'
  const message =
    onlyHere.earlierVaults > 0
      ? 'Erasing loses this for good. A backup saves the open vault, but not an earlier one that is damaged or lacks its key.'
      : 'Without a backup, erasing loses this for good.'
  if (!latest) return { tone, title: 'The whole vault is only on this device', message }
  if (onlyHere.unconfirmed) {
    const doubt = `Mortise can’t confirm that ${storeName(latest)} still has it.`
    const unsent = listed ? ` Only on this device: ${listed}.` : ''
    return {
      tone,
      title: 'This may be the vault’s last copy',
      message: `${doubt}${unsent} ${message}`,
    }
  }
  if (listed) return { tone, title: `Only on this device: ${listed}`, message }
  if (scope === 'device') return { tone: 'success', title: 'Everything here has synced' }
  return { tone, title: 'Only a backup or another device can bring it back' }
}

export function lastWarning(
  scope: EraseScope,
  stores: readonly StorePlace[],
  onlyHere: OnlyHere,
): string {
  const listed = listOnlyHere(onlyHere)
  const losses = [
    listed && `You lose ${listed} that only this device has.`,
    onlyHere.unconfirmed && 'This may be the vault’s last copy.',
  ]
  return [
    eraseEffect(scope, stores, onlyHere),
    ...(stores.length > 0 ? losses : []),
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ')
}
