import type { ReactNode } from 'react'
import { TopLayer } from '../../components/overlays/TopLayer'
import { BlankShield } from './BlankShield'

/** What the app switcher shows. */
export function PrivacyCover(): ReactNode {
  return (
    <TopLayer modal>
      <BlankShield label="Privacy cover" />
    </TopLayer>
  )
}
