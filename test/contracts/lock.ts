import type { Lock } from '@mortise/core/ports/lock'

/** What the device has set up, and what its user does at any prompt. */
export type LockScene = {
  enrolled: 'nothing' | 'passcode' | 'biometrics'
  answer: 'ok' | 'failed' | 'dismissed'
}

export function lockContract(create: (scene: LockScene) => Lock): void {
  async function tryAll(scene: LockScene): Promise<unknown[]> {
    const lock = create(scene)
    return [
      await lock.biometricsName(),
      await lock.authenticate('biometrics', 'Unlock'),
      await lock.authenticate('passcode', 'Unlock'),
    ]
  }

  it.each(['ok', 'failed', 'dismissed'] as const)(
    'reports %s from either method',
    async (answer) => {
      expect(await tryAll({ enrolled: 'biometrics', answer })).toEqual([
        expect.any(String),
        answer,
        answer,
      ])
    },
  )

  it('offers only the passcode without biometrics', async () => {
    expect(await tryAll({ enrolled: 'passcode', answer: 'ok' })).toEqual([
      null,
      'unavailable',
      'ok',
    ])
  })

  it('never passes on a device without a passcode', async () => {
    expect(await tryAll({ enrolled: 'nothing', answer: 'ok' })).toEqual([
      null,
      'unavailable',
      'unavailable',
    ])
  })
}
