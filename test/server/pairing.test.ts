import { revokeDevice } from '@mortise/core/server/devices'
import { offerPairing, redeemPairing } from '@mortise/core/server/pairing'
import { readPairingCode, readPairingQr } from '@mortise/core/server/pairingCode'
import { firstDevice, ports } from './clients'
import { describeServer, until } from './harness'

describeServer('pairing', (site) => {
  async function offered(through = ports) {
    const first = await firstDevice(site.address)
    const offer = await offerPairing(through, first.link, first)
    return { first, offer, redeem: () => redeemPairing(through, readPairingQr(offer.qr)) }
  }

  test('gives the key, the header and a token of its own', async () => {
    const { first, offer, redeem } = await offered()
    const ends = []
    offer.watch((end) => ends.push(end))
    ports.clock.advance(1000)
    const { key, header, link } = await redeem()
    expect([Buffer.compare(key, first.key), header]).toEqual([0, first.header])
    expect(link.token).not.toBe(first.link.token)
    await until(() => {
      ports.clock.advance(1000)
      return ends.length > 0
    })
    expect(ends).toEqual(['used'])
  })

  test('works once, however many devices try at the same moment', async () => {
    const { redeem } = await offered()
    const outcomes = await Promise.allSettled(Array.from({ length: 6 }, redeem))
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(5).fill('badPairingCode'),
    )
  })

  test.each([
    [
      'ten minutes',
      () =>
        site.database.query('update invitations set expires_at = expires_at - interval 10 minute'),
    ],
    ['cancelling', ({ offer }) => offer.cancel()],
    ['a newer code', ({ first }) => offerPairing(ports, first.link, first)],
    ['an erase', ({ first }) => first.store.erase()],
    ['revoking its device', ({ first }) => revokeDevice(ports, first.link, first.link.deviceId)],
  ])('a code stops working after %s', async (_, end) => {
    const pairing = await offered()
    await end(pairing)
    await expect(pairing.redeem()).rejects.toMatchObject({ code: 'badPairingCode' })
  })

  test('the server is sent neither the code, the wrapping key nor the vault key', async () => {
    let sent = ''
    const recording = (url, init) => {
      sent += url + JSON.stringify(init)
      return fetch(url, init)
    }
    const { first, offer, redeem } = await offered({ ...ports, fetch: recording })
    await redeem()

    const { crypto } = ports
    const secret = readPairingCode(crypto, offer.code)
    const spellings = [secret, crypto.hkdf(secret, 'mortise|pairing|wrap', 32), first.key]
      .flatMap((bytes) => [crypto.toHex(bytes), crypto.toBase64(bytes).slice(0, 20)])
      .concat(offer.code, offer.code.replaceAll('-', ''))
    expect(sent).toContain(crypto.toHex(crypto.hkdf(secret, 'mortise|pairing|lookup', 32)))
    expect(spellings.filter((spelling) => sent.includes(spelling))).toEqual([])
  })

  test('a key that comes with another header is not used', async () => {
    const { redeem } = await offered()
    await site.database.query("update vaults set header = json_set(header, '$.keyId', 'other')")
    await expect(redeem()).rejects.toMatchObject({ code: 'pairingAltered' })
  })
})
