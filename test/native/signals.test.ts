import { setImmediate as settle } from 'node:timers/promises'
import { createEmitter } from '@mortise/core/lib/emitter'
import { createCell } from '@mortise/core/lib/observable'
import { createManualClock } from '@mortise/dev/standIns/clock'
import { createClock } from '@mortise/mobile/src/native/clock'
import { dismissModalsWithNavigator } from '@mortise/mobile/src/native/modals'
import { createNetwork } from '@mortise/mobile/src/native/network'
import { createPreferences } from '@mortise/mobile/src/native/preferences'
import {
  createPresence,
  liftCoverOnReturn,
  whenInForeground,
} from '@mortise/mobile/src/native/presence'
import { createReminders } from '@mortise/mobile/src/native/reminders'
import {
  clockContract,
  networkContract,
  preferencesContract,
  presenceContract,
} from '../contracts/device'

function newPresence(currentState = 'active') {
  const changes = createEmitter()
  const appState = {
    currentState,
    addEventListener: (_, listener) => ({ remove: changes.subscribe(listener) }),
  }
  return {
    ...createPresence(appState),
    set: (state) => changes.emit((appState.currentState = state)),
  }
}

function newNetwork(configure = () => {}) {
  const changes = createEmitter()
  const network = createNetwork({ configure, addEventListener: changes.subscribe })
  return { ...network, setOnline: (isConnected) => changes.emit({ isConnected }) }
}

presenceContract(newPresence)
networkContract(newNetwork)
clockContract(() => createClock(setImmediate))
preferencesContract(() => {
  const items = new Map()
  return createPreferences({
    getItem: async (name) => items.get(name) ?? null,
    setItem: async (name, value) => void items.set(name, value),
  })
})

test('netinfo is told to probe nothing', () => {
  const configure = jest.fn()
  newNetwork(configure)
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false)
})

test('a launch in the background waits for the user', async () => {
  const [presence, start] = [newPresence('background'), jest.fn()]
  whenInForeground(presence).then(start)
  await settle()
  expect(start).not.toHaveBeenCalled()
  presence.set('active')
  await settle()
  expect(start).toHaveBeenCalled()
})

test('the cover lifts only once the app has stayed active', async () => {
  const [presence, clock, lift] = [newPresence('background'), createManualClock(), jest.fn()]
  liftCoverOnReturn({ lift }, { presence, clock })
  presence.set('active')
  presence.set('inactive')
  clock.advance(1000)
  presence.set('active')
  await settle()
  expect(lift).not.toHaveBeenCalled()
  clock.advance(1000)
  await settle()
  expect(lift).toHaveBeenCalledTimes(1)
})

test.each([
  ['unlocked a', 'locked', 1],
  ['unlocked a', 'erasing', 1],
  ['unlocked a', 'unlocked b', 1],
  ['noStore', 'unlocked a', 1],
  ['unlocked a', 'unlocked a', 0],
  ['noStore', 'waitingForKey', 0],
  ['locked', 'unlocked a', 0],
])('from %s to %s, modals are dismissed %i times', (from, to, times) => {
  const [before, after] = [from, to]
    .map((text) => text.split(' '))
    .map(([phase, vaultId]) => ({ phase, vaultId }))
  const [state, dismissModals] = [createCell(before), jest.fn()]
  dismissModalsWithNavigator({ dismissModals }, state)
  state.set(after)
  expect(dismissModals).toHaveBeenCalledTimes(times)
})

describe('reminders', () => {
  function newReminders() {
    const pending = []
    async function replaceAll(reminders) {
      pending.length = 0
      await settle()
      pending.push(...reminders.map(({ at }) => at))
    }
    return { pending, ...createReminders({ replaceAll }, {}, createManualClock(10)) }
  }

  test('are the nearest 64 that are still to come', async () => {
    const { pending, replaceAll } = newReminders()
    await replaceAll(Array.from({ length: 100 }, (_, index) => ({ at: 100 - index })))
    expect(pending).toEqual(Array.from({ length: 64 }, (_, index) => 11 + index))
  })

  test('are not doubled by two replacements at once', async () => {
    const { pending, replaceAll } = newReminders()
    await Promise.all([replaceAll([{ at: 20 }]), replaceAll([{ at: 30 }])])
    expect(pending).toEqual([30])
  })
})
