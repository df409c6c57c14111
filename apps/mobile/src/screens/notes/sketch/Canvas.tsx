import { countOf } from '@mortise/core/lib/words'
import {
  boundsOf,
  draw,
  erase,
  ERASER_RADIUS,
  INKS,
  PAPER,
  PEN_WIDTHS,
  visibleStrokes,
  type Point,
  type Sketch,
  type Stroke,
} from '@mortise/formats/markdown/sketch'
import { strokePath } from '@mortise/formats/markdown/sketchSvg'
import { memo, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { color, radius, space, wash } from '../../../styles/tokens'
import { useDrag } from '../useDrag'

export type Tool = Pick<Stroke, 'ink' | 'pen'> & { erasing: boolean }

export type SketchProps = {
  sketch: Sketch
  tool: Tool
  onChange: (step: (sketch: Sketch) => Sketch) => void
}

export function Canvas({ sketch, tool, onChange }: SketchProps): ReactNode {
  const { ink, pen, erasing } = tool
  const [{ width, height }, setSize] = useState({ width: Infinity, height: Infinity })
  const [underway, setUnderway] = useState<readonly Point[]>([])

  const { count, scale, finished } = useMemo(() => {
    const strokes = visibleStrokes(sketch)
    const { right, bottom } = boundsOf(
      strokes.flatMap(({ points }) => points),
      0,
    )
    // After a rotation, what was drawn shrinks to fit.
    const scale = Math.min(1, width / Math.max(right, 1), height / Math.max(bottom, 1))
    const lines = strokes.map(({ step, ...stroke }) => <Line key={step} {...stroke} />)
    return { count: strokes.length, scale, finished: <Layer scale={scale}>{lines}</Layer> }
  }, [sketch, width, height])

  const handlers = useDrag((start) => {
    let points: Point[] = []
    function move([x, y]: Point): void {
      const within = (value: number, most: number): number =>
        Math.max(0, Math.min(value, most)) / scale
      points = [...points, [within(x, width), within(y, height)]]
      setUnderway(points)
    }
    move(start)
    return {
      move,
      end() {
        setUnderway([])
        onChange((now) => (erasing ? erase(now, points) : draw(now, { ink, pen, points })))
      },
    }
  })

  return (
    <View style={styles.frame}>
      <View
        {...handlers}
        accessible
        role="img"
        aria-label={`Drawing area, ${countOf(count, 'stroke')}`}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.paper}
      >
        {finished}
        <Layer scale={scale}>
          {erasing ? (
            <Path
              d={strokePath(underway)}
              stroke={wash('primary')}
              strokeWidth={ERASER_RADIUS * 2}
            />
          ) : (
            <Line ink={ink} pen={pen} points={underway} />
          )}
        </Layer>
      </View>
    </View>
  )
}

/** The stroke under the finger has a layer of its own, so that moving redraws no other. */
function Layer({ scale, children }: { scale: number; children: ReactNode }): ReactNode {
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%">
        <G transform={`scale(${scale})`} fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  )
}

const Line = memo(function Line({ ink, pen, points }: Stroke): ReactNode {
  return <Path d={strokePath(points)} stroke={INKS[ink]} strokeWidth={PEN_WIDTHS[pen]} />
})

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    margin: space.md,
    marginBottom: 0,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  paper: { flex: 1, backgroundColor: PAPER },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
})
