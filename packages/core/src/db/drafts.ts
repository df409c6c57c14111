import type { Database } from '../ports/database'

export function readDraft(db: Database, name: string): string | null {
  return (
    db.all<{ sealed: string }>('SELECT sealed FROM drafts WHERE name = ?', [name])[0]?.sealed ??
    null
  )
}

export function draftNames(db: Database): string[] {
  return db.all<{ name: string }>('SELECT name FROM drafts').map((row) => row.name)
}

export function writeDraft(db: Database, name: string, sealed: string): void {
  db.run('INSERT OR REPLACE INTO drafts VALUES (?, ?)', [name, sealed])
}

export function deleteDraft(db: Database, name: string): void {
  db.run('DELETE FROM drafts WHERE name = ?', [name])
}
