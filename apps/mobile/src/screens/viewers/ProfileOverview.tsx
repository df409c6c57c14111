import type { Profile } from '@mortise/formats/signing/profile'
import type { ReactNode } from 'react'
import { Text } from '../../components/Text'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { FactList } from './FactList'
import { signingSections, Verdict } from './signingCheck'
import { ValidityCard } from './ValidityCard'
import { moment } from './wording'

export function ProfileOverview({
  fileId,
  profile,
}: {
  fileId: string
  profile: Profile
}): ReactNode {
  const check = useQuery((vault) => vault.signing.ofProfile(fileId), [fileId], {
    entities: ['file', 'project'],
  })
  const checked = { profile, check, now: useNow() }
  return (
    <FactList
      header={
        <>
          <ValidityCard
            title={profile.name}
            subtitle={[profile.kind, ...profile.platforms].join(' · ')}
            from={profile.createdAt}
            until={profile.expiresAt}
          />
          <Verdict {...checked} />
        </>
      }
      sections={[
        ...signingSections(checked),
        {
          title: 'App',
          rows: [
            { label: 'App name', value: profile.appName },
            { label: 'Bundle ID', value: profile.bundleId, mono: true },
            { label: 'App ID', value: profile.appId, mono: true },
          ],
        },
        {
          title: 'Team',
          rows: [
            { label: 'Team name', value: profile.teamName },
            { label: 'Team ID', value: profile.teamId, mono: true },
          ],
        },
        {
          title: 'Profile',
          rows: [
            { label: 'Profile name', value: profile.name },
            { label: 'UUID', value: profile.uuid, mono: true },
            {
              label: 'Created',
              value: profile.createdAt === null ? null : moment(profile.createdAt),
            },
            { label: 'Valid until', value: moment(profile.expiresAt) },
          ],
        },
      ]}
      footer={
        <Text variant="caption" tone="secondary" centered>
          This is what the profile says of itself. Mortise doesn’t ask Apple whether it or its
          certificates have been revoked.
        </Text>
      }
    />
  )
}
