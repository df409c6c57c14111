import type { Project } from '@mortise/core/projects/projects'
import { useId, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { initialsOf } from '../lib/initials'
import { coverGradients } from '../styles/tokens'
import { Text } from './Text'

export function ProjectCover({ project, size }: { project: Project; size: number }): ReactNode {
  const gradient = useId()
  // By id, so that a project keeps its colours through a rename and on every device.
  const [from, to] =
    coverGradients[parseInt(project.id.slice(-2), 16) % coverGradients.length] ?? coverGradients[0]
  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} rx={size * 0.24} fill={`url(#${gradient})`} />
      </Svg>
      <Text
        variant="heading"
        tone="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {initialsOf(project.values.name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } })
