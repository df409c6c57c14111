import { entityRule } from '@mortise/core/entities/entities'
import type { ItemConcerns } from '@mortise/core/history/attention'
import type { ReadableVersion } from '@mortise/core/history/lastReadable'
import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from '../../components/Button'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { Group, SectionTitle } from '../../components/Group'
import { Notice } from '../../components/Notice'
import { ActionRow, LinkRow } from '../../components/rows'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'
import { historyOf } from '../history/useEntries'
import { VersionCard, Versions } from '../history/VersionCard'
import { VersionValue } from '../history/VersionValue'
import { moment } from '../history/wording'

export function Unreadable({ item }: { item: ItemConcerns }): ReactNode {
  const { id, entity } = item
  const navigation = useNavigation()
  const version = useQuery((vault) => vault.attention.lastReadable(item), [item], { itemId: id })
  const { write } = useWrite()
  return (
    <>
      <Notice
        tone="warning"
        title={CONCERN_LABELS.unreadable}
        message="A change to this was damaged before it reached this device, so Mortise won’t guess what it says. The device that made the change may still show it, so look there first."
      />
      {version && <LastReadable key={version.field.after} version={version} />}
      <Group footer="Whichever you choose, the damaged change is kept as it arrived.">
        <LinkRow
          icon={History}
          label="All earlier versions"
          onPress={() => navigation.navigate('History', historyOf(item))}
        />
        <ActionRow
          destructive
          icon={Trash}
          label={`Delete ${entityRule(entity).label.toLowerCase()}`}
          onPress={() => write((vault) => vault.trash.delete([item]))}
        />
      </Group>
    </>
  )
}

function LastReadable({ version }: { version: ReadableVersion }): ReactNode {
  const { field, deviceName, at } = version
  const { write } = useWrite()
  const now = useNow()
  const name = `Last readable ${field.label.toLowerCase()}`
  return (
    <View>
      <SectionTitle title={name} />
      <Versions>
        <VersionCard name={name} title={`From ${deviceName}`} caption={moment(at, now)}>
          <VersionValue
            what={`the ${name.toLowerCase()}`}
            masked={field.masked}
            image={field.image}
            read={(vault) => vault.history.texts(field).after}
          />
          <Button
            label="Restore this version"
            onPress={() => write((vault) => vault.history.restoreField(field))}
          />
        </VersionCard>
      </Versions>
    </View>
  )
}
