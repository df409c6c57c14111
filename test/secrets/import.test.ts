import { offered } from '../log/pair'
import { exchange } from '../support/replica'
import { createShop, manyLines, spoil } from './shop'

const statuses = ({ rows }) => rows.map(({ key, status }) => `${key} ${status}`)

test('previews each row, lists skipped lines, and saves the chosen rows as one commit', async () => {
  const { phone } = await createShop('Z=1\nA=1')
  const preview = await phone.preview('Z=1\nA=2\nbad line\nexport DB_PASSWORD="x y"\nNO=1')
  expect(statuses(preview)).toEqual(['Z same', 'A changed', 'DB_PASSWORD new', 'NO new'])
  expect(preview.skipped).toMatchObject([{ line: 3, message: 'It isn’t of the form KEY=value.' }])
  const before = phone.commits().length
  expect(phone.env.countChosen(preview, new Set(['NO']))).toBe(2)
  const receipt = await phone.env.import(preview, new Set(['NO']))
  expect([receipt.summary, phone.commits().length]).toEqual(['Imported 2 secrets', before + 1])
  expect(await phone.text()).toBe('Z=1\nA=2\nDB_PASSWORD="x y"\n')
  expect(phone.secrets.open(phone.idOf('DB_PASSWORD')).values.kind).toBe('password')
  await phone.history.undo(receipt.commitId)
  expect(await phone.text()).toBe('Z=1\nA=1\n')
})

test('flags each kind of conflict, and leaves unsettled secrets alone unless asked', async () => {
  const shop = await createShop('RIVAL=0\nBROKEN=0')
  const { phone, tablet } = shop
  await phone.paste('RIVAL=saved-1\nTWIN=saved-1')
  await tablet.paste('RIVAL=saved-2\nTWIN=saved-2')
  await exchange(phone, tablet)
  await spoil(shop, 'BROKEN')

  const preview = await phone.preview('DUP=1\nDUP=2\nRIVAL=x\nTWIN=x\nBROKEN=x')
  expect(preview.counts.conflicting).toBe(4)
  expect(preview.rows.flatMap((row) => row.conflicts)).toEqual([
    'duplicateKey',
    'twoDevices',
    'heldTwice',
    'unreadable',
  ])
  expect(JSON.stringify(preview)).not.toContain('saved-')
  expect((await phone.env.import(preview)).summary).toBe('Imported DUP')

  await phone.env.import(preview, new Set())
  expect(offered(phone, phone.secrets.open(phone.idOf('RIVAL')))).toEqual(['x', 'saved-1'])
  expect(phone.secrets.reveal(phone.idOf('BROKEN')).value).toBe('x')
  expect(phone.trash.list().items).toMatchObject([{ title: 'BROKEN' }])
})

test('overwrites nothing that synced in after the preview', async () => {
  const { phone, tablet } = await createShop('EDITED=0\nDELETED=0\nRENAMED=0\nSAME=0')
  const preview = await phone.preview('EDITED=f\nDELETED=f\nRENAMED=f\nSAME=0\nADDED=f')
  await tablet.paste('EDITED=t\nADDED=t\nSAME=t')
  await tablet.trash.delete([tablet.secrets.open(tablet.idOf('DELETED'))])
  await tablet.secrets.save(tablet.secrets.open(tablet.idOf('RENAMED')), { name: 'OLD' })
  await exchange(phone, tablet)
  await phone.env.import(preview)
  expect(await phone.text()).toBe('EDITED=f\nOLD=0\nSAME=t\nADDED=f\nDELETED=f\nRENAMED=f\n')
  for (const name of ['EDITED', 'ADDED'])
    expect(offered(phone, phone.secrets.open(phone.idOf(name)))).toEqual(['f', 't'])
})

test('a double tap imports once', async () => {
  const { phone } = await createShop()
  const preview = await phone.preview(manyLines(600))
  const receipts = await Promise.all([phone.env.import(preview), phone.env.import(preview)])
  expect(receipts.filter(Boolean)).toHaveLength(1)
  expect(await phone.text()).toBe(manyLines(600))
})

test('10,000 lines go in slices, can be cancelled, and come out in order', async () => {
  const { phone } = await createShop()
  const breathe = jest.spyOn(phone.platform.clock, 'breathe')
  const preview = await phone.preview(manyLines(10_000))
  expect(breathe.mock.calls.length).toBeGreaterThan(40)

  const signal = { aborted: false }
  const onProgress = (done) => (signal.aborted = done > 0.5)
  await expect(phone.env.import(preview, undefined, { signal, onProgress })).rejects.toMatchObject({
    code: 'cancelled',
  })
  expect(await phone.text()).toBe('')

  await phone.env.import(preview)
  expect(await phone.text()).toBe(manyLines(10_000))
})

describe('a picked file', () => {
  const picked = (bytes, size = bytes.length) => ({
    size,
    read: jest.fn(async () => Uint8Array.from(bytes)),
    release: jest.fn(async () => {}),
  })

  test('reads as Windows saved it, and is released', async () => {
    const { phone } = await createShop()
    const file = picked(Buffer.from('\uFEFFA=é\r\n', 'utf16le'))
    await phone.paste(await phone.env.readFile(file))
    expect(await phone.text()).toBe('A="é"\n')
    expect(file.release).toHaveBeenCalled()
  })

  test('is refused unread when it is over 5 MB, and when it is not text', async () => {
    const { phone } = await createShop()
    const large = picked([], 5 * 1024 * 1024 + 1)
    await expect(phone.env.readFile(large)).rejects.toMatchObject({ code: 'tooLarge' })
    expect(large.read).not.toHaveBeenCalled()
    expect(large.release).toHaveBeenCalled()
    await expect(phone.env.readFile(picked([65, 61, 0xe9]))).rejects.toMatchObject({
      code: 'invalid',
    })
  })
})
