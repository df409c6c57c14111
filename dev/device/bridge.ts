import { MortiseError } from '@mortise/core/lib/errors'
import { StoreError } from '@mortise/core/ports/syncStore'

const subscriptions = new Set<() => void>()
window.addEventListener('pagehide', () => subscriptions.forEach((stop) => stop()))

function localError(error: MortiseError<string> | StoreError): unknown {
  if (error.name === 'StoreError') return new StoreError(error.failure, error.retryAfterMs)
  if (error.name === 'MortiseError') return new MortiseError<string>(error.code, error.message)
  return error
}

async function localResult(pending: unknown): Promise<unknown> {
  try {
    const result = await pending
    return ArrayBuffer.isView(result) ? new Uint8Array(result as Uint8Array) : result
  } catch (error) {
    throw localError(error as StoreError)
  }
}

function untilUnload(stop: () => void): () => void {
  subscriptions.add(stop)
  return () => {
    subscriptions.delete(stop)
    stop()
  }
}

/**
 * Makes a stand-in that lives in the page usable in this frame. Each window has classes of its own,
 * so errors and bytes are made anew for `instanceof`, and subscriptions end when the frame does.
 */
export function bridge<Port extends object>(port: Port): Port {
  return new Proxy(port, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name)
      if (typeof member !== 'function') return member
      return (...args: unknown[]) => {
        const result = member.apply(target, args)
        if (typeof result === 'function') return untilUnload(result)
        return typeof result?.then === 'function' ? localResult(result) : result
      }
    },
  })
}
