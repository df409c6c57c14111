import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { IconButton } from '../../components/IconButton'
import type { FileViewProps } from '../../deviceViews'
import { useDeviceViews } from '../../hooks/useApp'
import { Stage } from './Stage'

const MOST_ZOOM = 8
/** Left to the system's swipe back. */
const EDGE = 24

export function PictureViewer(file: FileViewProps): ReactNode {
  const { Image } = useDeviceViews()
  const frame = useSharedValue({ width: 0, height: 0 })
  const shape = useSharedValue(1)
  const place = useSharedValue({ scale: 1, x: 0, y: 0 })

  /** Zooms about the middle of the frame, and stops at the picture's edges. */
  const move = (zoom: number, right: number, down: number): void => {
    'worklet'
    const from = place.get()
    const scale = clamp(from.scale * zoom, 1, MOST_ZOOM)
    const { width, height } = frame.get()
    const across = Math.min(width, height * shape.get()) * scale
    const spareX = Math.max(0, across - width) / 2
    const spareY = Math.max(0, across / shape.get() - height) / 2
    place.set({
      scale,
      x: clamp((from.x * scale) / from.scale + right, -spareX, spareX),
      y: clamp((from.y * scale) / from.scale + down, -spareY, spareY),
    })
  }
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange, 0, 0)),
    Gesture.Pan()
      .hitSlop({ left: -EDGE })
      .onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
  )
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = place.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <Stage
      controls={
        <>
          <IconButton icon={ZoomOut} label="Zoom out" onPress={() => move(0.5, 0, 0)} />
          <IconButton icon={ZoomIn} label="Zoom in" onPress={() => move(2, 0, 0)} />
        </>
      }
    >
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
          style={styles.frame}
        >
          <Animated.View style={[styles.frame, placed]}>
            <Image {...file} fit="contain" onShape={(ratio) => shape.set(ratio)} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Stage>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } })
