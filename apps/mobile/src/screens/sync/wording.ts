import type { StoreOffer } from '@mortise/core/setup/types'

export const LOCAL_ONLY_RISK =
  'If this device is lost or Mortise is removed, a local-only vault goes with it, unless you have a backup.'

export const WAITING_FOR_KEY = 'Waiting for your keychain to sync'

export const KEYCHAIN_ADVICE =
  'Check that iCloud Keychain is turned on, both here and on a device that already has the vault.'

type Question = { title: string; message: string; confirmLabel: string }

/** What accepting the offer would do, as a question. */
export function offerQuestion(offer: StoreOffer): Question {
  const { leaving, abandonedFor } = offer
  const question = arrival(offer)
  const message = [question.message, leaving && departure(leaving)].filter(Boolean).join('\n\n')
  if (!abandonedFor) return { ...question, message }
  const joining = offer.holds === 'otherVault' ? `\n\n${question.message}` : ''
  return {
    title: 'Split this vault in two?',
    message: `It has moved to ${abandonedFor}. If this device syncs with ${offer.storeName}, it and the devices that moved no longer get each other’s changes.${joining}`,
    confirmLabel: 'Split the vault',
  }
}

function arrival({ holds, storeName, leaving }: StoreOffer): Question {
  if (holds === 'otherVault') {
    return {
      title: `Join the vault in ${storeName}?`,
      message:
        'Another vault is already there. This device’s projects and their history are added to it, where all of its devices can read them. Nothing is overwritten.',
      confirmLabel: 'Add my projects and sync',
    }
  }
  const message =
    holds === 'nothing'
      ? 'There is no vault there. Everything is encrypted before it leaves this device.'
      : 'This vault is already there. Changes from both sides are merged.'
  if (leaving)
    return { title: `Move this vault to ${storeName}?`, message, confirmLabel: 'Move the vault' }
  return holds === 'nothing'
    ? { title: `Upload this vault to ${storeName}?`, message, confirmLabel: 'Upload and sync' }
    : { title: `Sync with ${storeName} again?`, message, confirmLabel: 'Resume sync' }
}

function departure({ from, as }: NonNullable<StoreOffer['leaving']>): string {
  switch (as) {
    case 'first':
      return `Mortise first fetches all that is in ${from}, and leaves that copy there. Your other devices stop syncing until they follow, and then bring their latest edits along.`
    case 'following':
      return `Edits made here since the vault left ${from} come along.`
    case 'cutOff':
      return `Mortise can’t reach ${from}, so only what is on this device moves. Anything else arrives when a device that has it follows.`
  }
}
