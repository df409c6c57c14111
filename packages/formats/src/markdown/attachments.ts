/** An image stored in the vault, and the words that stand for it. */
export type Attached = { id: string; label: string }

export const ATTACHMENT_SCHEME = 'attachment:'

const REFERENCE = new RegExp(`${ATTACHMENT_SCHEME}([\\da-f-]{36})`, 'g')
const IMAGE = new RegExp(`!\\[([^[\\]\\n]*)\\]\\(${REFERENCE.source}\\)`, 'g')

export function attachmentMarkdown({ id, label }: Attached): string {
  return `![${label.replace(/[[\]\\\s]+/g, ' ')}](${ATTACHMENT_SCHEME}${id})`
}

/** A note's attachments are those that its text refers to. */
export function attachmentIds(text: string): string[] {
  return Array.from(new Set(Array.from(text.matchAll(REFERENCE), (match) => match[1]!)))
}

/** For search, where an id would match by chance. Spaces stand in, so that nothing else moves. */
export function withoutImageIds(text: string): string {
  return text.replace(IMAGE, (whole, label: string) => `  ${label}`.padEnd(whole.length))
}
