import type { Profile } from '@mortise/formats/signing/profile'
import { useState, type ReactNode } from 'react'
import { Segmented } from '../../components/Segmented'
import { EmptyState } from '../../components/states'
import { Pinned } from '../files/Pinned'
import { FactList } from './FactList'
import { ProfileDevices } from './ProfileDevices'
import { ProfileOverview } from './ProfileOverview'

const PARTS = ['Overview', 'Entitlements', 'Devices'].map((label) => ({ label, value: label }))

export function ProfileViewer({
  fileId,
  profile,
}: {
  fileId: string
  profile: Profile
}): ReactNode {
  const [part, setPart] = useState('Overview')
  return (
    <>
      <Pinned>
        <Segmented label="Part of the profile" options={PARTS} value={part} onChange={setPart} />
      </Pinned>
      {part === 'Overview' && <ProfileOverview fileId={fileId} profile={profile} />}
      {part === 'Entitlements' && <Entitlements profile={profile} />}
      {part === 'Devices' && <ProfileDevices profile={profile} />}
    </>
  )
}

function Entitlements({ profile }: { profile: Profile }): ReactNode {
  const rows = profile.entitlements.map(({ key, values }) => ({
    label: key,
    value: values.join('\n') || '(empty)',
    mono: true,
  }))
  return (
    <FactList
      sections={[{ title: '', rows }]}
      empty={<EmptyState title="No entitlements" message="This profile grants the app none." />}
    />
  )
}
