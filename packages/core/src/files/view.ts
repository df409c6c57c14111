import type { Contents } from '@mortise/formats/contents'
import { formatOfMime } from '@mortise/formats/detection/types'
import { FormatError } from '@mortise/formats/errors'
import type { ByteSource } from '@mortise/formats/source'
import { hasCode } from '../lib/errors'
import { type JobOptions, pauseFor } from '../lib/job'
import { titleOf } from '../log/item'
import type { Receipt } from '../log/writer'
import { recordIdentity, rememberedPassword } from '../signing/identity'
import type { VaultContext } from '../vault/context'
import type { CopyOut } from './copies'
import type { FileCode } from './errors'
import { createReleaser } from './releaser'

export type ViewOptions = JobOptions & {
  /** For a .p12. Without it, the remembered password is tried, or else the empty one. */
  password?: string
  /** Keeps `password` in the vault, if it is right. */
  remember?: boolean
  /** This device can show Office and iWork documents itself. */
  systemPreview?: boolean
}

type NativeType = 'pdf' | 'image' | 'audio' | 'video'

const UNAVAILABLE = ['notArrived', 'contentsRemoved', 'unreadable'] as const satisfies FileCode[]

type Shown =
  | Exclude<Contents, { type: NativeType | 'p12' }>
  /** `receipt` is for having remembered the password. */
  | (Extract<Contents, { type: 'p12' }> & { receipt: Receipt | null })
  | { type: NativeType | 'systemPreview'; uri: string }
  /** `message` is "Wrong password" after a wrong one was typed. */
  | { type: 'needsPassword'; message: string | null }
  /** "Can't read this file", with the cause. It can still be shared. */
  | { type: 'cantRead'; message: string }
  /** For `notArrived`, show `files.arrival` and ask again once that is `here`. */
  | { type: (typeof UNAVAILABLE)[number]; message: string }

/** A lock closes it too. */
export type FileView = Shown & { close(): void }

export function createViewer(
  context: VaultContext,
  source: (id: string) => ByteSource,
  copyOut: CopyOut,
): (id: string, options?: ViewOptions) => Promise<FileView> {
  const { clock, crypto, databases } = context.platform
  const untilLock = createReleaser(context)

  async function show(id: string, options: ViewOptions): Promise<Shown & { close?(): void }> {
    const file = context.log.items.get('file', id)
    const { content } = file.values

    async function natively(type: NativeType | 'systemPreview'): Promise<FileView> {
      const copy = await copyOut(id, withTrueExtension(titleOf(file), content.mime), options)
      return { type, uri: copy.uri, close: copy.release }
    }
    if (content.type === 'office' && options.systemPreview) return natively('systemPreview')

    const { readContents } = await import('@mortise/formats/contents')
    const password = options.password ?? rememberedPassword(context, id) ?? ''
    const contents = await readContents(source(id), content, {
      crypto,
      openImage: (bytes) => databases.openImage(bytes),
      password,
      pause: pauseFor(clock, options),
    })
    switch (contents.type) {
      case 'pdf':
      case 'image':
      case 'audio':
      case 'video':
        return natively(contents.type)
      case 'p12': {
        const toKeep = options.remember ? password : null
        return { ...contents, receipt: await recordIdentity(context, id, contents, toKeep) }
      }
      case 'sqlite':
        return { ...contents, close: untilLock(contents.close) }
      default:
        return contents
    }
  }

  return async (id, options = {}) => ({
    close() {},
    ...(await show(id, options).catch((error: unknown) => explain(error, options))),
  })
}

function explain(error: unknown, { password }: ViewOptions): Shown {
  if (error instanceof FormatError) {
    return error.code === 'wrongPassword'
      ? { type: 'needsPassword', message: password === undefined ? null : 'Wrong password' }
      : { type: 'cantRead', message: error.message }
  }
  for (const type of UNAVAILABLE)
    if (hasCode<FileCode>(error, type)) return { type, message: error.message }
  throw error
}

/** Native views go by the extension, and the name may have none or a wrong one. */
function withTrueExtension(name: string, mime: string): string {
  const format = formatOfMime(mime)
  const extension = format === 'keynote' ? 'key' : format
  return !extension || name.toLowerCase().endsWith(`.${extension}`) ? name : `${name}.${extension}`
}
