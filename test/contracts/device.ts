import type { Clock } from '@mortise/core/ports/clock'
import type { AppPresence, Network, Preferences, Presence } from '@mortise/core/ports/device'

export function preferencesContract(create: () => Preferences): void {
  it('keeps the last value of each name, the empty one too', async () => {
    const preferences = create()
    await preferences.set('a', 'first')
    await preferences.set('a', 'clé')
    await preferences.set('b', '')
    expect(await Promise.all(['a', 'b', 'c'].map((name) => preferences.get(name)))).toEqual([
      'clé',
      '',
      null,
    ])
  })
}

export function clockContract(create: () => Clock): void {
  it('fires timers in order, but for a cancelled one', async () => {
    const clock = create()
    const [fired, started] = [[] as string[], clock.uptime()]
    clock.after(1, () => fired.push('early'))
    clock.after(2, () => fired.push('cancelled'))()
    await new Promise<void>((resolve) => clock.after(20, resolve))
    expect(fired).toEqual(['early'])
    expect(clock.uptime()).toBeGreaterThan(started)
  })

  it('lets a timer through while long work breathes', async () => {
    const clock = create()
    const timer = { fired: false }
    clock.after(1, () => (timer.fired = true))
    for (let slice = 0; slice < 1_000_000 && !timer.fired; slice++) await clock.breathe()
    expect(timer.fired).toBe(true)
  })
}

export function presenceContract(
  create: () => AppPresence & { set(presence: Presence): void },
): void {
  it('reports each change until the listener stops', () => {
    const presence = create()
    const seen: Presence[] = []
    const stop = presence.subscribe((now) => seen.push(now))
    presence.set('inactive')
    presence.set('background')
    stop()
    presence.set('active')
    expect([seen, presence.current()]).toEqual([['inactive', 'background'], 'active'])
  })
}

export function networkContract(
  create: () => Network & { setOnline(online: boolean): void },
): void {
  it('reports going offline and online until the listener stops', () => {
    const network = create()
    const seen: boolean[] = []
    const stop = network.subscribe((online) => seen.push(online))
    network.setOnline(false)
    network.setOnline(true)
    stop()
    network.setOnline(false)
    expect(seen).toEqual([false, true])
  })
}
