import type { JobOptions } from '../lib/job'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'
import { nameItem, type NamedItem } from './describe'
import {
  commitDiff,
  fieldTexts,
  type CommitDiff,
  type FieldDiff,
  type FieldTexts,
  type Side,
} from './diff'
import { itemPage, projectPage, type HistoryCursor, type HistoryPage } from './pages'
import { projectAt, type PastItem } from './past'
import { previewRestore, restoreProject, type RestoreStep } from './restore'
import { restoreField, standingOf, type Standing } from './restoreField'
import { undoCommit } from './undo'

/** Undo and restore are commits themselves, and give null when there is nothing to change. */
export type History = {
  about(itemId: string): NamedItem
  ofProject(projectId: string, cursor?: HistoryCursor): HistoryPage
  ofItem(itemId: string, cursor?: HistoryCursor): HistoryPage
  diff(commitId: string, within?: { projectId?: string; itemId?: string }): CommitDiff
  texts(field: FieldDiff): FieldTexts
  standing(field: FieldDiff, side: Side): Standing
  projectAt(projectId: string, commitId: string): Promise<PastItem[]>
  undo(commitId: string): Promise<Receipt | null>
  /** To what the commit made it, unless `side` asks for what it was before. */
  restoreField(field: FieldDiff, side?: Side): Promise<Receipt | null>
  previewRestore(projectId: string, commitId: string, job?: JobOptions): Promise<RestoreStep[]>
  restoreProject(projectId: string, commitId: string, job?: JobOptions): Promise<Receipt | null>
}

export function createHistory(context: VaultContext): History {
  return {
    about: (itemId) => nameItem(context, itemId),
    ofProject: (projectId, cursor) => projectPage(context, projectId, cursor),
    ofItem: (itemId, cursor) => itemPage(context, itemId, cursor),
    diff: (commitId, within = {}) => commitDiff(context, commitId, within),
    texts: (field) => fieldTexts(context, field),
    standing: (field, side) => standingOf(context, field, side),
    projectAt: (projectId, commitId) => projectAt(context, projectId, commitId),
    undo: (commitId) => undoCommit(context, commitId),
    restoreField: (field, side = 'after') => restoreField(context, field, side),
    previewRestore: (projectId, commitId, job) => previewRestore(context, projectId, commitId, job),
    restoreProject: (projectId, commitId, job) => restoreProject(context, projectId, commitId, job),
  }
}
