import { entityRule } from '@mortise/core/entities/entities'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'

type Props = {
  projectId: string
  /** The saved item that the screen is about, if there is one. */
  id?: string
  among?: 'secrets' | 'links'
}

/** For an open editor, since another device can delete its item or project. What was typed stays. */
export function DeletedNotice({ projectId, id, among = 'secrets' }: Props): ReactNode {
  const { write } = useWrite()
  const deleted = useQuery(
    (vault) =>
      [id ? vault[among].get(id) : null, vault.projects.get(projectId)].find(
        (item) => item?.deleted,
      ),
    [projectId, id, among],
    { projectId },
  )
  if (!deleted) return null
  return (
    <Notice
      tone="warning"
      icon={Trash}
      title={`This ${entityRule(deleted.entity).label.toLowerCase()} was deleted`}
      message="It stays in Recently Deleted, with anything that you save, until you restore it."
      actions={[
        { label: 'Restore', onPress: () => write((vault) => vault.trash.restore(deleted)) },
      ]}
    />
  )
}
