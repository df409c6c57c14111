import { createEmitter } from '@mortise/core/lib/emitter'
import { createManualClock } from '@mortise/dev/standIns/clock'
import { COVERED_MS, QUIET_MS, watchChanges, whileShown } from './watchChanges'

const secret = { entity: 'secret', id: 's1', projectId: 'p1' }

function watch(scope) {
  const changes = createEmitter()
  const clock = createManualClock()
  const refresh = jest.fn()
  const stop = watchChanges(changes, clock, scope, refresh)
  return { clock, refresh, stop, change: (local) => changes.emit({ items: [secret], local }) }
}

test.each([
  [{}, 1],
  [{ projectId: 'p1', entities: ['note', 'secret'] }, 1],
  [{ itemId: 's1' }, 1],
  [{ projectId: 'p2' }, 0],
  [{ projectId: 'p1', entities: ['note'] }, 0],
  [{ itemId: 's2' }, 0],
])('the scope %j is refreshed %i times', (scope, times) => {
  const { change, refresh } = watch(scope)
  change(true)
  expect(refresh).toHaveBeenCalledTimes(times)
})

test('a burst from sync is read at its start and after its end, and a local edit never waits', () => {
  const { change, refresh, clock } = watch({})
  for (let slice = 0; slice < 500; slice++) change(false)
  expect(refresh).toHaveBeenCalledTimes(1)
  change(true)
  expect(refresh).toHaveBeenCalledTimes(2)
  clock.advance(10 * QUIET_MS)
  expect(refresh).toHaveBeenCalledTimes(3)
  expect(clock.untilNextTimer()).toBeNull()
})

test('nothing is read after it has stopped', () => {
  const { change, refresh, clock, stop } = watch({})
  change(false)
  change(false)
  stop()
  change(true)
  clock.advance(QUIET_MS)
  expect(refresh).toHaveBeenCalledTimes(1)
})

describe('a covered screen', () => {
  function covered() {
    const [focus, clock, refresh] = [createEmitter(), createManualClock(), jest.fn()]
    let focused = false
    const screen = { isFocused: () => focused, addListener: (_, run) => focus.subscribe(run) }
    function show() {
      focused = true
      focus.emit()
    }
    return { clock, refresh, show, ...whileShown(screen, clock, refresh) }
  }

  test('is read once when it is shown again, and from then on at once', () => {
    const { request, refresh, show, clock } = covered()
    request()
    request()
    expect(refresh).not.toHaveBeenCalled()
    show()
    clock.advance(COVERED_MS)
    expect(refresh).toHaveBeenCalledTimes(1)
    request()
    show()
    expect(refresh).toHaveBeenCalledTimes(2)
  })

  test('is read once after a long sync, and not after it has closed', () => {
    const { request, refresh, stop, clock } = covered()
    for (let page = 0; page < 20; page++) {
      request()
      clock.advance(QUIET_MS)
    }
    expect(refresh).not.toHaveBeenCalled()
    clock.advance(COVERED_MS)
    request()
    stop()
    clock.advance(COVERED_MS)
    expect(refresh).toHaveBeenCalledTimes(1)
  })
})
