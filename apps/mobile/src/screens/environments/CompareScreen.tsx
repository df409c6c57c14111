import type { Vault } from '@mortise/core/app/vault'
import type { Comparison } from '@mortise/core/environments/compare'
import type { JobOptions } from '@mortise/core/lib/job'
import { countOf } from '@mortise/core/lib/words'
import { matcherFor } from '@mortise/core/secrets/rows'
import Columns3 from 'lucide-react-native/icons/columns-3'
import { useCallback, type ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { ListFilter } from '../../components/ListFilter'
import { Progress } from '../../components/Progress'
import { Screen } from '../../components/Screen'
import { EmptyState, ErrorState } from '../../components/states'
import { Text } from '../../components/Text'
import { useKept } from '../../hooks/useKept'
import { useSlowQuery } from '../../hooks/useSlowQuery'
import type { ScreenProps } from '../../stacks/routeTypes'
import { CompareRow } from './CompareRow'
import { useGaps } from './useGaps'

const SECTIONS = {
  missing: 'Missing somewhere',
  unsettled: 'To settle',
  different: 'Different values',
  same: 'Same everywhere',
}

export function CompareScreen({
  route,
  navigation,
}: ScreenProps<'CompareEnvironments'>): ReactNode {
  const { projectId } = route.params
  const compare = useCallback(
    (vault: Vault, job: JobOptions) => vault.environments.compare(projectId, job),
    [projectId],
  )
  const { data, failure, fraction } = useSlowQuery(compare, projectId)
  const [query, setQuery] = useKept('compare', '')
  const gaps = useGaps(projectId)
  const rows = data && data.environments.length > 1 ? data.rows : []
  const matches = matcherFor(query)

  function whyEmpty(): ReactNode {
    if (failure) return <ErrorState title="Can’t compare" message={failure} />
    if (!data) return null
    if (rows.length > 0)
      return <EmptyState pose="missing" title="No keys match" message="Try part of a key’s name." />
    return (
      <EmptyState
        icon={Columns3}
        title="Nothing to compare yet"
        message="Give two environments some secrets, and see here what each one lacks."
        action={{
          label: 'Import .env',
          onPress: () => navigation.navigate('EnvImport', { projectId }),
        }}
      />
    )
  }

  return (
    <Screen title="Compare" subtitle={data && rows.length > 0 ? summaryOf(data) : undefined}>
      <CardList
        items={rows.filter(({ name }) => matches(name))}
        keyOf={({ name }) => name}
        sectionOf={({ state }) => SECTIONS[state]}
        renderRow={(row) => <CompareRow row={row} gaps={gaps} />}
        header={
          <>
            {fraction !== undefined && <Progress label="Comparing" fraction={fraction} />}
            {rows.length > 0 && (
              <>
                <ListFilter label="Filter keys" initial={query} onQuery={setQuery} />
                <Text variant="caption" tone="secondary" centered>
                  Values stay hidden. The same letter in a row means the same value.
                </Text>
              </>
            )}
          </>
        }
        empty={whyEmpty()}
      />
    </Screen>
  )
}

function summaryOf({ rows, gaps }: Comparison): string {
  return `${countOf(rows.length, 'key')} · ${gaps === 0 ? 'no gaps' : countOf(gaps, 'gap')}`
}
