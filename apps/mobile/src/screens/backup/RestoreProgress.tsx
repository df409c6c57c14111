import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { useApp, useObserved } from '../../hooks/useApp'
import { useFailure } from '../../hooks/useToast'
import { describeRestore } from './wording'

/** Also on Projects, where a restore that began before there was a vault ends up. */
export function RestoreProgress(): ReactNode {
  const { restore } = useApp()
  const state = useObserved(restore.state)
  const showFailure = useFailure()
  const cancel = (): void => void restore.cancel().catch(showFailure)
  const resume = (): void => void restore.resume().catch(showFailure)
  const dismiss = { label: 'Dismiss', onPress: cancel }

  switch (state.step) {
    case 'adding':
      return (
        <Progress
          label="Restoring the backup"
          detail="If you cancel, what has been added stays."
          fraction={state.fraction}
          onCancel={cancel}
        />
      )
    case 'stalled':
      return (
        <Notice
          tone="danger"
          title="The restore hasn’t finished"
          message={state.message}
          actions={
            state.canResume
              ? [
                  { label: 'Try again', onPress: resume },
                  { label: 'Stop restoring', onPress: cancel },
                ]
              : [dismiss]
          }
        />
      )
    case 'done': {
      const { title, message, whole } = describeRestore(state)
      return (
        <Notice
          tone={whole ? 'success' : 'warning'}
          title={title}
          message={message}
          actions={[dismiss]}
        />
      )
    }
    default:
      return null
  }
}
