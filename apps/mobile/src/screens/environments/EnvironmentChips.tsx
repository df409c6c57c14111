import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '../../components/Pill'
import { space } from '../../styles/tokens'

type Props = {
  names: readonly string[]
  value: string | null
  onChange: (environment: string | null) => void
}

export function EnvironmentChips({ names, value, onChange }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" checked={value === null} onPress={() => onChange(null)} />
      {names.map((name) => (
        <Chip key={name} label={name} checked={name === value} onPress={() => onChange(name)} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { gap: 6, paddingHorizontal: space.lg },
})
