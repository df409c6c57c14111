import { attachmentIds } from '@mortise/formats/markdown/attachments'
import type { PreviewOptions } from '@mortise/formats/markdown/preview'
import type { Attachments } from '../files/attachments'
import type { FileCode } from '../files/errors'
import { MortiseError } from '../lib/errors'
import type { Crypto } from '../ports/crypto'

/** The page for the web view. Render it again on `files.onArrival`, for an image that was on its way. */
export type NotePreview = (text: string, options?: PreviewOptions) => Promise<string>

const PROBLEMS: Partial<Record<FileCode, string>> = {
  notArrived: 'This image hasn’t reached this device yet.',
  contentsRemoved: 'This image was removed permanently.',
  unreadable: 'This image is unreadable: its stored bytes fail their check.',
}

export function createNotePreview(crypto: Crypto, attachments: Attachments): NotePreview {
  async function load(id: string): Promise<[string, { uri: string } | { problem: string }]> {
    try {
      return [id, { uri: await attachments.dataUri(id) }]
    } catch (error) {
      const problem = error instanceof MortiseError && PROBLEMS[error.code as FileCode]
      if (!problem) throw error
      return [id, { problem }]
    }
  }

  return async (text, options) => {
    const { previewHtml } = await import('@mortise/formats/markdown/preview')
    const images = new Map(await Promise.all(attachmentIds(text).map(load)))
    return previewHtml(text, { ...options, images, nonce: crypto.toHex(crypto.randomBytes(16)) })
  }
}
