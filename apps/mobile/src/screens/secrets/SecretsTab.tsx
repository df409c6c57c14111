import { useNavigation } from '@react-navigation/native'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { ConcernPills } from '../../components/ConcernPills'
import { LinkRow } from '../../components/rows'
import { EmptyState } from '../../components/states'
import { useQuery } from '../../hooks/useQuery'
import { nameOf } from '../../lib/titles'
import { useTabBar } from '../project/useTabBar'

export function SecretsTab({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const secrets = useQuery((vault) => vault.secrets.list(projectId), [projectId], {
    projectId,
    entities: ['secret'],
  })
  const edit = (secretId?: string): void =>
    navigation.navigate('SecretEditor', { projectId, secretId })
  useTabBar({ add: { label: 'Add secret', onPress: edit } })

  return (
    <CardList
      items={secrets}
      keyOf={(secret) => secret.id}
      renderRow={(secret) => (
        <LinkRow
          mono
          label={nameOf(secret)}
          detail={<ConcernPills item={secret} />}
          onPress={() => edit(secret.id)}
        />
      )}
      empty={
        <EmptyState
          icon={KeyRound}
          title="No secrets yet"
          message="Keep this project’s API keys, tokens and passwords here."
          action={{ label: 'New secret', onPress: edit }}
        />
      }
    />
  )
}
