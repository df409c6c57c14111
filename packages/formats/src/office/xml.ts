/** A tag, without its prefix and with a leading slash when it closes, and the text that follows it. */
export type Piece = { name: string; tag: string; text: string }

const NAMED: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" }

/** Enough of XML to take a document's words, at a fraction of the cost of building its tree. */
export function* pieces(xml: string): Generator<Piece> {
  for (const [, tag = '', text = ''] of xml.matchAll(/<([^<>]*)>([^<]*)/g)) {
    const [, slash, name] = /^(\/?)(?:\w+:)?([\w-]*)/.exec(tag) ?? []
    yield { name: `${slash}${name}`, tag, text: text && unescaped(text) }
  }
}

export function attribute({ tag }: Piece, name: string): string {
  return unescaped(tag.split(` ${name}="`, 2)[1]?.split('"', 1)[0] ?? '')
}

function unescaped(text: string): string {
  return text.replace(/&(?:(amp|lt|gt|quot|apos)|#(x?[\da-f]{1,6}));/gi, (entity, name, number) => {
    const code = Number(`0${number}`)
    return NAMED[name] ?? (code <= 0x10ffff ? String.fromCodePoint(code) : entity)
  })
}
