import type { Point } from '@mortise/formats/markdown/sketch'
import { useRef } from 'react'
import type { GestureResponderHandlers } from 'react-native'

/** Points are measured from where the view's top left corner was when the finger came down. */
export type Drag = { move(to: Point): void; end?(): void }

/** Follows the first finger only, so that a resting hand doesn't pull the line away. */
export function useDrag(begin: (at: Point) => Drag): GestureResponderHandlers {
  const active = useRef<{ drag: Drag; finger: string; origin: Point }>(null)

  function finish(): void {
    active.current?.drag.end?.()
    active.current = null
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { identifier, pageX, pageY, locationX, locationY } }) {
      active.current = {
        drag: begin([locationX, locationY]),
        finger: identifier,
        // Later locations are relative to whichever view is under the finger on Android.
        origin: [pageX - locationX, pageY - locationY],
      }
    },
    onResponderMove({ nativeEvent }) {
      if (!active.current) return
      const { drag, finger, origin } = active.current
      const touch = nativeEvent.changedTouches.find(({ identifier }) => identifier === finger)
      if (touch) drag.move([touch.pageX - origin[0], touch.pageY - origin[1]])
    },
    onResponderRelease: finish,
    onResponderTerminate: finish,
  }
}
