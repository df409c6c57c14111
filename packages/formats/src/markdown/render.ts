import markdownIt, { type Env, type RendererRule, type StateCore } from 'markdown-it'
import { escapeHtml } from '../html/page'
import { recogniseLink } from '../links/recognise'
import { ATTACHMENT_SCHEME } from './attachments'
import { splitLine } from './lines'

/** By attachment id: a `data:` URI, or a sentence that says why there is none. */
export type NoteImages = ReadonlyMap<string, { uri: string } | { problem: string }>

/** `firstLine` is the place of `lines` in the whole note. */
type Passage = { lines: readonly string[]; firstLine: number; images: NoteImages }

const OWN_DIRECTION = /^(?:p|h\d|ul|ol|li|blockquote|th|td)$/

const markdown = markdownIt({ html: false, breaks: true, linkify: true })
// Or deploy.sh and README.md would be links.
markdown.linkify.set({ fuzzyLink: false, fuzzyEmail: false })
markdown.core.ruler.before('inline', 'note_blocks', markBlocks)

export function passageHtml(passage: Passage): string {
  return markdown.render(passage.lines.join('\n'), { passage })
}

function passageOf(env: Env | undefined): Passage {
  return env!.passage as Passage
}

function markBlocks({ tokens, env }: StateCore): void {
  const { lines, firstLine } = passageOf(env)
  tokens.forEach((token, index) => {
    // `dir=auto` skips children that have their own, so a first child goes by its parent.
    const leads = tokens[index - 1]?.nesting === 1 && OWN_DIRECTION.test(tokens[index - 1]!.tag)
    if (token.nesting === 1 && !leads && OWN_DIRECTION.test(token.tag)) token.attrSet('dir', 'auto')

    const item = tokens[index - 1]
    if (token.type !== 'paragraph_open' || item?.type !== 'list_item_open') return
    const line = token.map![0]
    const { box, content } = splitLine(lines[line]!)
    if (!box) return
    const inline = tokens[index + 1]!
    inline.content = inline.content.slice(3).trimStart()
    item.attrSet('class', 'task')
    token.meta = { line: firstLine + line, label: content.trim(), checked: box[1] !== ' ' }
  })
}

const paragraph: RendererRule = (tokens, index, options, _env, renderer) => {
  const opening = renderer.renderToken(tokens, index, options)
  const task = tokens[index]!.meta
  if (!task) return opening
  const name = tokens[index + 1]!.children!.map((child) => child.content).join('')
  const data = `data-line="${task.line}" data-label="${escapeHtml(String(task.label))}"`
  const state = `aria-label="${escapeHtml(name || 'Empty item')}"${task.checked ? ' checked' : ''}`
  return `<label><input type="checkbox" ${data} ${state}></label>${opening}`
}

const code: RendererRule = (tokens, index) => {
  const { content, info } = tokens[index]!
  if (content === '') return ''
  const language = escapeHtml(info.trim().split(/\s/)[0]!)
  return (
    `<div class="code card" dir="ltr"><div><span>${language}</span>` +
    '<button data-type="copy" aria-label="Copy code">Copy</button></div>' +
    `<pre tabindex="0"><code>${escapeHtml(content.replace(/\n$/, ''))}</code></pre></div>`
  )
}

function linkOpening(address: string): string {
  const href = address.includes('://') && recogniseLink(address).href
  return href
    ? `<a role="link" tabindex="0" data-type="link" data-url="${escapeHtml(href)}">`
    : '<a>'
}

const image: RendererRule = (tokens, index, options, env, renderer) => {
  const token = tokens[index]!
  const source = String(token.attrGet('src'))
  const label = escapeHtml(
    renderer.renderInlineAsText(token.children ?? [], options, env) || 'Image',
  )
  const absent = (name: string, why: string): string =>
    `<span class="absent card">${name}<small>${escapeHtml(why)}</small></span>`
  if (!source.startsWith(ATTACHMENT_SCHEME))
    return absent(
      `${linkOpening(source)}${label}</a>`,
      'Images from outside the vault aren’t loaded.',
    )
  const stored = passageOf(env).images.get(source.slice(ATTACHMENT_SCHEME.length))
  if (stored && 'uri' in stored) return `<img src="${escapeHtml(stored.uri)}" alt="${label}">`
  return absent(label, stored?.problem ?? 'This image is not in the vault.')
}

Object.assign(markdown.renderer.rules, {
  paragraph_open: paragraph,
  fence: code,
  code_block: code,
  image,
  link_open: (tokens, index) => linkOpening(String(tokens[index]!.attrGet('href'))),
  table_open: () => '<div class="table card" tabindex="0" role="group" aria-label="Table"><table>',
  table_close: () => '</table></div>',
} satisfies Record<string, RendererRule>)
