import { INKS, PEN_WIDTHS, redo, undo } from '@mortise/formats/markdown/sketch'
import Eraser from 'lucide-react-native/icons/eraser'
import Redo2 from 'lucide-react-native/icons/redo-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Action } from '../../../components/Button'
import { Icon } from '../../../components/Icon'
import { IconButton } from '../../../components/IconButton'
import { Touchable } from '../../../components/Touchable'
import { color, ink as inks, radius, space } from '../../../styles/tokens'
import type { SketchProps, Tool } from './Canvas'

const PENS = Object.keys(PEN_WIDTHS) as Tool['pen'][]
const COLOURS = Object.keys(INKS) as Tool['ink'][]
const STEPS = [
  { label: 'Undo stroke', icon: Undo2, step: undo },
  { label: 'Redo stroke', icon: Redo2, step: redo },
]

type Props = SketchProps & { onTool: (tool: Tool) => void }

export function SketchTools({ sketch, tool, onChange, onTool }: Props): ReactNode {
  return (
    <View style={styles.tools}>
      <View role="radiogroup" aria-label="Tool" style={styles.group}>
        {PENS.map((pen) => (
          <Option
            key={pen}
            label={`${pen} pen`}
            checked={!tool.erasing && tool.pen === pen}
            onPress={() => onTool({ ...tool, pen, erasing: false })}
          >
            <View
              style={[styles.nib, { height: PEN_WIDTHS[pen], backgroundColor: INKS[tool.ink] }]}
            />
          </Option>
        ))}
        <Option
          label="Eraser"
          checked={tool.erasing}
          onPress={() => onTool({ ...tool, erasing: true })}
        >
          <Icon icon={Eraser} tone="primary" />
        </Option>
      </View>
      <View style={styles.group}>
        {STEPS.map(({ step, ...button }) => (
          <IconButton
            key={button.label}
            {...button}
            disabled={step(sketch) === null}
            onPress={() => onChange((now) => step(now) ?? now)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Colour" style={styles.group}>
        {COLOURS.map((ink) => (
          <Option
            key={ink}
            label={ink}
            checked={tool.ink === ink}
            onPress={() => onTool({ ...tool, ink, erasing: false })}
          >
            <View style={[styles.swatch, { backgroundColor: INKS[ink] }]} />
          </Option>
        ))}
      </View>
    </View>
  )
}

type OptionProps = Action & { checked: boolean; children: ReactNode }

function Option({ label, checked, onPress, children }: OptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.option, checked && styles.checked]}
    >
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  group: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: color.sheet,
  },
  option: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  checked: { borderColor: inks.accent, backgroundColor: color.raised },
  nib: { width: 22, borderRadius: radius.pill, transform: [{ rotate: '-45deg' }] },
  swatch: { width: 26, height: 26, borderRadius: radius.pill },
})
