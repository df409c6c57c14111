import type { App } from '@mortise/core/app/types'
import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { milliseconds } from 'date-fns/milliseconds'
import type { BrowserFiles } from '../browser/files'
import type { StandInClock } from '../standIns/clock'
import { addFiles } from './files'
import { addHistory } from './history'
import { addLinks } from './links'
import { addNotes } from './notes'
import { addProjects, PROJECT_NAMES } from './projects'
import type { Sample } from './sample'
import { addSecrets } from './secrets'

const SUBJECTS = [addSecrets, addNotes, addFiles, addLinks, addHistory]

export async function loadSample(
  app: App,
  clock: StandInClock,
  files: BrowserFiles,
): Promise<void> {
  const state = app.state.get()
  if (state.phase !== 'unlocked') throw new Error('Unlock the vault first.')
  const { vault } = state
  if (vault.projects.list().some(({ values }) => values.name === PROJECT_NAMES.api)) {
    throw new Error('The sample vault is already loaded.')
  }

  const today = clock.now()
  let behindMs = milliseconds({ days: 60 })
  function catchUp(ms: number): void {
    const step = Math.min(ms, behindMs)
    behindMs -= step
    clock.shiftDate(step)
  }
  const sample: Sample = {
    vault,
    files,
    wait: (time) => catchUp(milliseconds(time)),
    inDays: (days) => formatISO(addDays(today, days), { representation: 'date' }),
  }

  clock.shiftDate(-behindMs)
  try {
    const projects = await addProjects(sample)
    for (const add of SUBJECTS) await add(sample, projects)
  } finally {
    catchUp(Infinity)
  }
}
