import { BLANK_SKETCH, visibleStrokes, type Sketch } from '@mortise/formats/markdown/sketch'
import { useState, type ReactNode } from 'react'
import { EditorFrame } from '../../../components/EditorFrame'
import { useAction } from '../../../hooks/useAction'
import { useDraft } from '../../../hooks/useDraft'
import { useVault } from '../../../hooks/useVault'
import type { ScreenProps } from '../../../stacks/routeTypes'
import { draftName } from '../place'
import { useReturnToNote } from '../useReturnToNote'
import { Canvas, type Tool } from './Canvas'
import { SketchTools } from './SketchTools'

export function SketchScreen(screen: ScreenProps<'Sketch'>): ReactNode {
  const place = screen.route.params
  const vault = useVault()
  const { run, busy } = useAction()
  const { leaving, returnWith } = useReturnToNote(screen)
  const [tool, setTool] = useState<Tool>({ ink: 'White', pen: 'Medium', erasing: false })
  const draft = useDraft<Sketch>({
    name: draftName('sketch', place),
    start: () => BLANK_SKETCH,
    isDirty: (sketch) => visibleStrokes(sketch).length > 0,
  })

  const change: typeof draft.update = (step) => {
    if (!busy && !leaving) draft.update(step)
  }

  function add(): void {
    run(
      () => vault.notes.addSketch(place.projectId, draft.state),
      (images) => {
        draft.forget()
        returnWith(images)
      },
    )
  }

  return (
    <EditorFrame
      fill
      title="Sketch"
      saveLabel="Add"
      onSave={add}
      saveDisabled={!draft.dirty || leaving}
      dirty={draft.dirty && !leaving}
      onDiscard={draft.forget}
    >
      <Canvas sketch={draft.state} tool={tool} onChange={change} />
      <SketchTools sketch={draft.state} tool={tool} onChange={change} onTool={setTool} />
    </EditorFrame>
  )
}
