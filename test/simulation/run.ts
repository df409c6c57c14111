import type { FieldDiff } from '@mortise/core/history/diff'
import { createWorld, type World } from '../support/world'
import { MARK } from './checks/plaintext'
import type { Device } from './device'
import { hasMarkers, mustMergeFairly } from './model/lines'
import type { Save } from './model/saves'
import type { MergeText } from './model/view'
import { createRandom, type Random } from './random'
import type { SimulatedStore } from './stores/store'
import { count, type Tally } from './tally'
import { createWire, type Wire } from './wire'

type RunParts = { seed: number; store: SimulatedStore; tally: Tally; trace(line: string): void }

/** All that one seed's devices, actions and checks share. */
export type Run = RunParts & {
  random: Random
  world: World
  wire: Wire
  devices: Device[]
  /** The model, by stamp. */
  saves: Map<string, Save>
  /** The names of the faults met and the actions tried so far. */
  happened: Set<string>
  /** What apps reported that no injected fault accounts for. */
  unexplained: unknown[]
  /** A text that nobody has typed before. */
  text(): string
  /** Counts a fault that has taken effect. */
  fault(name: string): void
  /** The first device to be asked for a merge supplies it. Every other has to agree. */
  mergesOn(device: Device): MergeText
}

export function createRun(parts: RunParts): Run {
  const random = createRandom(`${parts.seed}`)
  const merges = new Map<string, string>()
  const happened = new Set<string>()
  let typed = 0

  function fault(name: string): void {
    happened.add(name)
    count(parts.tally.faults, name)
    parts.trace(`  ! ${name}`)
  }

  return {
    ...parts,
    random,
    fault,
    happened,
    world: createWorld(),
    wire: createWire(random, fault),
    devices: [],
    saves: new Map(),
    unexplained: [],
    text: () => `${MARK}${++typed}`,
    mergesOn: (device) => (heads) => {
      const before = heads.map(({ save }) => save.order)
      const name = [heads[0]!.thing.id, ...before].join()
      if (!merges.has(name)) {
        const versions = { item: heads[0]!.thing, field: 'text', before, after: before[0] }
        const text = String(device.vault.history.texts(versions as FieldDiff).before)
        mustMergeFairly(heads, text)
        merges.set(name, text)
        count(parts.tally.conflicts, hasMarkers(text) ? 'note with a conflict' : 'note merged')
      }
      return merges.get(name)!
    },
  }
}
