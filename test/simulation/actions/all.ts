import type { Action } from '../turn'
import { backupActions } from './backups'
import { conflictActions } from './conflicts'
import { envActions } from './env'
import { environmentActions } from './environments'
import { fileActions } from './files'
import { historyActions } from './history'
import { joiningActions } from './joining'
import { linkActions } from './links'
import { noteActions } from './notes'
import { projectActions } from './projects'
import { secretActions } from './secrets'
import { trashActions } from './trash'

/** One run's actions, by subject. A new feature adds its file here. */
export function allActions(): Action[][] {
  return [
    projectActions,
    secretActions,
    envActions,
    environmentActions,
    noteActions,
    linkActions,
    fileActions,
    trashActions,
    historyActions,
    conflictActions,
    joiningActions,
    backupActions(),
  ]
}
