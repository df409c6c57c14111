import { filterRows } from '@mortise/core/secrets/rows'
import { useNavigation } from '@react-navigation/native'
import { startOfDay } from 'date-fns/startOfDay'
import Columns3 from 'lucide-react-native/icons/columns-3'
import KeyRound from 'lucide-react-native/icons/key-round'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardList } from '../../components/CardList'
import { IconButton } from '../../components/IconButton'
import { ListFilter } from '../../components/ListFilter'
import { EmptyState, LoadingState } from '../../components/states'
import { useKept } from '../../hooks/useKept'
import { useNow } from '../../hooks/useNow'
import { space } from '../../styles/tokens'
import { EnvironmentChips } from '../environments/EnvironmentChips'
import { useTabBar } from '../project/useTabBar'
import { RevealingRow, SelectingRow } from './secretRows'
import { SelectionActions, SelectionCount } from './SelectionBars'
import { useListing } from './useListing'
import { useMarks } from './useMarks'

export function SecretsTab({ projectId }: { projectId: string }): ReactNode {
  const { navigate } = useNavigation()
  const { rows, environments: names, environment, complete, choose } = useListing(projectId)
  const [query, setQuery] = useKept(`filter:${projectId}`, '')
  const matching = useMemo(() => filterRows(rows, query), [rows, query])
  const today = startOfDay(useNow()).getTime()

  const { selecting, ids, toggle, select } = useMarks(projectId)
  const selected = selecting ? rows.map(({ secret }) => secret).filter(({ id }) => ids.has(id)) : []
  const ListedRow = selecting ? SelectingRow : RevealingRow
  const all = matching.every(({ secret }) => ids.has(secret.id))
    ? { label: 'Select none', onPress: () => select([]) }
    : {
        label: 'Select all',
        onPress: () => select([...ids, ...matching.map(({ secret }) => secret.id)]),
      }

  const add = (): void => navigate('SecretEditor', { projectId })
  useTabBar({ add: { label: 'Add secret', onPress: add }, hidden: selecting })

  const header = (
    <>
      {rows.length > 0 && (
        <View style={styles.tools}>
          <View style={styles.filter}>
            <ListFilter label="Filter secrets" initial={query} onQuery={setQuery} />
          </View>
          {!selecting && names.length > 1 && (
            <IconButton
              icon={Columns3}
              tone="accent"
              label="Compare environments"
              onPress={() => navigate('CompareEnvironments', { projectId })}
            />
          )}
          {!selecting && (
            <IconButton
              icon={ListChecks}
              tone="accent"
              label="Select secrets"
              disabled={!complete}
              onPress={() => select([])}
            />
          )}
        </View>
      )}
      {names.length > 0 && <EnvironmentChips names={names} value={environment} onChange={choose} />}
    </>
  )

  return (
    <>
      {selecting && (
        <SelectionCount count={selected.length} all={all} onDone={() => select(null)} />
      )}
      <CardList
        items={matching}
        keyOf={({ secret }) => secret.id}
        sectionOf={({ secret }) =>
          names.length > 0 ? (secret.values.environment ?? 'Shared') : ''
        }
        renderRow={(row) => (
          <ListedRow {...row} today={today} on={ids.has(row.secret.id)} onToggle={toggle} />
        )}
        header={header}
        footer={!complete && <LoadingState label="Reading secrets" />}
        empty={
          !complete ? null : rows.length > 0 ? (
            <EmptyState
              pose="missing"
              title="No secrets match"
              message="The filter looks in names and notes, never in values."
            />
          ) : (
            <EmptyState
              icon={KeyRound}
              title={environment === null ? 'No secrets yet' : `No secrets in ${environment}`}
              message="Paste a .env file to bring all its keys in at once."
              action={{
                label: 'Paste a .env',
                onPress: () => navigate('EnvImport', { projectId }),
              }}
              secondaryAction={{ label: 'New secret', onPress: add }}
            />
          )
        }
      />
      {selecting && <SelectionActions projectId={projectId} selected={selected} />}
    </>
  )
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  filter: { flex: 1 },
})
