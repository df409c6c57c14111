import type { Font } from '@mortise/formats/font'
import { specimenHtml } from '@mortise/formats/html/specimen'
import { useState, type ReactNode } from 'react'
import { Segmented } from '../../components/Segmented'
import { Pinned } from '../files/Pinned'
import { FactList } from './FactList'
import { HtmlViewer } from './HtmlViewer'

const PARTS = ['Specimen', 'About'].map((label) => ({ label, value: label }))

export function FontViewer({ font }: { font: Font }): ReactNode {
  const [part, setPart] = useState('Specimen')
  return (
    <>
      {font.details.length > 0 && (
        <Pinned>
          <Segmented label="Part of the font" options={PARTS} value={part} onChange={setPart} />
        </Pinned>
      )}
      {part === 'Specimen' ? (
        <HtmlViewer label={font.name ?? 'Specimen'} contents={font} render={specimenHtml} />
      ) : (
        <FactList sections={[{ title: '', rows: font.details }]} />
      )}
    </>
  )
}
