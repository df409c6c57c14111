import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, wash, type Tone } from '../styles/tokens'
import { Icon } from './Icon'

/** Says what kind of thing a row holds. */
export function IconTile({
  icon,
  tone = 'secondary',
}: {
  icon: LucideIcon
  tone?: Tone
}): ReactNode {
  return (
    <Tile fill={wash(tone)}>
      <Icon icon={icon} tone={tone} />
    </Tile>
  )
}

export function Tile({ fill, children }: { fill: string; children: ReactNode }): ReactNode {
  return <View style={[styles.tile, { backgroundColor: fill }]}>{children}</View>
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
})
