import { useMemo, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { safeArea, type DeviceId } from '../simulator/models'

/** A browser reports no insets inside a frame, so the simulated device's are provided instead. */
export function SafeArea({ id, children }: { id: DeviceId; children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions()
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height])
  const insets = useMemo(() => safeArea(id, frame), [id, frame])
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  )
}
