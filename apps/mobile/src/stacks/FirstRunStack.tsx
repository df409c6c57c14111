import type { ReactNode } from 'react'
import { ROUTES_WITHOUT_VAULT } from './routes'
import { Stack } from './Stack'

export function FirstRunStack(): ReactNode {
  return <Stack routes={ROUTES_WITHOUT_VAULT} first="FirstRun" />
}
