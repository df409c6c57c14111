import type { Expiring } from '@mortise/core/expiry/expiry'
import { useNavigation } from '@react-navigation/native'
import FileBadge from 'lucide-react-native/icons/file-badge'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactNode } from 'react'
import { ExpiryPill } from '../../components/ExpiryPill'
import { Pills } from '../../components/Pill'
import { LinkRow } from '../../components/rows'
import { Text } from '../../components/Text'
import { shortDate } from '../../lib/wording'

export function ExpiringRow({ entry }: { entry: Expiring }): ReactNode {
  const { navigate } = useNavigation()
  const { entity, id, projectId } = entry.item
  const secret = entity === 'secret'
  return (
    <LinkRow
      icon={secret ? KeyRound : FileBadge}
      mono={secret}
      label={entry.title}
      detail={
        <>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {[entry.kind, entry.projectName, entry.environment].filter(Boolean).join(' · ')}
          </Text>
          <Pills>
            <ExpiryPill status={entry} />
            <Text variant="caption" tone="secondary">
              {shortDate(entry.at)}
            </Text>
          </Pills>
        </>
      }
      accessibilityHint={secret ? 'Rotates this secret' : undefined}
      onPress={() =>
        secret
          ? navigate('RotateSecret', { projectId, secretId: id })
          : navigate('ViewFile', { projectId, fileId: id })
      }
    />
  )
}
