import { hasCode } from '@mortise/core/lib/errors'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import ExternalLink from 'lucide-react-native/icons/external-link'
import { useState, type ReactNode } from 'react'
import { Group } from '../../components/Group'
import { ActionRow, SwitchRow } from '../../components/rows'
import { Text } from '../../components/Text'
import { useAction } from '../../hooks/useAction'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useSettings } from '../../hooks/useSettings'
import { useVault } from '../../hooks/useVault'

export function RemindersGroup({ title }: { title?: string }): ReactNode {
  const vault = useVault()
  const [{ reminders }] = useSettings()
  const { run } = useAction()
  // Beside the switch and not in a toast, since the user has to go elsewhere to act on it.
  const [refusal, setRefusal] = useState<string>()
  useAnnouncement(refusal)

  async function turn(on: boolean): Promise<void> {
    setRefusal(undefined)
    try {
      await vault.reminders.turn(on)
    } catch (error) {
      if (!hasCode<'notAllowed'>(error, 'notAllowed')) throw error
      setRefusal(error.message)
    }
  }

  return (
    <Group
      title={title}
      footer="They come 30 days, a week and a day before, and name nothing from your vault."
    >
      <SwitchRow
        icon={refusal ? BellOff : Bell}
        label="Expiry reminders"
        detail={
          refusal !== undefined && (
            <Text role="alert" variant="caption" tone="warning">
              {refusal}
            </Text>
          )
        }
        checked={reminders}
        onChange={(on) => run(() => turn(on))}
      />
      {refusal !== undefined && (
        <ActionRow
          icon={ExternalLink}
          label="Open system settings"
          onPress={() => run(vault.reminders.openSettings)}
        />
      )}
    </Group>
  )
}
