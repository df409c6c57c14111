import { concernsOf } from '@mortise/core/history/attention'
import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { Notice } from '../../components/Notice'
import { useQuery } from '../../hooks/useQuery'
import type { RouteParams } from '../../stacks/routeTypes'

/** For a modal, which can't open a page and so gives its place to Settle. Without a `message` it shows only for a concern. */
export function SettleNotice({
  secretId: id,
  message,
}: {
  secretId: string
  message?: string
}): ReactNode {
  const navigation = useNavigation()
  const secret = useQuery((vault) => vault.secrets.get(id), [id], { entities: ['secret'] })
  const [concern] = secret.deleted ? [] : concernsOf(secret)
  if (!concern) return message !== undefined && <Notice tone="warning" title={message} />
  const params: RouteParams['Settle'] = { projectId: secret.projectId, entity: 'secret', id }
  return (
    <Notice
      tone="warning"
      title={CONCERN_LABELS[concern]}
      message={message}
      actions={[
        {
          label: 'Settle',
          onPress: () => navigation.dispatch(StackActions.replace('Settle', params)),
        },
      ]}
    />
  )
}
