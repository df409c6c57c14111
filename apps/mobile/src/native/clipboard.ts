import type { Clipboard } from '@mortise/core/ports/clipboard'
import type { PrivateClipboardModule } from '../../modules/private-clipboard'

export function createClipboard(
  library: { getString(): Promise<string> },
  local: PrivateClipboardModule,
): Clipboard {
  let ourMark: string | null = null
  return {
    async write(text, { localOnly, clearAfterMs }) {
      ourMark = await local.write(text, localOnly, clearAfterMs)
    },
    read: () => library.getString(),
    async holds() {
      const mark = await local.currentMark()
      return mark === null ? null : mark === ourMark
    },
    clear: () => local.clear(),
  }
}
