import { countOf } from '@mortise/core/lib/words'
import type { Profile } from '@mortise/formats/signing/profile'
import Copy from 'lucide-react-native/icons/copy'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { Chip } from '../../components/Pill'
import { useCopy } from '../../hooks/useCopy'
import { FactRow } from './FactRow'
import { FilteredList } from './FilteredList'
import { Problem } from './unopened'

export function ProfileDevices({
  profile: { devices, allDevices },
}: {
  profile: Profile
}): ReactNode {
  const copy = useCopy()
  if (devices.length === 0) {
    return (
      <Problem
        pose="empty"
        icon={Smartphone}
        title={allDevices ? 'Any device' : 'No devices'}
        message={
          allDevices
            ? 'Apps signed with this profile run on any device, so it lists none.'
            : 'Apps signed with this profile install through the App Store or TestFlight.'
        }
      />
    )
  }
  return (
    <FilteredList
      items={devices}
      textOf={String}
      filterLabel="Find a device ID"
      noMatch="That device isn’t in this profile."
      summary={countOf(devices.length, 'device')}
      action={
        <Chip
          icon={Copy}
          label="Copy all"
          onPress={() => copy(countOf(devices.length, 'device ID'), devices.join('\n'))}
        />
      }
      renderRow={(id) => <FactRow bare mono label="device ID" value={id} />}
    />
  )
}
