import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import type { DayPickerProps } from '../../deviceViews'
import { color, ink, radius } from '../../styles/tokens'

export function AppleDayPicker({ value, onChange }: DayPickerProps): ReactNode {
  return (
    // The calendar sets its own width, which is more than the narrowest screens have.
    <ScrollView
      horizontal
      bounces={false}
      style={styles.card}
      contentContainerStyle={styles.content}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={ink.accent}
        value={value}
        onValueChange={(_event, picked) => onChange(picked)}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, backgroundColor: color.panel, borderRadius: radius.card },
  content: { flexGrow: 1, justifyContent: 'center' },
})
