import { settle } from '../support/device'
import { createWorld } from '../support/world'
import { chunksOnDisk, MB, noise, projectOf } from './support'

async function start() {
  const phone = await createWorld().launch('Phone')
  return { phone, project: await projectOf(phone) }
}

it('keeps a failure from while the vault was locked until it is dismissed', async () => {
  const { phone, project } = await start()
  const good = phone.scratch.pickerCopy('good', noise(2 * MB))
  const short = { ...phone.scratch.pickerCopy('short', noise(10)), size: 20 }
  const adding = phone.vault.files.imports.start(project, [good, short])
  expect(phone.vault.files.imports.get()).toMatchObject([
    { state: 'running', name: 'good', count: 2 },
  ])
  phone.app.lock()
  await adding
  await phone.app.unlock()

  const { imports, list } = phone.vault.files
  const [left] = imports.get()
  expect(list(project)).toHaveLength(1)
  expect(left).toMatchObject({ failed: [{ name: 'short', code: 'sourceUnreadable' }] })
  if (left?.state === 'failed') left.dismiss()
  expect(imports.get()).toEqual([])
})

it('leaves nothing of a cancelled import', async () => {
  const { phone, project } = await start()
  const { imports } = phone.vault.files
  imports.subscribe(([one]) => one?.state === 'running' && one.fraction > 0.5 && one.cancel())
  await imports.start(project, [phone.scratch.pickerCopy('a', noise(4 * MB))])
  expect([imports.get(), phone.scratch.uris(), chunksOnDisk(phone)]).toEqual([[], [], 0])
})

it('says so when the vault locked while the picker was open', async () => {
  const { phone, project } = await start()
  const { imports } = phone.vault.files
  phone.app.lock()
  await imports.start(project, [phone.scratch.pickerCopy('a', noise(10))])
  await phone.app.unlock()
  expect(phone.vault.files.imports.get()).toMatchObject([
    { failed: [{ name: 'a', code: 'locked' }] },
  ])
  expect(phone.scratch.uris()).toEqual([])
})

it('leaves a shared file with the system when coming back locks the vault, and seals it through later locks', async () => {
  const phone = createWorld().device('Phone')
  const shared: string[] = []
  phone.platform.sharing.takeIncoming = async () =>
    shared.splice(0).map((name) => phone.scratch.pickerCopy(name, noise(10)))
  await phone.launch()
  const [arrived, failed] = [jest.fn(), jest.fn()]
  phone.vault.files.incoming.watch(arrived, failed)
  await settle()

  phone.presence.set('background')
  phone.clock.suspend(600_000)
  shared.push('key.p8')
  phone.presence.set('active')
  await settle()
  expect(shared).toEqual(['key.p8'])

  const { incoming } = phone.vault.files
  incoming.watch(arrived, failed)
  await settle()
  expect(arrived).toHaveBeenCalledTimes(1)
  expect(incoming.get()).toMatchObject([{ file: { name: 'key.p8' } }])
  const bytes = await incoming.get()[0]!.file.read(0, 10)
  phone.app.lock()
  await settle()
  expect([incoming.get(), phone.scratch.uris(), failed.mock.calls]).toEqual([[], [], []])

  await phone.app.unlock()
  phone.app.lock()
  await settle()
  expect(phone.scratch.uris()).toEqual([])
  await phone.app.unlock()
  await settle()
  const { file } = phone.vault.files.incoming.get()[0]!
  expect([file.name, file.size, [...(await file.read(0, 10))]]).toEqual(['key.p8', 10, [...bytes]])
  phone.vault.files.incoming.keep([])
  await settle()
  expect([phone.scratch.uris(), chunksOnDisk(phone)]).toEqual([[], 0])
})
