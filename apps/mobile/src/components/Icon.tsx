import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { ink, size as sizes, type Tone } from '../styles/tokens'

type Props = { icon: LucideIcon; tone?: Tone; size?: number }

/** Decoration only: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  tone = 'secondary',
  size = sizes.icon,
}: Props): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={ink[tone]} size={size} />
    </View>
  )
})
