import { AUTO_LOCK_CHOICES } from '@mortise/core/settings/settings'
import Lock from 'lucide-react-native/icons/lock'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { ActionRow } from '../../components/rows'
import { SelectRow } from '../../components/SelectRow'
import { useApp } from '../../hooks/useApp'
import { useSettings } from '../../hooks/useSettings'
import { duration } from '../../lib/wording'

const DELAYS = AUTO_LOCK_CHOICES.map((value) => ({
  value,
  label: value === 0 ? 'Immediately' : duration(value),
}))

export function LockGroup(): ReactNode {
  const app = useApp()
  const [settings, update] = useSettings()
  return (
    <Group
      title="Lock"
      footer="The delay starts when you leave Mortise. The app switcher never shows your vault."
    >
      <SelectRow
        icon={Timer}
        label="Auto-lock"
        options={DELAYS}
        value={settings.autoLockSec}
        onChange={(autoLockSec) => update({ autoLockSec })}
      />
      <ActionRow icon={Lock} label="Lock now" onPress={app.lock} />
    </Group>
  )
}
