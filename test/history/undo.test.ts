import { createPair, edit } from '../log/pair'
import { exchange } from '../support/replica'

test('an undone pick offers each value with the device and time it came from', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'by phone' })
  await edit(tablet, ref, { value: 'by tablet' })
  await exchange(phone, tablet)
  const origins = () => phone.conflicts.of(ref)[0].rivals.map((each) => [each.deviceName, each.at])
  const before = origins()
  for (const choice of [1, 0]) {
    const [conflict] = phone.conflicts.of(ref)
    const { commitId } = await phone.conflicts.pick(conflict, conflict.rivals[choice])
    await phone.history.undo(commitId)
    expect(origins()).toEqual(before)
  }
})

test('undoing “Keep deleted” asks again', async () => {
  const { phone, tablet, ref } = await createPair()
  await phone.trash.delete([ref])
  await edit(tablet, ref, { value: 'rotated' })
  await exchange(phone, tablet)
  await phone.history.undo((await phone.trash.keepDeleted(ref)).commitId)
  expect(phone.attention.list()).toMatchObject([{ concern: 'editedAfterDelete' }])
})

test('removed contents have nothing to undo', async () => {
  const { phone, projectId } = await createPair()
  const picked = await phone.platform.scratch.create('key.txt')
  await picked.append(new Uint8Array(8))
  await phone.files.add(projectId, [picked])
  const [file] = phone.files.list(projectId)
  await phone.trash.delete([file])
  await phone.files.removeContents(file.id)
  const [removal] = phone.history.ofItem(file.id).entries
  expect(await phone.history.undo(removal.commitId)).toBeNull()
})
