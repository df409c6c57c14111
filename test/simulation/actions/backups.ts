import { isExplained, outcomeOf } from '../attempt'
import { mustBeSealed } from '../checks/plaintext'
import { indexedBy, isUnlocked } from '../device'
import { lockSoon } from '../faults'
import type { Save } from '../model/saves'
import { count } from '../tally'
import { nudge } from '../time'
import type { Action } from '../turn'
import { must } from '../violation'

type Backup = { bytes: Uint8Array; saves: Save[] }

const PASSPHRASE = 'six words on a paper slip'

/** A function, since the two actions share the backups of one run. */
export function backupActions(): Action[] {
  const backups: Backup[] = []
  const lastChosen = new Map<string, Backup>()

  const backUp: Action = {
    name: 'back up',
    weight: 1,
    despiteGaps: true,
    async play(turn) {
      const { device, vault, view } = turn
      const work = vault.backups.prepare(PASSPHRASE).then(async (prepared) => {
        const bytes = device.scratch.bytesAt(device.scratch.uris().at(-1)!)
        mustBeSealed('A backup', bytes)
        backups.push({ bytes, saves: view.saves })
        count(turn.tally.actions, turn.action)
        await prepared!.discard()
      })
      const outcome = await outcomeOf(turn, work, () => nudge(turn))
      must(outcome === 'done' || isExplained(turn, outcome), `It failed with “${outcome}”`)
    },
  }

  const restore: Action = {
    name: 'restore backup',
    weight: 2,
    despiteGaps: true,
    async play(turn) {
      const { device, random } = turn
      const { choose, start, resume, state } = device.app.restore
      const stalled = state.get().step === 'stalled'
      const backup = stalled ? lastChosen.get(device.name) : random.pick(backups)
      if (!backup) return
      lastChosen.set(device.name, backup)
      const work = stalled
        ? resume()
        : choose(device.scratch.pickerCopy('vault.mortisebackup', backup.bytes)).then(() =>
            start(PASSPHRASE),
          )
      if (random.chance(0.2)) void lockSoon(turn, device, 'locked mid-restore')
      const outcome = await outcomeOf(turn, work)
      if (isExplained(turn, outcome)) return turn.fault(`restore cut short: ${outcome}`)
      must(outcome === 'done', `It failed with “${outcome}”`)
      if (state.get().step !== 'done') {
        must(!isUnlocked(device) || device.faults.disk.full, `It is ${JSON.stringify(state.get())}`)
        return turn.fault('restore left to resume')
      }
      const held = indexedBy(device)
      must(
        backup.saves.every(({ order }) => held.includes(order)),
        'A commit from before the backup was not restored',
      )
      count(turn.tally.actions, turn.action)
    },
  }

  return [backUp, restore]
}
