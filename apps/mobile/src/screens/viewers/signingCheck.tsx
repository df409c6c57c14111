import { statusOf } from '@mortise/core/expiry/status'
import type { Holding, ProfileCheck } from '@mortise/core/signing/check'
import { verdictOf, type Verdict as Finding } from '@mortise/core/signing/verdict'
import type { Profile } from '@mortise/formats/signing/profile'
import Check from 'lucide-react-native/icons/check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import type { ComponentProps, ReactNode } from 'react'
import { ExpiryPill } from '../../components/ExpiryPill'
import { Notice } from '../../components/Notice'
import { Pill, Pills } from '../../components/Pill'
import { Row } from '../../components/Row'
import type { Section } from './FactList'
import { SigningFileRow } from './SigningFileRow'
import { inPairs } from './wording'

type Checked = { profile: Profile; check: ProfileCheck; now: number }

const FINDINGS: Record<Finding, ComponentProps<typeof Notice>> = {
  ready: {
    tone: 'success',
    title: 'Ready to sign',
    message: 'The vault holds one of its certificates with the private key.',
  },
  profileExpired: {
    tone: 'danger',
    title: 'Can’t sign any more',
    message: 'Generate the profile again in your developer account, and add the new one here.',
  },
  identityExpired: {
    tone: 'danger',
    title: 'Its identity has expired',
    message: 'The vault has a private key only for certificates that have run out.',
  },
  certificateOnly: {
    tone: 'warning',
    title: 'The private key is missing',
    message: 'A certificate alone can’t sign. Export it with its key as a .p12, and add that.',
  },
  missing: {
    tone: 'warning',
    title: 'None of its certificates is in the vault',
    message: 'Export one of them with its key as a .p12, and add that to any project.',
  },
}

const HOLDINGS: Record<Holding, ComponentProps<typeof Pill>> = {
  withPrivateKey: { tone: 'success', icon: Check, label: 'Private key in the vault' },
  certificateOnly: { tone: 'warning', icon: TriangleAlert, label: 'Certificate only' },
  missing: { icon: X, label: 'Not in the vault' },
}

export function Verdict({ profile, check, now }: Checked): ReactNode {
  return <Notice {...FINDINGS[verdictOf(profile, check, now)]} />
}

/** A card for each of the profile's certificates, with the files that hold it. */
export function signingSections({ profile, check, now }: Checked): Section[] {
  const held = new Map(check.certificates.map((one) => [one.sha256, one]))
  const certificates = profile.certificates.map(({ name, sha1, sha256, notAfter }, at, all) => {
    const { holding = 'missing', files = [] } = held.get(sha256) ?? {}
    const pills = (
      <Pills>
        <Pill {...HOLDINGS[holding]} />
        <ExpiryPill status={statusOf(notAfter, now)} />
      </Pills>
    )
    return {
      title: all.length === 1 ? 'Certificate' : `Certificate ${at + 1} of ${all.length}`,
      rows: [
        <Row key={sha256} label={name} detail={pills} />,
        ...files.map((file) => (
          <SigningFileRow
            key={file.id}
            file={file}
            note={file.withPrivateKey ? 'With its private key' : 'Without its key'}
          />
        )),
        { label: 'SHA-1', value: inPairs(sha1), mono: true },
      ],
    }
  })
  const settled = ['ready', 'profileExpired'].includes(verdictOf(profile, check, now))
  const unopened = settled ? [] : check.unopened
  return [
    ...certificates,
    {
      title: 'Not checked yet',
      rows: unopened.map((file) => (
        <SigningFileRow key={file.id} file={file} note="Needs its password" />
      )),
    },
  ]
}
