import type { ValueFacts } from '@mortise/core/secrets/hints'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Dices from 'lucide-react-native/icons/dices'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Notice } from '../../components/Notice'
import { Chip, Pills } from '../../components/Pill'
import { TextField } from '../../components/TextField'
import { useConcealing } from '../../hooks/useConcealing'
import { usePaste } from '../../hooks/usePaste'
import { space } from '../../styles/tokens'
import { JwtClaims } from './JwtClaims'
import { fromTyped, toTyped } from './typedValue'
import { useGenerator } from './useGenerator'
import { ValueCard } from './ValueCard'

type Props = {
  label: string
  value: string
  facts: ValueFacts
  error?: string
  /** A saved value stays masked until the user asks to see or edit it. */
  saved?: boolean
  onChange: (value: string) => void
}

export function ValueField({ label, value, facts, error, saved, onChange }: Props): ReactNode {
  const [editing, setEditing] = useState(!saved)
  const [revealed, setRevealed] = useConcealing(false)
  const typed = toTyped(value)
  const inField = editing && typed !== null

  function replace(next: string): void {
    onChange(next)
    setRevealed(true)
  }
  const paste = usePaste(replace)
  const generate = useGenerator(replace)

  return (
    <View style={styles.field}>
      {inField ? (
        <TextField
          exact
          multiline
          label={label}
          autoFocus={saved}
          value={typed}
          error={error}
          onChangeText={(text) => onChange(fromTyped(text, value))}
        />
      ) : (
        <ValueCard
          label={label}
          value={value}
          revealed={revealed}
          onReveal={setRevealed}
          footer={
            typed === null ? 'This value can’t be edited by typing. Paste a new one.' : undefined
          }
        />
      )}
      <Pills>
        {!editing && typed !== null && (
          <Chip icon={Pencil} label="Edit value" onPress={() => setEditing(true)} />
        )}
        <Chip icon={ClipboardPaste} label="Paste" onPress={paste} />
        <Chip icon={Dices} label="Generate" onPress={generate} />
      </Pills>
      {!inField && error !== undefined && <Notice tone="danger" title={error} />}
      {facts.notices.length > 0 && (
        <Notice
          tone="warning"
          title={facts.notices.join(' ')}
          message="It is saved exactly as it is."
          actions={
            value === value.trim()
              ? []
              : [{ label: 'Trim the ends', onPress: () => onChange(value.trim()) }]
          }
        />
      )}
      {facts.jwt && (inField || revealed) && <JwtClaims jwt={facts.jwt} />}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: space.xs } })
