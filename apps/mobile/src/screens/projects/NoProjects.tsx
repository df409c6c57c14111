import Tags from 'lucide-react-native/icons/tags'
import type { ReactNode } from 'react'
import { EmptyState } from '../../components/states'
import { useApp, useObserved } from '../../hooks/useApp'
import { useTagFilter } from './useTagFilter'

export function NoProjects({ onCreate }: { onCreate: () => void }): ReactNode {
  const { firstSync } = useObserved(useApp().sync.status)
  const { chosen, clear } = useTagFilter()
  if (chosen.length > 0) {
    return (
      <EmptyState
        pose="missing"
        icon={Tags}
        title="No project has all these tags"
        message="Turn a tag off to see more."
        action={{ label: 'Show all projects', onPress: clear }}
      />
    )
  }
  const action = { label: 'Create', onPress: onCreate }
  return firstSync ? (
    <EmptyState
      pose="missing"
      title="Your projects are on their way"
      message="They appear as they arrive. You can start a new one meanwhile."
      action={action}
    />
  ) : (
    <EmptyState
      title="No projects yet"
      message="A project keeps one app’s keys, certificates and notes together."
      action={action}
    />
  )
}
