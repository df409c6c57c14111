import { useActionState, type ReactNode } from 'react'
import type { Simulator } from '../simulator/simulator'
import { resetPreview } from './storage'

export function VaultActions({ simulator }: { simulator: Simulator }): ReactNode {
  const [refusal, loadSample, loading] = useActionState(
    () =>
      simulator.loadSample().then(
        () => '',
        (error: Error) => error.message,
      ),
    '',
  )

  async function reset(): Promise<void> {
    if (confirm('Delete everything on both devices and in the cloud?'))
      await resetPreview(simulator)
  }

  return (
    <form className="buttons" action={loadSample}>
      {refusal && <p role="alert">{refusal}</p>}
      <button className="primary" disabled={loading}>
        Load sample vault
      </button>
      <button type="button" className="danger" onClick={reset}>
        Reset
      </button>
    </form>
  )
}
