import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { BarButton } from './BarButton'
import { BarPill, FloatingBar } from './FloatingBar'

type Props = {
  tabs: readonly { name: string; icon: LucideIcon }[]
  current: string
  onSelect: (name: string) => void
  /** Beside the tabs: the current one's `AddButton`. */
  children: ReactNode
}

export function FloatingTabBar({ tabs, current, onSelect, children }: Props): ReactNode {
  return (
    <FloatingBar>
      <BarPill role="tablist">
        {tabs.map(({ name, icon }) => (
          <BarButton
            key={name}
            icon={icon}
            label={name}
            tone={name === current ? 'accent' : 'secondary'}
            selected={name === current}
            onPress={() => onSelect(name)}
          />
        ))}
      </BarPill>
      {children}
    </FloatingBar>
  )
}
