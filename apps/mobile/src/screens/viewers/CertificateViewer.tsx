import { statusOf } from '@mortise/core/expiry/status'
import { countOf } from '@mortise/core/lib/words'
import type { Certificate } from '@mortise/formats/signing/certificate'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Group } from '../../components/Group'
import { Chip } from '../../components/Pill'
import { ChoiceRow, LinkRow } from '../../components/rows'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { FactList, type Section } from './FactList'
import { FilteredList } from './FilteredList'
import { SigningFileRow } from './SigningFileRow'
import { ValidityCard } from './ValidityCard'
import { inPairs, moment } from './wording'

type Props = { fileId: string; certificates: Certificate[]; above?: Section }

/** A chain is shown whole. A bundle of authorities is too long for that. */
const LONGEST_CHAIN = 4

const subjectText = ({ subject }: Certificate): string =>
  subject.map(({ value }) => value).join(' ')

export function CertificateViewer({ fileId, certificates, above }: Props): ReactNode {
  const profiles = useQuery((vault) => vault.signing.dependentProfiles(fileId), [fileId], {
    entities: ['file', 'project'],
  })
  const now = useNow()
  const [chosen, choose] = useState(0)
  const [browsing, setBrowsing] = useState(false)
  const certificate = certificates[chosen]!
  const count = `${countOf(certificates.length, 'certificate')} in this file`
  const rowOf = (one: Certificate): { label: string; detail: string; onPress(): void } => ({
    label: one.name,
    detail: statusOf(one.notAfter, now).label,
    onPress() {
      choose(certificates.indexOf(one))
      setBrowsing(false)
    },
  })

  if (browsing) {
    return (
      <FilteredList
        items={certificates}
        textOf={subjectText}
        renderRow={(one) => <LinkRow {...rowOf(one)} />}
        summary={count}
        action={<Chip label="Cancel" onPress={() => setBrowsing(false)} />}
        filterLabel="Find a certificate"
        noMatch="No certificate in this file has that in its subject."
      />
    )
  }

  const chooser =
    certificates.length > LONGEST_CHAIN ? (
      <LinkRow label="Showing" value={certificate.name} onPress={() => setBrowsing(true)} />
    ) : (
      <View role="radiogroup" aria-label={count}>
        <Group>
          {certificates.map((one, at) => (
            <ChoiceRow key={at} {...rowOf(one)} checked={at === chosen} />
          ))}
        </Group>
      </View>
    )

  return (
    <FactList
      header={
        <ValidityCard
          title={certificate.name}
          subtitle={`Issued by ${certificate.issuerName}`}
          from={certificate.notBefore}
          until={certificate.notAfter}
        />
      }
      sections={[
        { title: count, rows: [certificates.length > 1 && chooser] },
        ...(above ? [above] : []),
        {
          title: 'Profiles that depend on it',
          rows: profiles.map((file) => (
            <SigningFileRow key={file.id} file={file} expiry={statusOf(file.expiresAt!, now)} />
          )),
        },
        ...sectionsOf(certificate),
      ]}
    />
  )
}

function sectionsOf(certificate: Certificate): Section[] {
  return [
    { title: 'Subject', rows: certificate.subject },
    { title: 'Alternative names', rows: certificate.alternativeNames },
    {
      title: 'Validity',
      rows: [
        { label: 'Valid from', value: moment(certificate.notBefore) },
        { label: 'Valid until', value: moment(certificate.notAfter) },
      ],
    },
    {
      title: 'Fingerprints',
      rows: [
        { label: 'SHA-256', value: inPairs(certificate.sha256), mono: true },
        { label: 'SHA-1', value: inPairs(certificate.sha1), mono: true },
      ],
    },
    {
      title: 'Key',
      rows: [
        { label: 'Algorithm', value: certificate.key.description },
        {
          label: 'Private key',
          value: certificate.hasPrivateKey ? 'In this file' : 'Not in this file',
        },
        { label: 'Used for', value: certificate.usages.join(', ') },
        { label: 'Role', value: certificate.isAuthority ? 'Certificate authority' : null },
      ],
    },
    {
      title: 'Issuer',
      rows: [
        ...certificate.issuer,
        { label: 'Serial number', value: inPairs(certificate.serialNumber), mono: true },
        { label: 'Signature', value: certificate.signature },
      ],
    },
  ]
}
