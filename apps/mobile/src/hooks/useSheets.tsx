import { useMemo } from 'react'
import {
  ActionsBody,
  ChoiceBody,
  ConfirmBody,
  type Actions,
  type Choice,
  type Confirmation,
} from '../components/overlays/sheetBodies'
import { SheetContext, type ShowSheet } from '../components/overlays/SheetHost'
import { useProvided } from './useProvided'

type Titled<Body> = Body & { title: string }

type Sheets = {
  actions(sheet: Titled<Actions>): void
  choose<Value>(sheet: Titled<Choice<Value>>): void
  confirm(sheet: Titled<Confirmation>): void
  /** The body is made once, so one that changes is a component with its own hooks. Text fields go on modal screens. */
  custom: ShowSheet
}

export function useSheets(): Sheets {
  const show = useProvided(SheetContext)
  return useMemo(
    () => ({
      actions: ({ title, ...body }) =>
        show(title, (close) => <ActionsBody {...body} close={close} />),
      choose: ({ title, ...body }) =>
        show(title, (close) => <ChoiceBody {...body} close={close} />),
      confirm: ({ title, ...body }) =>
        show(title, (close) => <ConfirmBody {...body} close={close} />),
      custom: show,
    }),
    [show],
  )
}
