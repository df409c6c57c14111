import type { Vault } from '@mortise/core/app/vault'
import { createCell, type Cell } from '@mortise/core/lib/observable'
import type { InitialState } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { interruptedRoute } from '../hooks/useDraft'
import { useVault } from '../hooks/useVault'
import { IncomingWatcher } from '../screens/files/IncomingWatcher'
import { ListOffsetContext, ProjectList } from '../screens/projects/ProjectList'
import { ROUTES_IN_VAULT } from './routes'
import { Stack } from './Stack'

export function VaultStack({ place }: { place: Cell<InitialState | undefined> }): ReactNode {
  const vault = useVault()
  const [initialState] = useState(() => place.get() ?? backToUnsavedText(vault))
  const [listOffset] = useState(() => createCell(0))
  return (
    <ListOffsetContext value={listOffset}>
      <Stack
        routes={ROUTES_IN_VAULT}
        first="Projects"
        watcher={<IncomingWatcher />}
        initialState={initialState}
        onStateChange={place.set}
        sidebar={(opened) => (
          <ProjectList openId={projectIdOf(opened)} besideSettings={opened?.name === 'Settings'} />
        )}
      />
    </ListOffsetContext>
  )
}

/** A launch starts at Projects, unless the app was killed in the middle of an edit. */
function backToUnsavedText(vault: Vault): InitialState | undefined {
  const editor = interruptedRoute(vault)
  if (!editor) return undefined
  const projectId = projectIdOf(editor)
  const project = projectId === undefined ? [] : [{ name: 'Project', params: { projectId } }]
  return { routes: [{ name: 'Projects' }, ...project, editor] }
}

function projectIdOf(route: { params?: { projectId?: string } } | undefined): string | undefined {
  return route?.params?.projectId
}
