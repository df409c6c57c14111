import { isExplained, outcomeOf } from '../attempt'
import { count } from '../tally'
import { nudge } from '../time'
import type { Action } from '../turn'
import { must } from '../violation'

export const turnSyncOn: Action = {
  name: 'turn sync on',
  weight: 8,
  despiteGaps: true,
  async play(turn) {
    const { device } = turn
    if (device.record().current!.link) return
    const work = device.app.sync.examine().then(async (offer) => {
      await offer.accept()
      const joined = offer.holds === 'otherVault'
      count(turn.tally.actions, joined ? 'join with a local-only vault' : turn.action)
    })
    const outcome = await outcomeOf(turn, work, () => nudge(turn))
    const expected = ['done', 'offline', 'busy'].includes(outcome)
    must(expected || isExplained(turn, outcome), `It failed with “${outcome}”`)
  },
}

const turnSyncOff: Action = {
  name: 'turn sync off',
  weight: 0.3,
  despiteGaps: true,
  async play(turn) {
    const outcome = await outcomeOf(turn, turn.device.app.sync.turnOff())
    if (outcome === 'done') count(turn.tally.actions, turn.action)
    else must(isExplained(turn, outcome), `It failed with “${outcome}”`)
  },
}

export const joiningActions = [turnSyncOn, turnSyncOff]
