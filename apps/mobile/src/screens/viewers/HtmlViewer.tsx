import type { PageOptions } from '@mortise/formats/html/page'
import { useMemo, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { PageView } from './PageView'
import { Stage } from './Stage'

type Props<Contents> = {
  label: string
  contents: Contents
  render: (contents: NoInfer<Contents>, options: PageOptions) => string
  controls?: ReactNode
}

/** A page made from a file. */
export function HtmlViewer<Contents>({
  label,
  contents,
  render,
  controls,
}: Props<Contents>): ReactNode {
  const textScale = useWindowDimensions().fontScale
  const html = useMemo(() => render(contents, { textScale }), [render, contents, textScale])
  return (
    <Stage controls={controls}>
      <PageView html={html} label={label} />
    </Stage>
  )
}
