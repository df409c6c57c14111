import { expectSave } from '../attempt'
import { editing } from '../model/intents'
import { create, set } from '../model/saves'
import { nowOrLater, type Action, type Turn } from '../turn'

const anyValues = ({ text }: Turn): { title: string; url: string } => ({
  title: text(),
  url: `https://example.com/${text()}`,
})

const createLink: Action = {
  name: 'create link',
  weight: 1,
  despiteGaps: true,
  async play(turn) {
    const project = turn.random.pick(turn.view.live('project'))
    if (!project) return
    const values = anyValues(turn)
    const intents = create({ entity: 'link', projectId: project.id }, values)
    await expectSave(turn, intents, (vault) => vault.links.create(project.id, values))
  },
}

const edit: Action = {
  name: 'edit link',
  weight: 2,
  despiteGaps: true,
  async play(turn) {
    const link = turn.random.pick(turn.view.live('link'))
    if (!link) return
    const opened = turn.vault.links.open(link.id)
    const typed = Object.fromEntries(turn.random.some(Object.entries(anyValues(turn))))
    const intents = editing(turn.view, set(link, typed))
    await nowOrLater(turn, (now) =>
      expectSave(now, intents, (vault) => vault.links.save(opened, typed)),
    )
  },
}

export const linkActions = [createLink, edit]
