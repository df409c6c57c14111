import type { ReactNode } from 'react'
import { QuickLookView } from '../../../modules/quick-look'
import type { FileViewProps } from '../../deviceViews'
import { fill } from './fill'

export function DocumentView({ uri, label, onError }: FileViewProps): ReactNode {
  return (
    <QuickLookView
      key={uri}
      aria-label={label}
      uri={uri}
      onUnreadable={() => onError()}
      style={fill}
    />
  )
}
