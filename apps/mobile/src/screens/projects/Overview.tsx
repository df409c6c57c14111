import type { ProjectSummary } from '@mortise/core/projects/projects'
import { useNavigation } from '@react-navigation/native'
import { isSameDay } from 'date-fns/isSameDay'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { LinkRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { ScrollBody } from '../../components/ScrollBody'
import { useNow } from '../../hooks/useNow'
import { nameOf } from '../../lib/titles'
import { dayTitle } from '../../lib/wording'
import { ExpiringRow } from '../expiring/ExpiringRow'
import { useExpiring, useExpiryBadges } from '../expiring/useExpiry'
import { EntryRow } from '../history/EntryRow'
import { useEntries } from '../history/useEntries'

const SHOWN = 4

/** Beside the list until something is opened: what is due, and what was changed last. */
export function Overview({ latest }: { latest: ProjectSummary }): ReactNode {
  const { expired, soon } = useExpiryBadges()
  return (
    <Screen title="Overview" back={false}>
      <ScrollBody>
        <LatestChanges project={latest} />
        {expired + soon > 0 && <Due />}
      </ScrollBody>
    </Screen>
  )
}

function LatestChanges({ project }: { project: ProjectSummary }): ReactNode {
  const { items } = useEntries({ projectId: project.id })
  const now = useNow()
  const [newest] = items
  if (!newest) return null
  return (
    <Group title={`${dayTitle(newest.at, Math.max(now, newest.at))} in ${nameOf(project)}`}>
      {items
        .slice(0, SHOWN)
        .filter(({ at }) => isSameDay(at, newest.at))
        .map((entry) => (
          <EntryRow key={entry.commitId} entry={entry} projectId={project.id} />
        ))}
    </Group>
  )
}

function Due(): ReactNode {
  const { navigate } = useNavigation()
  const due = useExpiring().items.filter(({ state }) => state !== 'later')
  return (
    <Group title="Due for renewal">
      {due.slice(0, SHOWN).map((entry) => (
        <ExpiringRow key={entry.item.id} entry={entry} />
      ))}
      {due.length > SHOWN && (
        <LinkRow
          icon={CalendarClock}
          label={`${due.length - SHOWN} more`}
          onPress={() => navigate('Expiring')}
        />
      )}
    </Group>
  )
}
