import { X509Certificate } from 'node:crypto'
import { rootCertificates } from 'node:tls'
import { readSigningSummary } from '@mortise/formats/signing/summary'
import { open, openSample, OPTIONS, strictSource } from './open'
import { sample, SAMPLES } from './samples'

const textOf = (name) => Buffer.from(sample(name).bytes).toString()

function summaryOf(name) {
  const { bytes, expected } = sample(name)
  return readSigningSummary(strictSource(bytes), expected.type, OPTIONS.crypto)
}

describe('certificates', () => {
  test('are described in words', async () => {
    expect((await openSample('p521.pem')).certificates[0]).toMatchObject({
      name: 'p521.example.test',
      issuerName: 'root.example.test',
      subject: [
        { label: 'Common name', value: 'p521.example.test' },
        { label: 'Organization', value: 'Example Test' },
      ],
      alternativeNames: [
        { label: 'DNS name', value: 'a.example.test' },
        { label: 'IP address', value: '192.0.2.7' },
        { label: 'IP address', value: '2001:db8:0:0:1::' },
        { label: 'Email', value: 'ops@example.test' },
        { label: 'URI', value: 'spiffe://example.test/api' },
      ],
      serialNumber: '8f01',
      key: { description: 'EC, P-521' },
      signature: 'ECDSA with SHA-512',
      usages: ['TLS server', 'Code signing', 'Digital signature', 'Key agreement'],
      isAuthority: false,
    })
    expect((await openSample('pss.pem')).certificates[0].key.description).toBe('RSA, 2047 bits')
    expect((await openSample('no-common-name.pem')).certificates[0].name).toBe('No Common Name')
  })

  test('agree with OpenSSL on every root that Node trusts', async () => {
    const { certificates } = await open('roots.pem', rootCertificates.join('\n'))
    const known = rootCertificates.map((pem) => new X509Certificate(pem))
    expect(certificates).toMatchObject(
      known.map((one) => ({
        sha1: one.fingerprint.replaceAll(':', '').toLowerCase(),
        notBefore: Date.parse(one.validFrom),
        notAfter: Date.parse(one.validTo),
        isAuthority: one.ca,
      })),
    )
  })

  test.each([' ', '\\n', '\r', '\n    '])('survive line breaks turned into %j', async (gap) => {
    const flattened = textOf('chain.pem').replaceAll('\n', gap)
    expect(await open('chain.txt', flattened)).toEqual(await openSample('chain.pem'))
  })

  test('a chain that is cut off is not shown as a shorter one', async () => {
    const cut = textOf('chain.pem').slice(0, -200)
    await expect(open('chain.pem', cut)).rejects.toMatchObject({ code: 'corrupt' })
  })

  test('a key in the same file marks only its own certificate', async () => {
    const marks = async (name) => (await openSample(name)).certificates.map((c) => c.hasPrivateKey)
    expect(await marks('key-root-leaf.pem')).toEqual([false, true])
    expect(await marks('stranger-key.pem')).toEqual([false])
    expect(await marks('aes-with-chain.p12')).toEqual([true, false])
    expect(await marks('legacy-unicode.p12')).toEqual([true])
  })
})

describe('.p12', () => {
  const sound = SAMPLES.filter(({ expected }) => expected.type === 'p12' && !expected.error)

  test.each(sound)('$name refuses another password', async ({ name }) => {
    await expect(openSample(name, { password: 'nö' })).rejects.toMatchObject({
      code: 'wrongPassword',
      message: 'Wrong password',
    })
  })

  test('no damaged byte is blamed on the right password', async () => {
    const { name, bytes, password } = sample('aes128-sha512.p12')
    const codes = new Set()
    for (let at = 0; at < bytes.length; at += 7) {
      const damaged = bytes.with(at, bytes[at] ^ 1)
      await open(name, damaged, { password }).catch(({ code }) => codes.add(code))
    }
    expect(codes).toContain('corrupt')
    expect(codes).not.toContain('wrongPassword')
  })

  test('opens with a password typed as combining marks', async () => {
    const password = sample('legacy-unicode.p12').password.normalize('NFD')
    expect((await openSample('legacy-unicode.p12', { password })).friendlyName).toBe('Clé de test')
  })

  test('can be cancelled while it derives keys', async () => {
    const stop = new Error('Cancelled.')
    const pause = () => Promise.reject(stop)
    await expect(openSample('upload.keystore', { pause })).rejects.toBe(stop)
  })
})

test('a DER key is offered as PEM', async () => {
  const { pem, key } = await openSample('ed25519-key.der')
  expect(pem).toMatch(/^-----BEGIN PRIVATE KEY-----\n/)
  expect(await open('AuthKey_ABCDEFGHIJK.p8', pem)).toMatchObject({ key, pem, keyId: null })
})

describe('profiles', () => {
  test.each([
    ['development', 'Development'],
    ['app-store', 'App Store'],
    ['enterprise', 'Enterprise'],
    ['ad-hoc-ber', 'Ad Hoc'],
  ])('%s is %s', async (name, kind) => {
    expect((await openSample(`${name}.mobileprovision`)).kind).toBe(kind)
  })

  test('name their app, devices, certificates and entitlements', async () => {
    expect(await openSample('ad-hoc-ber.mobileprovision')).toMatchObject({
      platforms: ['iOS', 'visionOS'],
      bundleId: 'test.example.app',
      devices: ['00008030-0001'],
      certificates: [{ name: 'ed.example.test' }],
      entitlements: [
        { key: 'application-identifier', values: ['TESTTEAM03.test.example.app'] },
        { key: 'get-task-allow', values: ['false'] },
      ],
    })
  })
})

describe('summaries', () => {
  test('tie a profile to the identity that can sign with it', async () => {
    const profile = await summaryOf('ad-hoc-ber.mobileprovision')
    expect(profile).toMatchObject({ expiresAt: Date.UTC(2028, 0, 1), withPrivateKey: [] })
    expect(profile.certificates).toHaveLength(1)
    expect((await summaryOf('legacy-empty.p12')).withPrivateKey).toEqual(profile.certificates)
  })

  test('a chain expires with its leaf, wherever that is', async () => {
    const { expiresAt } = await summaryOf('key-root-leaf.pem')
    expect(expiresAt).toBe(Date.parse(sample('p521.pem').expected.facts.notAfter))
  })

  test.each(['ec-key.p12', 'truncated.cer', 'xml.plist'])('%s has none', async (name) => {
    expect(await summaryOf(name)).toBeNull()
  })
})
