import { useEffect, type ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { useApp, useObserved } from '../../hooks/useApp'
import type { ScreenProps } from '../../stacks/routeTypes'
import { RestoreForm } from './RestoreForm'
import { RestoreProgress } from './RestoreProgress'
import { RestoreReport } from './RestoreReport'

export function RestoreScreen({ navigation }: ScreenProps<'RestoreBackup'>): ReactNode {
  const { restore, device } = useApp()
  const state = useObserved(restore.state)
  const underWay = state.step === 'adding' || state.step === 'stalled'

  // Once it is under way it carries on, and Projects shows it.
  useEffect(() => {
    if (underWay) return
    return navigation.addListener('beforeRemove', () => restore.cancel().catch(device.reportError))
  }, [navigation, restore, device, underWay])

  return (
    <EditorFrame
      title="Restore a backup"
      cancelLabel={underWay || state.step === 'done' ? 'Close' : 'Cancel'}
    >
      {state.step === 'done' ? (
        <RestoreReport restored={state} onDone={navigation.goBack} />
      ) : underWay ? (
        <RestoreProgress />
      ) : (
        <RestoreForm state={state} />
      )}
    </EditorFrame>
  )
}
