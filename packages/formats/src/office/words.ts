import { attribute, pieces, type Piece } from './xml'

/** A slide or a sheet, or with no title a whole document. */
export type Section = { title: string | null; text: string }

/** A section's text arrives in fragments, so that a long document is read only as far as it is shown. */
type LazySection = { title: string | null; fragments: Iterable<string> }

/** `part` gives the text of a part of the package, empty when there is none. */
export function* sectionsOf(part: (path: string) => string): Generator<LazySection> {
  yield {
    title: null,
    fragments: paragraphs(part('word/document.xml') || part('word/document2.xml')),
  }
  yield { title: null, fragments: openDocument(part('content.xml')) }
  for (const [index, { path }] of linked(part, 'ppt', 'presentation.xml', 'sldId').entries()) {
    yield { title: `Slide ${index + 1}`, fragments: paragraphs(part(path)) }
  }
  const shared = sharedStrings(part('xl/sharedStrings.xml'))
  for (const { piece, path } of linked(part, 'xl', 'workbook.xml', 'sheet')) {
    yield { title: attribute(piece, 'name'), fragments: cells(part(path), shared) }
  }
}

/** The parts that a main part lists, in its order, which the parts' own names need not follow. */
function linked(
  part: (path: string) => string,
  folder: string,
  main: string,
  element: string,
): { piece: Piece; path: string }[] {
  const relationships = [...pieces(part(`${folder}/_rels/${main}.rels`))]
  const targets = new Map(relationships.map((to) => [attribute(to, 'Id'), attribute(to, 'Target')]))
  const byPath = new Map<string, Piece>()
  for (const piece of pieces(part(`${folder}/${main}`))) {
    const target = piece.name === element && targets.get(attribute(piece, 'r:id'))
    if (target) byPath.set(target.startsWith('/') ? target.slice(1) : `${folder}/${target}`, piece)
  }
  return Array.from(byPath, ([path, piece]) => ({ piece, path }))
}

function* paragraphs(xml: string): Generator<string> {
  for (const { name, tag, text } of pieces(xml)) {
    if (name === 't') yield text
    else if (name === '/p' || name === 'br') yield '\n'
    // With attributes it is a tab stop, not a tab.
    else if (name === 'tab' && !tag.includes('=')) yield '\t'
  }
}

function* openDocument(xml: string): Generator<string> {
  for (const { name, tag, text } of pieces(xml)) {
    if (name === '/p' || name === '/h') yield '\n'
    else if (name === 's' || name === 'tab' || name === 'line-break') yield ` ${text}`
    else if (/^\/?text:/.test(tag)) yield text
  }
}

function* cells(xml: string, shared: (index: number) => string): Generator<string> {
  let type = ''
  let separator = ''
  for (const piece of pieces(xml)) {
    if (piece.name === 'c') {
      type = attribute(piece, 't')
      yield separator
      separator = '\t'
    } else if (piece.name === '/row') separator = '\n'
    else if (piece.name === 't') yield piece.text
    else if (piece.name === 'v') yield type === 's' ? shared(Number(piece.text)) : piece.text
  }
}

function sharedStrings(xml: string): (index: number) => string {
  const rest = pieces(xml)
  const strings: string[] = []
  return (index) => {
    for (let text = ''; strings.length <= index;) {
      const { done, value } = rest.next()
      if (done) break
      if (value.name === 't') text += value.text
      if (value.name !== '/si') continue
      strings.push(text)
      text = ''
    }
    return strings[index] ?? ''
  }
}
