import { SHOWN } from '../limits'
import type { Branch, Leaf, Tree, TreeDocument } from '../tree/tree'
import { countOf, grouped } from '../words'
import { escapeHtml, htmlPage, noticeHtml, type PageOptions } from './page'

const CSS = `
.tree{padding:4px 16px 4px 4px;font:.875rem/1.45 var(--mono);overflow-x:auto}
.tree div,.tree details{margin-left:14px}
.tree div,summary{padding:6px 0 6px 16px;min-width:14rem;white-space:pre-wrap}
summary{position:relative;min-height:44px;padding-block:12px;list-style:none;cursor:pointer;border-radius:6px}
summary:active{background:var(--sheet)}
summary::-webkit-details-marker{display:none}
summary::before{content:"";position:absolute;left:0;top:calc(9px + .725em);width:5px;height:5px;
border:solid var(--secondary);border-width:0 2px 2px 0;transform:rotate(-45deg)}
details[open]>summary::before{transform:rotate(45deg)}
b{font-weight:600;color:var(--accent);unicode-bidi:isolate}
i{font-style:normal;color:var(--secondary)}
span{-webkit-user-select:all;user-select:all;unicode-bidi:isolate}
.number,.date{color:var(--warning)}.boolean{color:var(--success)}.null,.data{color:var(--secondary)}`

/** Branches start unfolded, level by level, until about this many rows show. */
const OPEN_ROWS = 60
const LONG_VALUE = 300

/** A folding tree that needs no script. Touching a value selects all of it, to copy. */
export function treeHtml({ tree, notice }: TreeDocument, options: PageOptions = {}): string {
  const openLevels = levelsThatFit(tree)
  const parts: string[] = []
  let values = 0
  let characters = 0
  let stopped = false

  function add(label: string, node: Tree, depth: number): void {
    values++
    characters += label.length + ('text' in node ? node.text.length : 0)
    if ('text' in node) parts.push(leafHtml(label, node))
    else if (node.entries.length === 0) parts.push(`<div>${label}<i>${sizeOf(node)}</i></div>`)
    else addBranch(label, node, depth)
  }

  function addBranch(label: string, branch: Branch, depth: number): void {
    const open = depth < openLevels ? ' open' : ''
    parts.push(`<details${open}><summary>${label}<i>${sizeOf(branch)}</i></summary>`)
    for (const [key, child] of branch.entries) {
      stopped ||= values >= SHOWN.treeValues || characters >= SHOWN.treeCharacters
      if (stopped) break
      const name = branch.kind === 'array' ? `<i>${key}:</i> ` : `<b>${escapeHtml(key)}</b>: `
      add(name, child, depth + 1)
    }
    parts.push('</details>')
  }

  add('', tree, 0)
  const shown = stopped ? `Showing the first ${grouped(values)} values.` : notice
  const body = `${noticeHtml(shown)}<div class="card tree">${parts.join('')}</div>`
  return htmlPage({ ...options, title: 'Contents', css: CSS, body })
}

function leafHtml(label: string, { kind, text }: Leaf): string {
  const quote = kind === 'string' ? '<i>"</i>' : ''
  const value = `${quote}<span class="${kind}">${escapeHtml(text)}</span>${quote}`
  const folded = foldedAs({ kind, text })
  if (!folded) return `<div>${label}${value}</div>`
  return `<details><summary>${label}<i>${folded}</i></summary><div>${value}</div></details>`
}

function foldedAs({ kind, text }: Leaf): string | null {
  if (text.includes('PRIVATE KEY-----')) return 'Private key, hidden'
  if (kind === 'data') return 'Data, as base64'
  return text.length > LONG_VALUE ? `${grouped(text.length)} characters` : null
}

function sizeOf({ kind, entries: { length } }: Branch): string {
  if (kind === 'array') return length === 0 ? '[]' : `[${countOf(length, 'item')}]`
  return length === 0 ? '{}' : `{${countOf(length, 'key')}}`
}

function levelsThatFit(root: Tree): number {
  let levels = 0
  let rows = 0
  for (let level = [root]; level.length > 0; levels++) {
    const branches = level.filter((node) => 'entries' in node)
    for (const branch of branches) rows += branch.entries.length
    if (rows > OPEN_ROWS) break
    level = branches.flatMap((branch) => branch.entries.map(([, child]) => child))
  }
  return Math.max(1, levels)
}
