import type { StoreOffer } from '@mortise/core/setup/types'

export const LOCAL_ONLY_RISK =
  'If this device is lost or Mortise is removed, a local-only vault goes with it, unless you have a backup.'

export const WAITING_FOR_KEY = 'Waiting for your keychain to sync'

export const KEYCHAIN_ADVICE =
  'Check that iCloud Keychain is turned on, both here and on a device that already has the vault.'

/** What accepting the offer would do, as a question. */
export function offerQuestion(
  { holds }: StoreOffer,
  store: string,
): { title: string; message: string; confirmLabel: string } {
  switch (holds) {
    case 'nothing':
      return {
        title: `Upload this vault to ${store}?`,
        message: 'There is no vault there. Everything is encrypted before it leaves this device.',
        confirmLabel: 'Upload and sync',
      }
    case 'thisVault':
      return {
        title: `Sync with ${store} again?`,
        message: 'This vault is already there. Changes from both sides are merged.',
        confirmLabel: 'Resume sync',
      }
    case 'otherVault':
      return {
        title: `Join the vault in ${store}?`,
        message:
          'Another vault is already there. This device’s projects and their history are added to it, where all of its devices can read them. Nothing is overwritten.',
        confirmLabel: 'Add my projects and sync',
      }
  }
}
