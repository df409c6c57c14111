import { CLIPBOARD_CLEAR_CHOICES } from '@mortise/core/settings/settings'
import ClipboardX from 'lucide-react-native/icons/clipboard-x'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { SelectRow } from '../../components/SelectRow'
import { useApp } from '../../hooks/useApp'
import { useSettings } from '../../hooks/useSettings'
import { duration } from '../../lib/wording'

const INTERVALS = CLIPBOARD_CLEAR_CHOICES.map((value) => ({
  value,
  label: value === null ? 'Never' : duration(value),
}))

const HOW_IT_CLEARS = {
  ios: 'Copies stay on this device. If you have copied something else by then, Mortise leaves that alone.',
  android:
    'Android hides the clipboard from apps in the background, so there Mortise clears it at the deadline regardless, even if you have copied something else since.',
}

export function ClipboardGroup(): ReactNode {
  const { system } = useApp().device
  const [settings, update] = useSettings()
  const never = settings.clipboardClearSec === null
  return (
    <Group
      title="Clipboard"
      footer={
        never
          ? 'A copied secret stays on the clipboard until you copy something else.'
          : HOW_IT_CLEARS[system]
      }
    >
      <SelectRow
        icon={ClipboardX}
        label="Clear clipboard"
        options={INTERVALS}
        value={settings.clipboardClearSec}
        onChange={(clipboardClearSec) => update({ clipboardClearSec })}
      />
    </Group>
  )
}
