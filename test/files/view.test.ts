import { nodeCrypto } from '@mortise/node/crypto'
import { zipSync } from 'fflate'
import { settle } from '../support/device'
import { createWorld } from '../support/world'
import { addFile, MB, sample, sha256 } from './support'

it('lists a 100 MB ZIP from its first and last chunks, and extracts nothing', async () => {
  const opened: string[] = []
  const phone = await createWorld().launch('Phone', {
    crypto: {
      ...nodeCrypto,
      cipher(key) {
        const { seal, open } = nodeCrypto.cipher(key)
        return {
          seal,
          open(place, sealed) {
            opened.push(nodeCrypto.decodeUtf8(place))
            return open(place, sealed)
          },
        }
      },
    },
  })
  phone.faults.cloud.offline = true
  const entry = new Uint8Array(MB - 200)
  const entries = Object.fromEntries(
    Array.from({ length: 100 }, (_, n) => [`part-${n}.bin`, entry]),
  )
  const id = await addFile(phone, 'release.zip', zipSync(entries, { level: 0 }))
  const create = jest.spyOn(phone.platform.scratch, 'create')

  expect(await phone.vault.files.view(id)).toMatchObject({
    type: 'archive',
    entries: { length: 100 },
  })
  expect(opened.flatMap((place) => /chunk:(\d+)/.exec(place)?.[1] ?? [])).toEqual(['0', '99'])
  expect(create).not.toHaveBeenCalled()
})

it('keeps a Key ID through a rename', async () => {
  const phone = await createWorld().launch('Phone')
  const { files } = phone.vault
  const id = await addFile(phone, 'AuthKey_TESTKEY001.p8')
  await files.rename(id, files.open(id), 'Push key')
  expect(files.get(id).values.name).toBe('Push key')
  expect(await files.view(id)).toMatchObject({ type: 'p8', keyId: 'TESTKEY001' })
})

it('hands native views a copy with the extension of what it really is', async () => {
  const phone = await createWorld().launch('Phone')
  const { view } = phone.vault.files
  const document = await addFile(phone, 'runbook.docx')
  expect(await view(await addFile(phone, 'really-a-png.pdf'))).toMatchObject({
    type: 'image',
    uri: expect.stringMatching(/\.png$/),
  })
  expect(await view(document, { systemPreview: true })).toMatchObject({
    type: 'systemPreview',
    uri: expect.stringMatching(/runbook\.docx$/),
  })
  expect((await view(document)).type).toBe('office')
})

it('shares a corrupt file as it came', async () => {
  const phone = await createWorld().launch('Phone')
  const id = await addFile(phone, 'truncated.cer')
  expect((await phone.vault.files.view(id)).type).toBe('cantRead')
  const shared: string[] = []
  phone.platform.sharing.shareFile = async ({ uri, name }) =>
    shared.push(name, sha256(phone.scratch.bytesAt(uri))) > 0
  expect(await phone.vault.files.share(id)).toBe(true)
  expect(shared).toEqual(['truncated.cer', sha256(sample('truncated.cer'))])
  expect(phone.scratch.uris()).toEqual([])
})

it('reads nothing more once the vault has locked', async () => {
  const phone = await createWorld().launch('Phone')
  const { files } = phone.vault
  const image = await addFile(phone, 'really-a-png.pdf')
  const database = await addFile(phone, 'plain.sqlite')
  const source = files.source(database)
  const view = await files.view(database)
  if (view.type !== 'sqlite') throw new Error(view.type)
  const table = view.schema.find((item) => item.kind === 'Table')!.name
  expect(view.columns(table)).not.toEqual([])

  await expect(files.view(image, { onProgress: phone.app.lock })).rejects.toMatchObject({
    code: 'locked',
  })
  await expect(source.read(0, 16)).rejects.toMatchObject({ code: 'locked' })
  expect(() => view.columns(table)).toThrow()
  view.close()
  await settle()
  expect(phone.scratch.uris()).toEqual([])
})
