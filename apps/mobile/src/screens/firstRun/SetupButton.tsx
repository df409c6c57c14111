import type { ComponentProps, ReactNode } from 'react'
import { Button } from '../../components/Button'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useSheets } from '../../hooks/useSheets'

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'kind'> & {
  step: 'retry' | 'startLocalOnly' | 'rebuild'
  askFirst?: { title: string; message: string; confirmLabel: string }
}

export function SetupButton({ step, askFirst, ...button }: Props): ReactNode {
  const { setup } = useApp()
  const sheets = useSheets()
  const { run, busy } = useAction()
  const go = (): void => run(setup[step])
  return (
    <Button
      {...button}
      busy={busy}
      onPress={askFirst ? () => sheets.confirm({ ...askFirst, onConfirm: go }) : go}
    />
  )
}
