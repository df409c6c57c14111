import type { ItemRef } from '@mortise/core/entities/entities'
import Layers from 'lucide-react-native/icons/layers'
import type { ReactNode } from 'react'
import { Pill, Pills } from '../../components/Pill'
import { useQuery } from '../../hooks/useQuery'

/** Tells secrets of one name apart in a list of items of any kind. */
export function EnvironmentPill({ entity, id }: Pick<ItemRef, 'entity' | 'id'>): ReactNode {
  const environment = useQuery(
    ({ secrets }) => (entity === 'secret' ? secrets.get(id).values.environment : null),
    [entity, id],
    { itemId: id },
  )
  if (environment === null) return null
  return (
    <Pills>
      <Pill icon={Layers} label={environment} />
    </Pills>
  )
}
