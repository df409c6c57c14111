import Papa from 'papaparse'
import { readText } from './plainText'
import type { ByteSource } from './source'

export type Csv = {
  delimiter: string
  /** Lines above the header, such as a report's title. */
  titles: string[]
  columns: string[]
  /** Cells are text exactly as written. A row may be shorter or longer than the header. */
  rows: string[][]
  notice: string | null
}

/** In order of preference: a comma is the likeliest to turn up inside values. */
const DELIMITERS = ['\t', ';', '|', ',']
const SAMPLE_CHARACTERS = 32 * 1024
const SAVE_AS_UTF8 = 'In Excel, save it as “CSV UTF-8” instead of “CSV”, and add that file.'
const UNPAIRED_QUOTE = 'A quotation mark has no partner, so some cells may run together.'

export async function readCsv(source: ByteSource): Promise<Csv> {
  const { text: file, notice } = await readText(source, SAVE_AS_UTF8)
  const [hint = '', stated] = /^"?sep=(.)"?[\r\n]/i.exec(file) ?? []
  const text = file.slice(hint.length).replace(/\r\n?/g, '\n')
  const delimiter = stated ?? likeliestDelimiter(text.slice(0, SAMPLE_CHARACTERS))
  const { data, errors } = parseRows(text, delimiter)
  if (notice && data.length > 1) data.pop()
  const header = headerIndex(data)
  const table = data.slice(header)
  // Some exports end every row with the delimiter.
  if (table.every((row) => row.at(-1) === '')) for (const row of table) row.pop()
  return {
    delimiter,
    titles: data.slice(0, header).map((row) => row.join('')),
    columns: table[0]?.map((name) => name.trim()) ?? [],
    rows: table.slice(1),
    notice: notice ?? (errors.length > 0 ? UNPAIRED_QUOTE : null),
  }
}

function parseRows(
  text: string,
  delimiter: string,
  preview: number = 0,
): Papa.ParseResult<string[]> {
  // Papa sees a quoted cell only right after the delimiter, and people type a space there.
  const tight = text.replace(/"[^"]*"|([\t;|,]) +(?=")/g, (match, before) =>
    before === delimiter ? before : match,
  )
  return Papa.parse<string[]>(tight, {
    delimiter,
    preview,
    newline: '\n',
    skipEmptyLines: 'greedy',
  })
}

/** The one that splits the most rows to one width. Papa's own guess fails on a title or decimal commas. */
function likeliestDelimiter(sample: string): string {
  let best = { delimiter: ',', rows: 0 }
  const unquoted = sample.replace(/"[^"]*"/g, '')
  for (const delimiter of DELIMITERS.filter((one) => unquoted.includes(one))) {
    const { data, errors } = parseRows(sample, delimiter, 50)
    const byWidth = new Map<number, number>()
    for (const { length } of data)
      if (length > 1) byWidth.set(length, (byWidth.get(length) ?? 0) + 1)
    const misquoted = errors.some(({ code }) => code === 'InvalidQuotes')
    const rows = Math.max(0, ...byWidth.values()) / (misquoted ? 2 : 1)
    if (rows > best.rows) best = { delimiter, rows }
  }
  return best.delimiter
}

/** A title fills only its first cell. */
function headerIndex(rows: string[][]): number {
  const index = rows.slice(0, 10).findIndex((row) => row.some((cell, at) => at > 0 && cell !== ''))
  return Math.max(0, index)
}
