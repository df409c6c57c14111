import type { KeyStore } from '@mortise/core/ports/keyStore'
import { hex, noise, withOffset } from './bytes'

const KEY = noise(32)

export function keyStoreContract(create: () => { store: KeyStore; lockDevice(): void }): void {
  it('has no key until one is created, and never overwrites it', async () => {
    const { store } = create()
    expect([await store.exists('a'), await store.get('a')]).toEqual([false, null])
    await store.create('a', withOffset(KEY))
    await store.create('a', new Uint8Array(32))
    expect([await store.exists('a'), await store.exists('b')]).toEqual([true, false])
    expect(hex(await store.get('a'))).toBe(hex(KEY))
  })

  it('keeps the key when the caller wipes its own copies', async () => {
    const { store } = create()
    const given = noise(32)
    await store.create('a', given)
    given.fill(0)
    const taken = await store.get('a')
    taken?.fill(0)
    expect(hex(await store.get('a'))).toBe(hex(KEY))
  })

  it('forgets one key, and can be asked twice', async () => {
    const { store } = create()
    for (const id of ['a', 'b']) await store.create(id, KEY)
    await store.forget('a', 'everywhere')
    await store.forget('a', 'everywhere')
    expect([await store.exists('a'), await store.exists('b')]).toEqual([false, true])
  })

  it('sets, replaces and deletes a device item, apart from a key of that name', async () => {
    const { store } = create()
    await store.create('a', KEY)
    for (const value of [null, 'first', 'clé', '', null]) {
      await store.setDeviceItem('a', value)
      expect(await store.getDeviceItem('a')).toBe(value)
    }
    expect(hex(await store.get('a'))).toBe(hex(KEY))
  })

  it('never takes a failure for absence', async () => {
    const { store, lockDevice } = create()
    lockDevice()
    const results = await Promise.allSettled([
      store.get('a'),
      store.exists('a'),
      store.create('a', KEY),
      store.forget('a', 'device'),
      store.getDeviceItem('a'),
      store.setDeviceItem('a', 'value'),
    ])
    for (const result of results) expect(result).toMatchObject({ reason: { code: 'keychain' } })
  })
}

/** For two devices that share an iCloud Keychain. */
export function syncedKeyStoreContract(create: () => [KeyStore, KeyStore]): void {
  it('syncs keys and not device items', async () => {
    const [phone, tablet] = create()
    await phone.create('a', KEY)
    await phone.setDeviceItem('id', 'phone')
    expect([hex(await tablet.get('a')), await tablet.getDeviceItem('id')]).toEqual([hex(KEY), null])
  })

  it('leaves the synced item when one device forgets', async () => {
    const [phone, tablet] = create()
    await phone.create('a', KEY)
    await phone.forget('a', 'device')
    expect(await tablet.exists('a')).toBe(true)
  })

  it('keeps a device’s own copy when the synced item goes, and can share it again', async () => {
    const [phone, tablet] = create()
    await phone.create('a', KEY)
    await tablet.get('a')
    await phone.forget('a', 'everywhere')
    expect([await phone.get('a'), hex(await tablet.get('a'))]).toEqual([null, hex(KEY)])
    await tablet.create('a', KEY)
    expect(hex(await phone.get('a'))).toBe(hex(KEY))
  })
}
