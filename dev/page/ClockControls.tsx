import { milliseconds } from 'date-fns/milliseconds'
import type { ReactNode } from 'react'
import type { StandInClock } from '../standIns/clock'
import { Section } from './controls'
import { useTime } from './useTime'

const STEPS = {
  '15 s': { seconds: 15 },
  '1 min': { minutes: 1 },
  '5 min': { minutes: 5 },
  '1 day': { days: 1 },
  '1 week': { weeks: 1 },
}

export function ClockControls({ clock }: { clock: StandInClock }): ReactNode {
  const now = useTime(clock, 'EEEE d MMMM yyyy, H:mm')
  return (
    <Section title="Advance the clock" hint={now}>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, step]) => (
          <button key={label} onClick={() => clock.advance(milliseconds(step))}>
            {label}
          </button>
        ))}
      </div>
    </Section>
  )
}
