import type { ImportPreview, PreviewRow } from '@mortise/core/env/preview'
import { countOf } from '@mortise/core/lib/words'
import type { ReactNode } from 'react'
import { ChipStrip } from '../../components/ChipStrip'
import { Chip } from '../../components/Pill'

export type Outcome = PreviewRow['status'] | 'skipped'

type Props = {
  preview: ImportPreview
  only: Outcome | null
  onChange: (only: Outcome | null) => void
}

const WORDS: Record<Outcome, [one: string, many: string]> = {
  new: ['new', 'new'],
  changed: ['changed', 'changed'],
  same: ['same', 'same'],
  conflicting: ['conflict', 'conflicts'],
  skipped: ['skipped', 'skipped'],
}

export function countWith(preview: ImportPreview, outcome: Outcome): number {
  return outcome === 'skipped' ? preview.skipped.length : preview.counts[outcome]
}

/** Counts the lines by what would become of them. Each count narrows the list to its own. */
export function OutcomeChips({ preview, only, onChange }: Props): ReactNode {
  const outcomes = (Object.keys(WORDS) as Outcome[]).filter((each) => countWith(preview, each) > 0)
  return (
    <ChipStrip>
      {outcomes.map((outcome) => (
        <Chip
          key={outcome}
          label={countOf(countWith(preview, outcome), ...WORDS[outcome])}
          checked={outcome === only}
          onPress={() => onChange(outcome === only ? null : outcome)}
        />
      ))}
    </ChipStrip>
  )
}
