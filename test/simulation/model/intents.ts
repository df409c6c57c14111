import { isChoice, set, type Intent, type Save, type Thing, type Version } from './saves'
import { deletionIn, type View } from './view'

const isPermanent = (field: string): boolean => field === 'removed'

export function undoing(view: View, save: Save): Intent[] {
  const untouched = save.created.filter((thing) => view.heads(thing, 'deleted').length === 0)
  const changed = save.versions.filter(
    (version) => !save.created.includes(version.thing) && isShowing(view, version),
  )
  return [
    ...untouched.flatMap((thing) => set(thing, { deleted: true })),
    ...changed.flatMap((version) => takingBack(view, version)),
  ]
}

function isShowing(view: View, version: Version): boolean {
  const heads = view.heads(version.thing, version.field)
  return version.field === 'text' ? heads.includes(version) : view.winner(heads) === version
}

function takingBack(view: View, { thing, field, before, ...undone }: Version): Intent[] {
  const value = view.valueOf(field, before)
  if (field === 'deleted') {
    const keptDeleted = value && undone.value
    return [{ thing, field, value, reinstates: keptDeleted ? deletionIn(before) : undefined }]
  }
  const replaces = undone.save.versions.filter((own) => own.thing === thing && own.field === field)
  const pickedAgainst = before
    .filter((head) => isChoice(field) && undone.replaces.includes(head) && head.value !== value)
    .map((head) => head.value)
  return [...pickedAgainst, value].map((each) => ({ thing, field, value: each, replaces }))
}

export function restoringField(view: View, { thing, field, value }: Version): Intent[] {
  return [...differences(view, [{ thing, field, value }]), ...bringingBack(view, thing)]
}

export function bringingBack(view: View, thing: Thing): Intent[] {
  return Array.from(new Set([thing, view.projectOf(thing)]))
    .filter((each) => view.isDeleted(each))
    .flatMap((each) => set(each, { deleted: false }))
}

export function restoringProject(view: View, project: Thing, save: Save): Intent[] {
  const past = view.through(save)
  const wanted = view.things
    .filter((thing) => thing.projectId === project.id)
    .flatMap((thing) => {
      if (!past.things.includes(thing) || past.isDeleted(thing))
        return set(thing, { deleted: true })
      const fields = view.fieldsOf(thing).filter((field) => !isPermanent(field))
      return set(thing, past.values(thing, fields))
    })
  return differences(view, wanted)
}

function differences(view: View, wanted: Intent[]): Intent[] {
  return wanted.filter(({ thing, field, value }) => view.shown(thing, field) !== value)
}

/** What an editor that was opened on `view` saves, however much has synced in since. */
export function editing(view: View, wanted: Intent[]): Intent[] {
  return differences(view, wanted).map((intent) => ({
    ...intent,
    replaces: view.lookedAt(intent.thing, intent.field),
  }))
}
