import { useAction } from '../../hooks/useAction'
import { useVault } from '../../hooks/useVault'

/** Opens an address outside the app, or says why it can't. */
export function useVisit(): (address: string) => void {
  const { links } = useVault()
  const { run } = useAction()
  return (address) => run(() => links.visit(address))
}
