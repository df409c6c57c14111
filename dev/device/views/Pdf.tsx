import type { PdfViewProps } from '@mortise/mobile/src/deviceViews'
import type * as PdfJs from 'pdfjs-dist'
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import { VENDOR_PATHS } from '../../browser/vendor'
import { files } from '../hardware'
import { FILL } from './fill'

const LIBRARY = VENDOR_PATHS['pdfjs-dist']

async function drawPages(
  uri: string,
  password: string | undefined,
  into: HTMLElement,
  signal: AbortSignal,
): Promise<void> {
  const pdfJs: typeof PdfJs = await import(
    /* @metro-ignore */ `${LIBRARY}/legacy/build/pdf.min.mjs`
  )
  pdfJs.GlobalWorkerOptions.workerSrc = `${LIBRARY}/legacy/build/pdf.worker.min.mjs`
  const loading = pdfJs.getDocument({
    data: await (await files.open(uri)).arrayBuffer(),
    password,
    cMapUrl: `${LIBRARY}/cmaps/`,
    standardFontDataUrl: `${LIBRARY}/standard_fonts/`,
    wasmUrl: `${LIBRARY}/wasm/`,
  })
  try {
    const pdf = await loading.promise
    for (let number = 1; number <= pdf.numPages && !signal.aborted; number++) {
      const page = await pdf.getPage(number)
      const scale = (into.clientWidth * devicePixelRatio) / page.getViewport({ scale: 1 }).width
      const viewport = page.getViewport({ scale })
      const canvas = document.createElement('canvas')
      canvas.width = viewport.width
      canvas.height = viewport.height
      canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px'
      await page.render({ canvas, viewport }).promise
      if (!signal.aborted) into.append(canvas)
    }
  } finally {
    await loading.destroy()
  }
}

export function Pdf({ uri, label, password, onLocked, onError }: PdfViewProps): ReactNode {
  const pages = useRef<HTMLDivElement>(null)
  const fail = useEffectEvent(({ name }: Error) =>
    name === 'PasswordException' && onLocked ? onLocked() : onError(),
  )

  useEffect(() => {
    const into = pages.current!
    const drawing = new AbortController()
    drawPages(uri, password, into, drawing.signal).catch(
      (error: Error) => drawing.signal.aborted || fail(error),
    )
    return () => {
      drawing.abort()
      into.replaceChildren()
    }
  }, [uri, password])

  const style = { ...FILL, overflow: 'auto' }
  return <div ref={pages} role="document" aria-label={label} tabIndex={0} style={style} />
}
