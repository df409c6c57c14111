import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radius, space, wash } from '../styles/tokens'
import { BarPill, FloatingBar } from './FloatingBar'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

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
        {tabs.map(({ name, icon }) => {
          const selected = name === current
          const tone = selected ? 'accent' : 'secondary'
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon icon={icon} tone={tone} />
              <Text
                variant="small"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {name}
              </Text>
            </Touchable>
          )
        })}
      </BarPill>
      {children}
    </FloatingBar>
  )
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 1, borderRadius: radius.bar - space.xs },
  selected: { backgroundColor: wash('accent') },
})
