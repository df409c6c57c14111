import { countOf } from '../lib/words'
import { storeName } from './places'
import type { SyncNotice, SyncStatus } from './status'

type Facts = Pick<SyncStatus, 'store' | 'health' | 'spoiled' | 'awaitedFiles'>

export function noticesOf({ store, health, spoiled, awaitedFiles }: Facts): SyncNotice[] {
  const { newer, missing, unreadable } = health
  const notices: (SyncNotice | false)[] = [
    newer > 0 && {
      about: 'newer',
      title: `Update Mortise to see ${countOf(newer, 'change')}`,
      message: 'Another device has a newer version. Nothing is lost meanwhile.',
    },
    missing > 0 && {
      about: 'missing',
      title: `Waiting for ${countOf(missing, 'earlier change')} from another device`,
      message: 'Something here may be missing or out of date. Open Mortise on your other devices.',
    },
    unreadable > 0 && {
      about: 'unreadable',
      title: `${countOf(unreadable, 'change')} can’t be read`,
      message: 'To repair the damage, restore a backup from a device that doesn’t show it.',
    },
    spoiled > 0 &&
      store !== null && {
        about: 'spoiled',
        title: `${countOf(spoiled, 'change')} got damaged in ${storeName(store)}`,
        message:
          'This device’s copy is whole. Export a backup, and restore it on your other devices.',
      },
    awaitedFiles > 0 && {
      about: 'awaitedFiles',
      title: `${countOf(awaitedFiles, 'file')} still to arrive`,
      message: 'If this goes on, another device hasn’t finished uploading. Open Mortise there.',
    },
  ]
  return notices.filter((notice) => notice !== false)
}

/** Whether lists on this device may be incomplete because of it. */
export function hidesChanges({ about }: SyncNotice): boolean {
  return about === 'newer' || about === 'missing' || about === 'unreadable'
}
