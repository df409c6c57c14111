import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { color, radius, space } from '../../styles/tokens'
import { IconButton } from '../IconButton'
import { Text } from '../Text'
import { TopLayer } from './TopLayer'

type Props = {
  title: string
  /** False while it slides away. */
  open: boolean
  onClose: () => void
  onGone: () => void
  children: ReactNode
}

const MAX_WIDTH = 520
const SLIDE = { duration: 220 }

export function Sheet({ title, open, onClose, onGone, children }: Props): ReactNode {
  const sheet = useRef<BottomSheet>(null)
  const [wasOpen] = useState(open)
  const { width } = useWindowDimensions()
  const { top, bottom, left, right } = useSafeAreaInsets()

  useEffect(() => {
    if (!open) return sheet.current?.forceClose()
    if (Platform.OS !== 'android') return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => listener.remove()
  }, [open, onClose])

  if (!wasOpen) return null
  return (
    <TopLayer modal={open}>
      <View aria-hidden={!open} style={[StyleSheet.absoluteFill, !open && styles.leaving]}>
        <BottomSheet
          ref={sheet}
          onClose={onGone}
          enablePanDownToClose
          topInset={top + space.lg}
          animationConfigs={SLIDE}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{ marginHorizontal: Math.max(left, right, (width - MAX_WIDTH) / 2) }}
          // By default the sheet is a single element, which hides its buttons from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView>
            <View
              role="dialog"
              aria-label={title}
              aria-modal
              onAccessibilityEscape={onClose}
              style={{ paddingBottom: bottom + space.md }}
            >
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon={X} label="Close" tone="secondary" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </TopLayer>
  )
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.62}
      accessibilityLabel="Dismiss sheet"
      accessibilityHint="Returns to the screen behind"
    />
  )
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />
}

function Handle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  )
}

const styles = StyleSheet.create({
  leaving: { pointerEvents: 'none' },
  background: {
    backgroundColor: color.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { alignItems: 'center', paddingTop: space.sm },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: color.outline },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  title: { flex: 1, paddingVertical: space.sm },
})
