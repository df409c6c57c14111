import type { Vault } from '@mortise/core/app/vault'
import { EXPORT_FORMAT_LABELS, type ExportRequest } from '@mortise/core/env/export'
import type { JobOptions } from '@mortise/core/lib/job'
import { countOf } from '@mortise/core/lib/words'
import FileOutput from 'lucide-react-native/icons/file-output'
import { useCallback, type ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { Group } from '../../components/Group'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { Segmented } from '../../components/Segmented'
import { EmptyState, ErrorState } from '../../components/states'
import { useKept } from '../../hooks/useKept'
import { useSlowQuery } from '../../hooks/useSlowQuery'
import { useVault } from '../../hooks/useVault'
import { optionsOf } from '../../lib/options'
import type { ScreenProps } from '../../stacks/routeTypes'
import { EnvironmentRow } from '../environments/EnvironmentRow'
import { chosenEnvironment, useEnvironmentNames } from '../environments/useEnvironments'
import { DeletedNotice } from '../trash/DeletedNotice'
import { ExportBar } from './ExportBar'
import { ExportNotices } from './ExportNotices'
import { ExportText } from './ExportText'
import { ReaderQuestion, ReaderRow } from './readerChoice'

const FORMATS = optionsOf(EXPORT_FORMAT_LABELS)

export function ExportScreen({ route }: ScreenProps<'EnvExport'>): ReactNode {
  const { projectId, secretIds: ids } = route.params
  const vault = useVault()
  const names = useEnvironmentNames(projectId)
  const [format, setFormat] = useKept<ExportRequest['format']>('exportFormat', 'env')
  const [environment, setEnvironment] = useKept(
    'exportEnvironment',
    () => chosenEnvironment(vault, projectId) ?? (ids ? null : (names[0] ?? null)),
  )
  const read = useCallback(
    ({ env }: Vault, job: JobOptions) => env.export({ projectId, environment, format, ids }, job),
    [projectId, environment, format, ids],
  )
  const { data, failure, pending, fraction } = useSlowQuery(read, projectId)
  // Its file would hold the shared secrets alone, under its name.
  const gone = !ids && environment !== null && !names.includes(environment)
  const result = gone ? undefined : data
  const ready = result?.status === 'ready' ? result : null
  const hasEnvironments = gone || (!ids && names.length > 0)

  const header = (
    <>
      <DeletedNotice projectId={projectId} />
      <Segmented label="Format" options={FORMATS} value={format} onChange={setFormat} />
      {(hasEnvironments || ready?.reader) && (
        <Group>
          {hasEnvironments && (
            <EnvironmentRow
              names={names}
              value={gone ? undefined : environment}
              onChange={setEnvironment}
            />
          )}
          {ready?.reader && <ReaderRow projectId={projectId} reader={ready.reader} />}
        </Group>
      )}
      {gone && (
        <Notice
          tone="warning"
          title={`${environment} was renamed or deleted`}
          message="Choose the environment to copy."
        />
      )}
      {fraction !== undefined && <Progress label="Writing the file" fraction={fraction} />}
      {failure && <ErrorState title="Can’t write the file" message={failure} />}
      {result?.status === 'needsReader' && <ReaderQuestion projectId={projectId} />}
      {result && <ExportNotices result={result} />}
      {ready?.count === 0 && (
        <EmptyState
          icon={FileOutput}
          title="Nothing to copy"
          message={
            hasEnvironments
              ? 'Choose another environment, or add a secret to this one.'
              : 'Add a secret or import a .env first.'
          }
        />
      )}
    </>
  )

  return (
    <EditorFrame
      fill
      title="Copy as .env"
      cancelLabel="Close"
      bar={
        ready &&
        ready.count > 0 && (
          <ExportBar
            file={ready.file}
            stale={pending}
            what={countOf(ready.count, format === 'example' ? 'key' : 'secret')}
          />
        )
      }
    >
      <ExportText text={ready?.count ? ready.file.text : ''} header={header} />
    </EditorFrame>
  )
}
