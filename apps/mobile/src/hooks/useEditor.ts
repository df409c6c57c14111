import type { Vault } from '@mortise/core/app/vault'
import type { Entity, FieldValues } from '@mortise/core/entities/entities'
import type { Base } from '@mortise/core/log/edits'
import type { Receipt } from '@mortise/core/log/writer'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { EditorControls } from '../components/EditorFrame'
import {
  changedFields,
  formErrors,
  startForm,
  type Form,
  type FormErrors,
  type Opened,
} from '../lib/form'
import { useDraft } from './useDraft'
import { useLeave } from './useLeave'
import { useWrite } from './useWrite'

type Options<E extends Entity, Result> = {
  entity: E
  /** Tells this editor's draft from others of the entity: the item's id, or for a new item its project's. */
  draftId: string
  /** The facade's `open(id)`, or for a new item any values to start with. */
  open: (vault: Vault) => { values: Partial<FieldValues<NoInfer<E>>>; base?: Base }
  save: (vault: Vault, values: FieldValues<NoInfer<E>>, from: Opened<NoInfer<E>>) => Promise<Result>
  /** Where to go once it is saved, if not back. */
  onSaved?: (result: Result) => void
}

export type Editor<E extends Entity> = {
  values: FieldValues<E>
  /** Empty until Save has been tried, and then kept current. */
  errors: FormErrors<E>
  set(changes: Partial<FieldValues<E>>): void
  /** To spread on `EditorFrame`. */
  frame: EditorControls & { onSave: () => void }
}

/** The state of a form that creates or edits one item, kept as a draft along with its baseline. */
export function useEditor<E extends Entity, Result extends Receipt | null>(
  options: Options<E, Result>,
): Editor<E> {
  const { entity, draftId, open, save, onSaved } = options
  const navigation = useNavigation()
  const { write } = useWrite()
  const { leaving, leave } = useLeave()
  const [tried, setTried] = useState(false)
  const draft = useDraft<Form<E>>({
    name: `${entity}:${draftId}`,
    start(vault) {
      const { values, base } = open(vault)
      return startForm(entity, values, base)
    },
    isDirty: (form) => changedFields(form).length > 0,
  })
  const { values, from } = draft.state

  function onSave(): void {
    setTried(true)
    if (leaving || Object.keys(formErrors(entity, draft.state)).length > 0) return
    write(
      (vault) => save(vault, values, from),
      (result) => {
        draft.forget()
        leave(() => (onSaved ? onSaved(result) : navigation.goBack()))
      },
    )
  }

  return {
    values,
    errors: tried ? formErrors(entity, draft.state) : {},
    set(changes) {
      // A keyboard can send one last correction as it closes, which would bring the draft back.
      if (!leaving) draft.update((form) => ({ ...form, values: { ...form.values, ...changes } }))
    },
    frame: { onSave, dirty: draft.dirty && !leaving, onDiscard: draft.forget },
  }
}
