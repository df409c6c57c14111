import type { Attached } from '@mortise/formats/markdown/attachments'
import { useLeave } from '../../hooks/useLeave'
import type { ScreenProps } from '../../stacks/routeTypes'

type Return = { leaving: boolean; returnWith: (images: Attached[]) => void }

/** Opens the note's editor if it isn't underneath, as after a kill. */
export function useReturnToNote({
  navigation,
  route,
}: ScreenProps<'Sketch'> | ScreenProps<'Capture'>): Return {
  const { projectId, noteId, at } = route.params
  const { leaving, leave } = useLeave()
  return {
    leaving,
    returnWith: (images) =>
      leave(() => navigation.popTo('NoteEditor', { projectId, noteId, added: { images, at } })),
  }
}
