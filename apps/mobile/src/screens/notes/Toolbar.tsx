import {
  cycleHeading,
  insertTable,
  toggleChecklist,
  toggleCodeBlock,
  toggleQuote,
  type Editing,
} from '@mortise/formats/markdown/toolbar'
import Camera from 'lucide-react-native/icons/camera'
import Heading from 'lucide-react-native/icons/heading'
import KeyboardOff from 'lucide-react-native/icons/keyboard-off'
import ListChecks from 'lucide-react-native/icons/list-checks'
import ScanText from 'lucide-react-native/icons/scan-text'
import Signature from 'lucide-react-native/icons/signature'
import SquareCode from 'lucide-react-native/icons/square-code'
import Table from 'lucide-react-native/icons/table'
import TextQuote from 'lucide-react-native/icons/text-quote'
import type { ReactNode } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { color, space } from '../../styles/tokens'
import type { Attaching } from './useAttaching'

const FORMATS = [
  { label: 'Heading', icon: Heading, action: cycleHeading },
  { label: 'Checklist', icon: ListChecks, action: toggleChecklist },
  { label: 'Table', icon: Table, action: insertTable },
  { label: 'Quote', icon: TextQuote, action: toggleQuote },
  { label: 'Code block', icon: SquareCode, action: toggleCodeBlock },
]

const IMAGES = [
  { label: 'Photo', icon: Camera, kind: 'photo' },
  { label: 'Scan', icon: ScanText, kind: 'scan' },
  { label: 'Sketch', icon: Signature, kind: 'sketch' },
] as const

type Props = {
  attaching: Attaching
  canHideKeyboard: boolean
  onFormat: (action: (editing: Editing) => Editing) => void
}

export function Toolbar({ attaching, canHideKeyboard, onFormat }: Props): ReactNode {
  const busy = attaching.progress !== null
  return (
    <View role="toolbar" aria-label="Formatting" style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tools}
      >
        {FORMATS.map(({ action, ...tool }) => (
          <IconButton key={tool.label} {...tool} onPress={() => onFormat(action)} />
        ))}
        <View style={styles.divider} />
        {IMAGES.map(({ kind, ...tool }) => (
          <IconButton key={kind} {...tool} disabled={busy} onPress={attaching[kind]} />
        ))}
      </ScrollView>
      {canHideKeyboard && (
        <IconButton
          icon={KeyboardOff}
          label="Hide keyboard"
          tone="secondary"
          onPress={() => Keyboard.dismiss()}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  tools: { alignItems: 'center', paddingHorizontal: space.md },
  divider: { width: 1, height: space.xl, marginHorizontal: 6, backgroundColor: color.hairline },
})
