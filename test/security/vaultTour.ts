import type { Vault } from '@mortise/core/app/vault'
import type { Entity } from '@mortise/core/entities/entities'
import type { OutsideFile } from '@mortise/core/ports/disk'
import { attachmentMarkdown } from '@mortise/formats/markdown/attachments'
import { BLANK_SKETCH, draw } from '@mortise/formats/markdown/sketch'
import { MB, sample } from '../files/support'
import type { TestDevice } from '../support/device'
import { MARKER } from './marker'
import type { Watch } from './watch'

export const EXPIRY = '2030-01-20'
export const P12_PASSWORD = 'new lantern 7'
export const PDF = Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.alloc(MB, MARKER)])

/** The fields that can't hold the marker. Any other, a new one included, has to be given it below. */
export const UNMARKED_FIELDS: Record<Entity, string[]> = {
  project: ['cover', 'envReader'],
  secret: ['kind', 'expiresAt'],
  note: [],
  link: [],
  file: ['removed', 'signing', 'password'],
  attachment: ['removed'],
}

export type Tour = {
  phone: TestDevice
  projectId: string
  watch: Watch
  /** The address that content refers to. */
  decoy: string
  backup?: Uint8Array
}

function pick({ phone }: Tour, extension: string, contents: string | Buffer = MARKER): OutsideFile {
  return phone.scratch.pickerCopy(`${MARKER}.${extension}`, Buffer.from(contents))
}

function openSecret({ secrets }: Vault, { projectId }: Tour): ReturnType<Vault['secrets']['open']> {
  return secrets.open(secrets.list(projectId).find(({ values }) => values.name === MARKER)!.id)
}

/** Uses each subject of the vault with the marker, in this order. */
export const VAULT_TOUR: Record<keyof Vault, (vault: Vault, tour: Tour) => unknown> = {
  async projects({ projects }, tour) {
    const id = tour.projectId
    const picture = await projects.scaleCover(pick(tour, 'jpg'))
    const members = { tags: [MARKER, `old-${MARKER}`], repos: [`${MARKER}/${MARKER}`] }
    await projects.save(id, projects.open(id), { picture, ...members })
    await projects.save(id, projects.open(id), { tags: [MARKER] })
    await projects.rename(id, projects.open(id), `Renamed ${MARKER}`)
  },
  async secrets(vault, tour) {
    const { projectId } = tour
    const values = { name: MARKER, value: MARKER, note: MARKER, kind: 'token' } as const
    const { id } = await vault.secrets.create(projectId, values)
    await vault.secrets.rotate(openSecret(vault, tour), { value: `2${MARKER}`, expiresAt: EXPIRY })
    const other = await vault.projects.create({ name: `Other ${MARKER}` })
    const to = { projectId: other.id, environment: null }
    await vault.secrets.transfer({ mode: 'copy', projectId, ids: [id], to })
  },
  async environments({ environments }, { projectId }) {
    await environments.add(projectId, `old-${MARKER}`)
    await environments.rename(projectId, `old-${MARKER}`, MARKER)
    await environments.compare(projectId)
  },
  async env({ env }, tour) {
    const scope = { projectId: tour.projectId, environment: MARKER }
    const text = await env.readFile(pick(tour, 'env', `A_${MARKER}="a $${MARKER}"\nbad ${MARKER}`))
    await env.import(await env.preview(scope, text))
    await env.setReader(tour.projectId, 'shell')
    const exported = await env.export({ ...scope, format: 'env' })
    expect(exported.status === 'ready' && (await env.share(exported.file))).toBe(true)
  },
  async generator({ generator, secrets }, { projectId }) {
    const { value } = generator.generate({ charset: 'hex', length: 32 })
    await secrets.create(projectId, { name: `B_${MARKER}`, value })
  },
  async files({ files }, tour) {
    const { added } = await files.imports.start(tour.projectId, [
      pick(tour, 'pdf', PDF),
      pick(tour, 'json', JSON.stringify({ [MARKER]: tour.decoy })),
      pick(tour, 'csv', `name,address\n${MARKER},${tour.decoy}\n`),
      pick(tour, 'p12', sample('aes-with-chain.p12')),
      pick(tour, 'mobileprovision', sample('development.mobileprovision')),
      pick(tour, 'sqlite', sample('plain.sqlite')),
      pick(tour, 'zip', sample('zip64.zip')),
    ])
    const shown = []
    for (const { id } of added) {
      const view = await files.view(id, { password: P12_PASSWORD, remember: true })
      shown.push(view.type)
      view.close()
      await files.share(id)
    }
    expect(shown).toEqual(['pdf', 'json', 'csv', 'p12', 'profile', 'sqlite', 'archive'])
    await files.rename(added[0]!.id, files.open(added[0]!.id), `Renamed ${MARKER}.pdf`)
  },
  attachments: ({ attachments, projects }, { projectId }) =>
    attachments.dataUri(projects.open(projectId).values.cover!),
  signing({ signing, files }, { projectId }) {
    const profile = files.list(projectId).find(({ values }) => values.content.type === 'profile')
    signing.ofProfile(profile!.id)
  },
  async notes({ notes }, tour) {
    const sketch = draw(BLANK_SKETCH, { ink: 'Blue', pen: 'Medium', points: [[1, 1]] })
    tour.phone.platform.pickers.photos = async () => [pick(tour, 'jpg')]
    await notes.choosePictures('scan')
    const images = [
      ...(await notes.addPictures(tour.projectId)),
      ...(await notes.addSketch(tour.projectId, sketch)),
    ]
    const lines = [`- [ ] ${MARKER}`, `![](${tour.decoy}/a.png)`, ...images.map(attachmentMarkdown)]
    const { id } = await notes.create(tour.projectId, { title: MARKER, text: lines.join('\n\n') })
    await notes.tick(id, { line: 0, label: MARKER, checked: true })
    expect(await notes.preview(notes.open(id).values.text)).toContain(MARKER)
  },
  async links({ links }, { projectId, decoy }) {
    await links.create(projectId, { url: `${decoy}/${MARKER}`, title: MARKER })
    await links.create(projectId, { url: `${decoy}/untitled` })
  },
  async search({ search }) {
    await search.ready()
    expect(search.find(MARKER).groups).toHaveLength(2)
  },
  async expiry({ expiry }) {
    await expiry.ready()
    expect(expiry.list().items.map(({ title }) => title)).toContain(MARKER)
  },
  reminders: ({ reminders }) => reminders.turn(true),
  async conflicts(vault, tour) {
    const secret = openSecret(vault, tour)
    for (const value of [`3${MARKER}`, `4${MARKER}`]) await vault.secrets.save(secret, { value })
    const conflict = vault.conflicts.of(secret)[0]!
    await vault.conflicts.pick(conflict, conflict.rivals[1]!)
  },
  async attention({ attention, secrets, trash }, { projectId }) {
    const twin = { name: `C_${MARKER}`, value: MARKER }
    const first = secrets.get((await secrets.create(projectId, twin)).id)
    await trash.delete([first])
    await secrets.create(projectId, twin)
    await trash.restore(first)
    expect(attention.list()).toHaveLength(2)
    await attention.twins.deleteCopies()
  },
  async history({ history }, { projectId }) {
    const { commitId } = history.ofProject(projectId).entries.at(-1)!
    await history.restoreField(history.diff(commitId).items[0]!.fields[0]!)
    await history.undo((await history.restoreProject(projectId, commitId))!.commitId)
  },
  async trash({ trash, files }, { projectId }) {
    const [kept, removed] = files.list(projectId)
    await trash.delete([kept!, removed!])
    await trash.restore(kept!)
    await files.removeContents(removed!.id)
  },
  drafts({ drafts }, { phone, projectId }) {
    drafts.put(`note:${projectId}`, { text: MARKER })
    phone.clock.advance(1000)
  },
  async subscribe({ subscribe, secrets }, { projectId, watch }) {
    subscribe((change) => watch.record('change events', change))
    await secrets.create(projectId, { name: `D_${MARKER}`, value: MARKER })
  },
  async backups({ backups }, tour) {
    const { platform, scratch } = tour.phone
    platform.sharing.shareFile = async (file) => {
      tour.watch.record('backup', [file, (tour.backup = scratch.bytesAt(file.uri))])
      return true
    }
    await (await backups.prepare(MARKER))!.share()
  },
}
