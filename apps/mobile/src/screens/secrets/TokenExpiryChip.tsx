import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { Chip } from '../../components/Pill'

type Props = { suggested: string | null; current: string | null; onAccept: (day: string) => void }

export function TokenExpiryChip({ suggested, current, onAccept }: Props): ReactNode {
  if (suggested === null || suggested === current) return null
  return (
    <Chip icon={CalendarClock} label="Use the token’s expiry" onPress={() => onAccept(suggested)} />
  )
}
