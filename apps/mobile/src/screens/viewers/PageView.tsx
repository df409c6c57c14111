import { copiedText } from '@mortise/formats/html/copying'
import type { ReactNode } from 'react'
import type { HtmlViewProps } from '../../deviceViews'
import { useDeviceViews } from '../../hooks/useApp'
import { useCopy } from '../../hooks/useCopy'

type Props = Pick<HtmlViewProps, 'html' | 'label'> & Partial<HtmlViewProps>

/** The web view, with whatever is copied in it going to the timed clipboard. */
export function PageView({ onMessage, ...page }: Props): ReactNode {
  const { Html } = useDeviceViews()
  const copy = useCopy()

  function receive(message: string): void {
    const text = copiedText(message)
    if (text === null) onMessage?.(message)
    else copy('the selection', text)
  }

  return <Html {...page} onMessage={receive} />
}
