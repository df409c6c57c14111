import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import type { ReactNode } from 'react'
import { IconButton } from '../../components/IconButton'
import { Screen } from '../../components/Screen'
import { ScrollBody } from '../../components/ScrollBody'
import { EmptyState } from '../../components/states'
import { useQuery } from '../../hooks/useQuery'
import type { ScreenProps } from '../../stacks/routeTypes'
import { EnvironmentPill } from '../environments/EnvironmentPill'
import { historyOf } from '../history/useEntries'
import { whereabouts } from '../history/wording'
import { ChangedTwice } from './ChangedTwice'
import { EditedAfterDelete } from './EditedAfterDelete'
import { SameName } from './SameName'
import { Unreadable } from './Unreadable'

const BODIES = {
  conflict: ChangedTwice,
  duplicate: SameName,
  editedAfterDelete: EditedAfterDelete,
  unreadable: Unreadable,
}

/** It stays open once all is settled, so that Undo brings the choice back in the same place. */
export function SettleScreen({ route }: ScreenProps<'Settle'>): ReactNode {
  const { projectId } = route.params
  const navigation = useNavigation()
  const item = useQuery((vault) => vault.attention.of(route.params), [route.params], { projectId })
  return (
    <Screen
      title={item.title}
      subtitle={whereabouts(item)}
      actions={
        <IconButton
          icon={History}
          label="History"
          onPress={() => navigation.navigate('History', historyOf(item))}
        />
      }
    >
      <ScrollBody>
        <EnvironmentPill entity={item.entity} id={item.id} />
        {item.concerns.map((concern) => {
          const Body = BODIES[concern]
          return <Body key={concern} item={item} />
        })}
        {item.concerns.length === 0 && (
          <EmptyState
            pose="joined"
            title="Settled"
            message="Every version is still in History."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        )}
      </ScrollBody>
    </Screen>
  )
}
