import { edgesOf, moveEdge } from '@mortise/core/notes/crop'
import type { CropBox } from '@mortise/core/ports/device'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { color, ink, radius, size } from '../../../styles/tokens'
import { useDrag } from '../useDrag'

export type Cropping = { box: CropBox; onChange: (box: CropBox) => void }

/** `width` and `height` are the picture's, as it is shown. */
type Props = Cropping & { width: number; height: number }

/** How far a corner's target sticks out of the picture. */
export const HANDLE_REACH = size.target / 2

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
] as const

/** Hidden from screen readers, which crop with `CropButtons`. */
export function CropFrame(props: Props): ReactNode {
  const { width, height } = props
  const { left, top, right, bottom } = edgesOf(props.box)
  const kept = `M${left * width} ${top * height}H${right * width}V${bottom * height}H${left * width}Z`
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={width} height={height}>
        <Path d={`M0 0H${width}V${height}H0Z${kept}`} fill={color.scrim} fillRule="evenodd" />
        <Path d={kept} fill="none" stroke={ink.accent} strokeWidth={2} />
      </Svg>
      {CORNERS.map((corner) => (
        <Handle key={corner.join()} {...props} corner={corner} />
      ))}
    </View>
  )
}

function Handle(props: Props & { corner: (typeof CORNERS)[number] }): ReactNode {
  const { box, onChange, width, height } = props
  const [across, down] = props.corner
  const edges = edgesOf(box)
  const handlers = useDrag(([fromX, fromY]) => ({
    move: ([x, y]) =>
      onChange(moveEdge(moveEdge(box, across, (x - fromX) / width), down, (y - fromY) / height)),
  }))
  return (
    <View
      {...handlers}
      testID={`crop ${across} ${down}`}
      style={[styles.handle, { left: edges[across] * width, top: edges[down] * height }]}
    >
      <View style={styles.knob} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { padding: HANDLE_REACH, userSelect: 'none' },
  handle: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: ink.onFill,
    backgroundColor: color.accentFill,
    pointerEvents: 'none',
  },
})
