import type { App } from '@mortise/core/app/types'
import { restore } from '../backup/support'
import { addFile } from '../files/support'
import { pair, setUp, untilSynced } from '../server/apps'
import { until } from '../server/harness'
import { createWorld, type World } from '../support/world'
import { MARKER } from './marker'
import type { Tour } from './vaultTour'

type AppTour = Tour & { world: World; server: string | null }

/** Uses each subject of the app on the vault that `VAULT_TOUR` left, in this order. */
export const APP_TOUR: Record<keyof App, (app: App, tour: AppTour) => unknown> = {
  settings: ({ settings }) => settings.update({ clipboardClearSec: 15 }),
  async clipboard({ clipboard }, { phone, watch, world }) {
    await clipboard.copy(MARKER)
    await world.pass(15_000)
    watch.record('clipboard', phone.clipboard.peek())
  },
  covered({ covered }, { phone }) {
    phone.presence.set('inactive')
    expect(covered.get()).toBe(true)
    phone.presence.set('active')
  },
  device: ({ device }) => device.pickers.documents({ multiple: true }),
  async lock({ lock }, { phone, projectId }) {
    const { files, drafts } = phone.vault
    for (const { id } of files.list(projectId)) await files.view(id)
    phone.scratch.pickerCopy(MARKER, Buffer.from(MARKER))
    drafts.put(`secret:${projectId}`, { value: MARKER })
    expect(phone.scratch.uris()).toHaveLength(2)
    lock()
  },
  state: ({ state, sync }, { watch }) => watch.record('state', [state.get(), sync.status.get()]),
  shortfall: ({ shortfall }, { watch }) => watch.record('shortfall', shortfall.get()),
  unlock: ({ unlock }) => unlock(),
  async unlockWithPasscode({ lock, unlockWithPasscode }) {
    lock()
    await unlockWithPasscode()
  },
  confirm: ({ confirm }) => confirm('Go on'),
  async setup(_app, { watch, world }) {
    const tablet = await watch.launch(world)
    await tablet.app.erase.run('device')
    await tablet.app.setup.startLocalOnly()
    await tablet.vault.projects.create({ name: MARKER, tags: [MARKER] })
    await addFile(tablet, MARKER, Buffer.from(MARKER))
    watch.readDisks()
    await (await tablet.app.sync.examine()).accept()
    await untilSynced(tablet)
  },
  async sync({ sync }, { phone }) {
    await sync.now()
    expect(phone.vault.projects.count()).toBe(3)
  },
  async restore(_app, { watch, backup }) {
    const underAnotherKey = await watch.launch(createWorld())
    await restore(underAnotherKey, backup!, { passphrase: MARKER })
    expect(underAnotherKey.vault.projects.count()).toBe(2)
  },
  async server(app, { phone, watch, server }) {
    if (server === null) return
    await setUp(phone, server)
    const paired = await pair(await watch.launch(createWorld(), { cloud: null }), phone)
    await until(() => paired.vault.projects.count() === 3)
    const devices = await app.server.devices()
    await app.server.revoke(devices.find((device) => !device.isThisDevice)!.id)
  },
  erase: ({ erase }) => erase.run('device'),
  close: ({ close }) => close(),
}
