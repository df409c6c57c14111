import { useId, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { useDeviceViews } from '../hooks/useApp'
import { useAttachment } from '../hooks/useAttachment'
import { initialsOf } from '../lib/initials'
import { color, coverGradients } from '../styles/tokens'
import { MORTISE, TENON } from './Mark'
import { Text } from './Text'

type Props = {
  project: { id: string; values: { name: string; cover: string | null } }
  /** Its height, and its width unless it is a `banner`. */
  size: number
  /** As wide as its parent, which shapes its corners. */
  banner?: boolean
  /** An image that hasn't been saved yet. */
  picture?: string | null
}

/** The project's image, or its initials while there is none that can be shown. */
export function ProjectCover({ project, size, banner, picture }: Props): ReactNode {
  const { Image } = useDeviceViews()
  const stored = useAttachment(project.values.cover)
  const [broken, setBroken] = useState<string | null>(null)
  const uri = picture ?? stored
  const plain = uri === null || uri === broken
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { height: size },
        !banner && { width: size, borderRadius: size * 0.24 },
      ]}
    >
      {plain && (
        <>
          <CoverWash projectId={project.id} />
          {banner && <Watermark size={size} />}
          <Text
            variant="heading"
            tone="onFill"
            allowFontScaling={false}
            style={{ fontSize: size * (banner ? 0.32 : 0.38) }}
          >
            {initialsOf(project.values.name)}
          </Text>
        </>
      )}
      {uri && !plain && (
        <View style={StyleSheet.absoluteFill}>
          <Image uri={uri} label="" fit="cover" onError={() => setBroken(uri)} />
        </View>
      )}
    </View>
  )
}

function CoverWash({ projectId }: { projectId: string }): ReactNode {
  const gradient = useId()
  // By id, so that a project keeps its colours through a rename and on every device.
  const [from, to] =
    coverGradients[parseInt(projectId.slice(-2), 16) % coverGradients.length] ?? coverGradients[0]
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={from} />
          <Stop offset="1" stopColor={to} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradient})`} />
    </Svg>
  )
}

function Watermark({ size }: { size: number }): ReactNode {
  return (
    <View style={[styles.watermark, { right: -size * 0.22, bottom: -size * 0.26 }]}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={MORTISE + TENON} fill={color.pressed} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: color.raised,
  },
  watermark: { position: 'absolute', transform: [{ rotate: '-14deg' }] },
})
