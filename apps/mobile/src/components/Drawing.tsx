import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { color, ink, radius, wash, type Tone } from '../styles/tokens'
import { Icon } from './Icon'
import { MORTISE, TENON } from './Mark'

const POSES = {
  /** Nothing here yet. */
  empty: { tenon: 'translate(0 -16)', tone: 'accent', missing: false },
  /** Looked for, or waited for, and not there. */
  missing: { tenon: 'translate(0 -16)', tone: 'accent', missing: true },
  /** All is well. */
  joined: { tenon: 'translate(0 1)', tone: 'success', missing: false },
  /** Something failed. */
  askew: { tenon: 'translate(-3 -17) rotate(-14 32 28)', tone: 'warning', missing: false },
} satisfies Record<string, { tenon: string; tone: Tone; missing: boolean }>

export type DrawingProps = {
  pose?: keyof typeof POSES
  /** A badge that says what the drawing is about. */
  icon?: LucideIcon
}

export function Drawing({ pose = 'empty', icon }: DrawingProps): ReactNode {
  const { tenon, tone, missing } = POSES[pose]
  return (
    <View aria-hidden>
      <Svg width={150} height={120} viewBox="-18 -18 100 80">
        <G strokeWidth={1.25} strokeLinejoin="round" strokeLinecap="round">
          <Path d="M-16 60h4m4 0h80m4 0h4" stroke={color.hairline} />
          <Path d={MORTISE} fill={color.panel} stroke={color.outline} />
          <Path
            d={TENON}
            transform={tenon}
            fill={missing ? 'none' : wash(tone)}
            stroke={ink[tone]}
            strokeDasharray={missing ? '2 3.5' : undefined}
          />
        </G>
      </Svg>
      {icon && (
        <View style={styles.badge}>
          <Icon icon={icon} tone={tone} size={18} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 14,
    bottom: -8,
    padding: 9,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: color.canvas,
    backgroundColor: color.raised,
  },
})
