import { createDecipheriv, createHash, createHmac, hkdfSync, scryptSync } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { addFile, MB, noise, projectOf, sha256 } from '../files/support'
import { FORMAT_1 } from '../fixtures/format1'
import { createWorld } from '../support/world'
import { exportBackup, PASSPHRASE } from './support'

// The three functions below follow docs/formats.md, and use nothing of the app's.

function open(key: Buffer, place: string, sealed: Buffer) {
  const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12))
  cipher.setAAD(Buffer.from(place)).setAuthTag(sealed.subarray(-16))
  return Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()])
}

function readFrames(file: Buffer, passphrase: string) {
  expect([file.toString('utf8', 0, 14), ...file.subarray(14, 18)]).toEqual([
    'mortise-backup',
    1,
    17,
    8,
    1,
  ])
  const checksum = createHash('sha256').update(file.subarray(0, 110)).digest('hex')
  expect(file.toString('hex', 110, 142)).toBe(checksum)
  const cost = { N: 2 ** file[15]!, r: file[16], p: file[17], maxmem: 2 ** 29 }
  const wrappingKey = scryptSync(
    passphrase.normalize('NFC').trim(),
    file.subarray(18, 50),
    32,
    cost,
  )
  const vaultKey = open(wrappingKey, 'backup|head|key', file.subarray(50, 110))
  const frameKey = Buffer.from(hkdfSync('sha256', vaultKey, '', `mortise|backup|${checksum}`, 32))

  const frames: Record<number, Buffer[]> = { 1: [], 2: [], 3: [], 4: [] }
  for (let at = 142, count = 0; at < file.length; count++) {
    const [kind, end] = [file[at]!, at + 5 + file.readUInt32BE(at + 1)]
    frames[kind]!.push(open(frameKey, `backup|${count}|${kind}`, file.subarray(at + 5, end)))
    at = end
  }
  return { vaultKey, frames }
}

function currentValues(vaultKey: Buffer, commits: { id: string; data: string }[]) {
  const versions = commits.flatMap(({ id, data }) => {
    const [line, sealed] = data.split('\n')
    const [repeated, body] = open(vaultKey, `commit|${id}|body`, Buffer.from(sealed!, 'base64'))
      .toString()
      .split('\n')
    expect(repeated).toBe(line)
    const { clock, device } = JSON.parse(line!)
    const items: { entity: string; id: string; fields: [string, string, string[]][] }[] =
      JSON.parse(body!).items
    return items.flatMap((item) =>
      item.fields.map(([field, value, replaces]) => ({
        place: `${item.entity}|${item.id}|${field}`,
        stamp: clock + device + id,
        value,
        replaces,
      })),
    )
  })
  return Object.fromEntries(
    versions
      .filter(
        ({ place, stamp }) =>
          !versions.some((other) => other.place === place && other.replaces.includes(stamp)),
      )
      .sort((a, b) => (a.stamp < b.stamp ? -1 : 1))
      .map(({ place, value }) => [
        place,
        JSON.parse(open(vaultKey, place, Buffer.from(value, 'base64')).toString()),
      ]),
  )
}

it('can be decrypted without the app', async () => {
  const phone = await createWorld().launch('Phone')
  const { secrets } = phone.vault
  const { id: secret } = await secrets.create(await projectOf(phone), {
    name: 'API_KEY',
    value: 'old',
  })
  await secrets.save(secrets.open(secret), { value: 'nëw\nvalue' })
  const contents = noise(MB + 7)
  const file = await addFile(phone, 'build.bin', contents)
  const backup = await exportBackup(phone)
  for (const text of ['API_KEY', 'Harbour', 'Phone', secret, file])
    expect(backup.includes(text)).toBe(false)

  const { vaultKey, frames } = readFrames(backup, PASSPHRASE)
  const json = (kind: number) => frames[kind]!.flatMap((payload) => JSON.parse(payload.toString()))
  const [{ header }] = json(1)
  expect(
    open(vaultKey, `vault|${header.vaultId}|check`, Buffer.from(header.check, 'base64')).toString(),
  ).toBe('mortise')
  expect(json(4)).toEqual([{ commits: 4, chunks: 2, lacking: [] }])
  expect(currentValues(vaultKey, json(2))).toMatchObject({
    [`secret|${secret}|name`]: 'API_KEY',
    [`secret|${secret}|value`]: 'nëw\nvalue',
    [`file|${file}|content`]: { size: MB + 7, sha256: sha256(contents) },
  })

  const chunks: Buffer[] = []
  for (const payload of frames[3]!) {
    const split = payload.indexOf('\n') + 1
    const { entityId, index } = JSON.parse(payload.toString('utf8', 0, split))
    chunks[index] = open(vaultKey, `file|${entityId}|chunk:${index}`, payload.subarray(split))
  }
  expect(chunks.map((chunk) => chunk.length)).toEqual([1_048_576, 7])
  expect(sha256(Buffer.concat(chunks))).toBe(sha256(contents))
})

it('names set members and marks deletions in the format 1 backup as documented', () => {
  const { vaultKey, frames } = readFrames(readFileSync(FORMAT_1.backup), PASSPHRASE)
  const values = currentValues(
    vaultKey,
    frames[2]!.flatMap((payload) => JSON.parse(payload.toString())),
  )
  const placeOf = (value: string) => Object.keys(values).find((place) => values[place] === value)!
  const [, project] = placeOf('Harbour').split('|')
  const key = Buffer.from(hkdfSync('sha256', vaultKey, '', 'mortise|blind', 32))
  const hash = createHmac('sha256', key).update(`["${project}","tags","old"]`).digest('hex')
  expect(values[`project|${project}|tags:${hash.slice(0, 24)}`]).toEqual({
    text: 'old',
    present: false,
  })
  expect(values[placeOf('OLD_TOKEN').replace(/name$/, 'deleted')]).toEqual({ saw: 1 })
})
