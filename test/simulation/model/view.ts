import {
  initialValue,
  isChoice,
  isMember,
  type Kind,
  type Save,
  type Thing,
  type Value,
  type Version,
} from './saves'

/** The model has no line merge of its own: it takes the app's, and holds it to `lines.ts`. */
export type MergeText = (heads: Version[]) => string

export function deletionIn(heads: readonly Version[]): Save {
  const { save, reinstates = save } = heads.at(-1)!
  return reinstates
}

/** What a device that holds exactly these saves must show. Nothing here is incremental. */
export class View {
  /** Oldest first. */
  readonly saves: Save[]
  readonly seen: ReadonlySet<Save>
  /** In the order they were created. */
  readonly things: Thing[]
  private readonly versions = new Map<Thing, Version[]>()

  constructor(
    saves: Iterable<Save>,
    private readonly mergeText: MergeText,
  ) {
    this.saves = Array.from(saves).sort((a, b) => (a.order < b.order ? -1 : 1))
    this.seen = new Set(this.saves)
    const created = this.saves.flatMap((save) => save.created)
    this.things = created.filter((thing) => created.some(({ id }) => id === thing.projectId))
    for (const version of this.saves.flatMap((save) => save.versions))
      this.versions.set(version.thing, [...this.versionsOf(version.thing), version])
  }

  /** Whether a save is here without one that it was built on, as after a store lost some. */
  hasGaps(): boolean {
    return !this.saves.every((save) => this.holds(save.seen))
  }

  holds(saves: Iterable<Save>): boolean {
    for (const save of saves) if (!this.seen.has(save)) return false
    return true
  }

  through(last: Save): View {
    return new View(this.saves.slice(0, this.saves.indexOf(last) + 1), this.mergeText)
  }

  versionsOf(thing: Thing): Version[] {
    return this.versions.get(thing) ?? []
  }

  fieldsOf(thing: Thing): string[] {
    return Array.from(new Set(this.versionsOf(thing).map(({ field }) => field)))
  }

  heads(thing: Thing, field: string): Version[] {
    const all = this.versionsOf(thing).filter((version) => version.field === field)
    return all.filter((version) => !all.some(({ replaces }) => replaces.includes(version)))
  }

  /** The last in order, except that an added member outlives a removal that didn't know of it. */
  winner(heads: Version[]): Version | undefined {
    return heads.findLast(({ field, value }) => isMember(field) && value) ?? heads.at(-1)
  }

  valueOf(field: string, heads: Version[]): Value {
    if (heads.length === 0) return initialValue(field)
    return field === 'text' && heads.length > 1 ? this.mergeText(heads) : this.winner(heads)!.value
  }

  shown(thing: Thing, field: string): Value {
    return this.valueOf(field, this.heads(thing, field))
  }

  values(thing: Thing, fields: readonly string[]): Record<string, Value> {
    return Object.fromEntries(fields.map((field) => [field, this.shown(thing, field)]))
  }

  /** What an ordinary edit replaces: never a differing value that the user hasn't picked against. */
  lookedAt(thing: Thing, field: string): Version[] {
    const heads = this.heads(thing, field)
    return heads.filter(({ value }) => !isChoice(field) || value === heads.at(-1)!.value)
  }

  /** The values to choose between, the shown one first. None when the heads agree. */
  offers(thing: Thing, field: string): Value[] {
    const newestFirst = this.heads(thing, field).reverse()
    const values = Array.from(new Set(newestFirst.map(({ value }) => value)))
    return isChoice(field) && values.length > 1 ? values : []
  }

  contested(thing: Thing): string[] {
    return this.fieldsOf(thing).filter((field) => this.offers(thing, field).length > 0)
  }

  members(project: Thing, set: string): string[] {
    return this.fieldsOf(project)
      .filter((field) => field.startsWith(`${set}:`) && this.shown(project, field))
      .map((field) => field.slice(set.length + 1))
      .sort()
  }

  projectOf(thing: Thing): Thing {
    return this.things.find(({ id }) => id === thing.projectId)!
  }

  isDeleted(thing: Thing): boolean {
    return this.shown(thing, 'deleted') === true
  }

  deleted(): Thing[] {
    return this.things.filter((thing) => this.isDeleted(thing))
  }

  /** What isn't deleted, in this project or else in every project that isn't. */
  live(entity?: Kind, project?: Thing): Thing[] {
    return this.things.filter(
      (thing) =>
        thing.entity === (entity ?? thing.entity) &&
        (project ? thing.projectId === project.id : !this.isDeleted(this.projectOf(thing))) &&
        !this.isDeleted(thing),
    )
  }

  /** For a project, the saves of everything in it too. */
  savesOf(thing: Thing): Save[] {
    return this.saves.filter(({ versions }) =>
      versions.some((version) => version.thing === thing || version.thing.projectId === thing.id),
    )
  }

  /** Whether its delete hides an edit or a restore that the deleting device didn't know of. */
  editedAfterDelete(thing: Thing): boolean {
    const heads = this.heads(thing, 'deleted')
    const deletion = deletionIn(heads)
    const isEdit = (version: Version): boolean =>
      version.thing === thing ? version.field !== 'deleted' : version.thing.projectId === thing.id
    return (
      heads.some(({ value }) => !value) ||
      this.saves.some(
        (save) => save !== deletion && !deletion.seen.has(save) && save.versions.some(isEdit),
      )
    )
  }
}
