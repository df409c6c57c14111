import { marginAt, trimEdge, type Edge } from '@mortise/core/notes/crop'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { IconButton } from '../../../components/IconButton'
import { Segmented } from '../../../components/Segmented'
import { Text } from '../../../components/Text'
import type { Cropping } from './CropFrame'

const EDGES: { value: Edge; label: string }[] = [
  { value: 'top', label: 'Top' },
  { value: 'bottom', label: 'Bottom' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
]

const STEP = 0.02

/** Cropping without dragging. */
export function CropButtons({ box, onChange }: Cropping): ReactNode {
  const [edge, setEdge] = useState<Edge>('top')
  const describe = (cropped: typeof box): string =>
    `${Math.round(marginAt(cropped, edge) * 100)}% off the ${edge}`

  function trim(by: number): void {
    const next = trimEdge(box, edge, by)
    onChange(next)
    AccessibilityInfo.announceForAccessibility(describe(next))
  }

  return (
    <View>
      <Segmented label="Edge to crop" options={EDGES} value={edge} onChange={setEdge} />
      <View style={styles.stepper}>
        <IconButton icon={Minus} label="Crop less" onPress={() => trim(-STEP)} />
        <Text variant="body" tone="secondary" centered style={styles.amount}>
          {describe(box)}
        </Text>
        <IconButton icon={Plus} label="Crop more" onPress={() => trim(STEP)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  amount: { flexShrink: 1, minWidth: 170 },
})
