import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { verdictOf } from '@mortise/core/signing/verdict'
import type { Profile } from '@mortise/formats/signing/profile'
import { settle, type TestDevice } from '../support/device'
import { createPair } from '../support/world'
import { addFile, sha256 } from './support'

// Made with OpenSSL: a throwaway identity, its certificate, and a profile that names it and one other.
const fixture = (extension: string) =>
  readFileSync(join(__dirname, `../fixtures/signing/distribution.${extension}`))
const PASSWORD = 'lantern'

const add = (device: TestDevice, extension: string) =>
  addFile(device, `distribution.${extension}`, fixture(extension))

it('tells which certificates of a profile the vault holds, and with what', async () => {
  const { phone, tablet } = await createPair()
  const { files, signing, projects, trash } = phone.vault
  const profile = await add(phone, 'mobileprovision')
  const holdings = () => signing.ofProfile(profile).certificates.map((each) => each.holding)
  await addFile(phone, 'empty-password.p12')
  expect(holdings()).toEqual(['missing', 'missing'])

  const certificate = await add(phone, 'cer')
  const keys = await projects.create({ name: 'Keys' })
  const { added } = await files.add(keys.id, [phone.scratch.pickerCopy('id.p12', fixture('p12'))])
  const identity = added[0]!.id
  expect(signing.ofProfile(profile)).toMatchObject({
    holding: 'certificateOnly',
    unopened: [{ id: identity }],
  })

  await files.view(identity, { password: PASSWORD })
  await settle()
  expect(tablet.vault.signing.ofProfile(profile)).toMatchObject({
    holding: 'withPrivateKey',
    unopened: [],
    certificates: [
      {
        sha256: sha256(fixture('cer')),
        files: [
          { id: identity, projectName: 'Keys', withPrivateKey: true },
          { id: certificate, withPrivateKey: false },
        ],
      },
      { holding: 'missing', files: [] },
    ],
  })

  await trash.delete([projects.get(keys.id)])
  expect(holdings()).toEqual(['certificateOnly', 'missing'])
})

it('lists the profiles that depend on a certificate, soonest expiry first', async () => {
  const { phone } = await createPair()
  for (const kind of ['development', 'enterprise', 'app-store'])
    await addFile(phone, `${kind}.mobileprovision`)
  const dependants = async (name: string) =>
    phone.vault.signing
      .dependentProfiles(await addFile(phone, name))
      .map((file) => file.name.split('.')[0])
  expect(await dependants('certificate-no-extension')).toEqual([
    'enterprise',
    'app-store',
    'development',
  ])
  expect(await dependants('rsa.pem')).toEqual(['enterprise'])
  expect(await dependants('ed25519.crt')).toEqual([])
})

it('remembers the password of a .p12 only when asked, and only a right one', async () => {
  const { world, phone, tablet } = await createPair()
  const { view } = phone.vault.files
  const id = await add(phone, 'p12')
  expect(await view(id, { password: 'nope', remember: true })).toMatchObject({
    type: 'needsPassword',
    message: 'Wrong password',
  })
  for (let opened = 0; opened < 2; opened++)
    expect(await view(id, { password: PASSWORD })).toMatchObject({
      type: 'p12',
      receipt: null,
    })
  expect(await view(id)).toMatchObject({ type: 'needsPassword', message: null })
  await settle()
  expect(world.cloud.raw().commits).toHaveLength(3)

  await view(id, { password: PASSWORD, remember: true })
  await settle()
  expect(await tablet.vault.files.view(id)).toMatchObject({ type: 'p12' })
  expect(tablet.vault.files.remembersPassword(id)).toBe(true)
  await tablet.vault.files.forgetPassword(id)
  expect((await tablet.vault.files.view(id)).type).toBe('needsPassword')
})

it('calls a profile ready only while both it and an identity in the vault are in date', async () => {
  const { phone } = await createPair()
  const { files, signing } = phone.vault
  const id = await add(phone, 'mobileprovision')
  const read = (await files.view(id)) as Profile
  const end = read.certificates[0]!.notAfter
  const at = (now: number) =>
    verdictOf({ ...read, expiresAt: end + 10 }, signing.ofProfile(id), now)
  expect(at(end)).toBe('missing')

  await files.view(await add(phone, 'p12'), { password: PASSWORD })
  expect([end, end + 1, end + 11].map(at)).toEqual(['ready', 'identityExpired', 'profileExpired'])
})
