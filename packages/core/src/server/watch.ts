import type { Clock } from '../ports/clock'
import { changeNotice, HOLD_MS } from '../wire/store'
import type { Answer, Call } from './request'

const LONGEST_PAUSE_MS = 60_000

/** Keeps one request open, which the server answers when the vault changes. */
export function watchServer(
  clock: Clock,
  send: (call: Call) => Promise<Answer>,
  onChange: () => void,
): () => void {
  const controller = new AbortController()
  const { signal } = controller
  let cancelPause: (() => void) | undefined

  async function listen(seen: string, failures: number): Promise<void> {
    const path = `/changes?seen=${seen}`
    const mark = await send({ method: 'GET', path, holdMs: HOLD_MS, signal })
      .then((answer) => answer.as(changeNotice).mark)
      .catch(() => null)
    if (signal.aborted) return
    if (mark === null) {
      const pause = Math.min(1000 * 2 ** failures, LONGEST_PAUSE_MS)
      cancelPause = clock.after(pause, () => void listen('', failures + 1))
      // The sync that this starts meets the same failure, and reports it.
      if (failures === 0) onChange()
    } else {
      void listen(mark, 0)
      if (mark !== seen) onChange()
    }
  }

  void listen('', 0)
  return () => {
    controller.abort()
    cancelPause?.()
  }
}
