import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useAction } from '../../hooks/useAction'
import { useApp, useObserved } from '../../hooks/useApp'

export function EraseShortfall(): ReactNode {
  const { erase } = useApp()
  const shortfall = useObserved(erase.shortfall)
  const { run } = useAction()
  const dismiss = { label: 'Dismiss', onPress: () => run(erase.dismissShortfall) }
  return shortfall && <Notice tone="warning" {...shortfall} actions={[dismiss]} />
}
