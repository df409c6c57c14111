import { exchange } from '../support/replica'
import { createShop, spoil } from './shop'

test('asks for a reader only when it matters, and remembers it on every device', async () => {
  const { phone, tablet, projectId } = await createShop('A="x y"')
  expect(await phone.exported()).toMatchObject({ status: 'ready', reader: null, count: 1 })
  await phone.set('A', '${HOST}')
  expect(await phone.exported()).toEqual({ status: 'needsReader' })

  await phone.env.setReader(projectId, 'expand')
  await exchange(phone, tablet)
  expect(await tablet.exported()).toMatchObject({ file: { text: 'A="\\${HOST}"\n' }, warnings: [] })

  await tablet.env.setReader(projectId, 'python')
  expect((await tablet.exported()).warnings).toMatchObject([{ name: 'A', cause: 'expansion' }])
})

test('asks for a name held twice to be settled, and says when a value is one of two', async () => {
  const { phone, tablet } = await createShop('A=0')
  await phone.paste('A=1\nB=1')
  const twin = phone.secrets.open(phone.idOf('B'))
  await tablet.paste('A=2\nB=2')
  await exchange(phone, tablet)
  expect(await phone.exported()).toMatchObject({
    status: 'duplicates',
    duplicates: [{ name: 'B' }],
  })
  await phone.trash.delete([twin])
  expect(await phone.exported()).toMatchObject({
    file: { text: 'A=2\nB=2\n' },
    warnings: [{ name: 'A', cause: 'twoDevices' }],
  })
})

test('leaves an unreadable override out, without falling back to the shared value', async () => {
  const shop = await createShop('A=shared\nB=1')
  await shop.phone.paste('A=live', 'production')
  await exchange(shop.phone, shop.tablet)
  await spoil(shop, 'A', 'production')
  expect(await shop.phone.exported({ environment: 'production' })).toMatchObject({
    file: { name: '.env.production', text: 'B=1\n' },
    warnings: [{ name: 'A', cause: 'unreadable' }],
  })
})

test('writes a selection, an example and JSON', async () => {
  const { phone, projectId } = await createShop('A=1\nB=2\nC=3')
  await phone.secrets.create(projectId, { name: 'Wi-Fi key', value: '$x' })
  expect(await phone.text({ ids: [phone.idOf('C'), phone.idOf('A')] })).toBe('A=1\nC=3\n')
  expect(await phone.exported({ format: 'example' })).toMatchObject({
    file: { name: '.env.example', text: 'A=\nB=\nC=\n' },
    warnings: [{ name: 'Wi-Fi key', cause: 'notAKey' }],
  })
  const { file } = await phone.exported({ format: 'json' })
  expect(file).toMatchObject({ name: 'Shop.json', mime: 'application/json' })
  expect(JSON.parse(file.text)).toEqual({ A: '1', B: '2', C: '3', 'Wi-Fi key': '$x' })
})

test('shares through a scratch file, and releases it even when the sheet fails', async () => {
  const { phone } = await createShop('A=é')
  const steps = []
  phone.platform.scratch.create = async (name) => ({
    uri: `scratch/${name}`,
    append: async (bytes) => steps.push(Buffer.from(bytes).toString()),
    release: async () => steps.push('released'),
  })
  phone.platform.sharing.shareFile = async ({ uri }) => steps.push(uri) > 0
  const { file } = await phone.exported()
  expect(await phone.env.share(file)).toBe(true)
  expect(steps.splice(0)).toEqual(['A="é"\n', 'scratch/.env', 'released'])

  phone.platform.sharing.shareFile = () => Promise.reject(new Error('No sheet'))
  await expect(phone.env.share(file)).rejects.toThrow('No sheet')
  expect(steps.at(-1)).toBe('released')
})
