import { countOf } from '@mortise/core/lib/words'
import { useState, type ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { EditorFrame } from '../../components/EditorFrame'
import { Group } from '../../components/Group'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { RevealButton } from '../../components/RevealButton'
import { CheckRow } from '../../components/rows'
import { Text } from '../../components/Text'
import { useConcealing } from '../../hooks/useConcealing'
import type { ScreenProps } from '../../stacks/routeTypes'
import { EnvironmentRow } from '../environments/EnvironmentRow'
import { useEnvironmentNames, usualBeyond } from '../environments/useEnvironments'
import { DeletedNotice } from '../trash/DeletedNotice'
import { EnvSource } from './EnvSource'
import { ExpandNotice } from './ExpandNotice'
import { EntryRow, SkippedRow } from './importRows'
import { countWith, OutcomeChips, type Outcome } from './OutcomeChips'
import { useEnvImport } from './useEnvImport'

export function ImportScreen({ route }: ScreenProps<'EnvImport'>): ReactNode {
  const { projectId } = route.params
  const { form, set, preview, failure, leftOut, choose, count, importing, progress, frame } =
    useEnvImport(projectId)
  const names = useEnvironmentNames(projectId)
  const [revealed, setRevealed] = useConcealing(false)
  const [wanted, setWanted] = useState<Outcome | null>(null)

  const only = preview && wanted && countWith(preview, wanted) > 0 ? wanted : null
  const shows = (outcome: Outcome): boolean => !importing && (only === null || only === outcome)
  const rows = preview?.rows.filter(({ status }) => shows(status)) ?? []
  const skipped = preview && shows('skipped') ? preview.skipped : []

  const header = (
    <>
      <DeletedNotice projectId={projectId} />
      <EnvSource projectId={projectId} form={form} set={set} />
      {(names.length > 0 || form.environment !== null || form.text !== '') && (
        <Group>
          <EnvironmentRow
            names={names}
            suggested={usualBeyond(names)}
            value={form.environment}
            onChange={(environment) => set({ environment, choices: [] })}
          />
        </Group>
      )}
      {failure && <Notice tone="danger" title="Can’t read this as a .env" message={failure} />}
      {!failure && <ExpandNotice text={form.text} onExpand={(text) => set({ text })} />}
      {progress && <Progress {...progress} />}
      {preview && preview.rows.length > 0 && (
        <OutcomeChips preview={preview} only={only} onChange={setWanted} />
      )}
      {rows.length > 0 && (
        <Group>
          <CheckRow
            label={only === null ? 'All keys' : 'All of these'}
            detail={count === 0 ? 'Nothing to import' : `${countOf(count, 'secret')} to import`}
            checked={rows.every(({ key }) => !leftOut.has(key))}
            onChange={(included) =>
              choose(
                rows.map(({ key }) => key),
                included,
              )
            }
            actions={<RevealButton what="values" revealed={revealed} onChange={setRevealed} />}
          />
        </Group>
      )}
    </>
  )

  return (
    <EditorFrame fill title="Import .env" saveLabel="Import" {...frame}>
      <CardList
        items={[...skipped, ...rows]}
        keyOf={(item) => ('key' in item ? item.key : `line ${item.line}`)}
        sectionOf={(item) => ('key' in item ? 'Preview' : 'Skipped lines')}
        renderRow={(item) =>
          'key' in item ? (
            <EntryRow
              row={item}
              revealed={revealed}
              checked={!leftOut.has(item.key)}
              onChange={(included) => choose([item.key], included)}
            />
          ) : (
            <SkippedRow skipped={item} />
          )
        }
        header={header}
        empty={
          !progress &&
          !failure && (
            <Text variant="caption" tone="secondary" centered>
              {form.text === ''
                ? 'You’ll see what is new or changed before anything is saved.'
                : 'No KEY=value lines found yet.'}
            </Text>
          )
        }
      />
    </EditorFrame>
  )
}
