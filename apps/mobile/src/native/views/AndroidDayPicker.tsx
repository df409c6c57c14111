import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import type { DayPickerProps } from '../../deviceViews'

/** Not the library's component, which puts the selection back whenever it gets new callbacks. */
export function AndroidDayPicker({ value, onChange, onClose }: DayPickerProps): ReactNode {
  const finish = useEffectEvent((picked?: Date) => {
    onClose()
    if (picked) onChange(picked)
  })
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, picked) => finish(picked),
      onDismiss: () => finish(),
      onError(error) {
        finish()
        throw error
      },
    }),
  )

  useEffect(() => {
    open()
    // Or the dialog would stay above the lock screen.
    return () => void DateTimePickerAndroid.dismiss('date')
  }, [])

  return null
}
