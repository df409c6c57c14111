import type { Identity } from '@mortise/formats/signing/identity'
import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { ActionRow } from '../../components/rows'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'
import { CertificateViewer } from './CertificateViewer'
import { FactList, type Section } from './FactList'

type Props = {
  fileId: string
  identity: Identity
  /** Given when the user typed a password to get here. */
  onRemember?: () => void
}

export function IdentityViewer({ fileId, identity, onRemember }: Props): ReactNode {
  const { friendlyName, keys, certificates } = identity
  const { write } = useWrite()
  const remembered = useQuery((vault) => vault.files.remembersPassword(fileId), [fileId], {
    itemId: fileId,
  })
  const section: Section = {
    title: 'Identity',
    rows: [
      { label: 'Friendly name', value: friendlyName },
      ...keys.map((key) => ({ label: 'Holds a private key', value: key.description })),
      remembered && (
        <ActionRow
          key="forget"
          label="Forget password"
          detail="It is remembered in the vault. History keeps it, like any earlier value."
          onPress={() => write((vault) => vault.files.forgetPassword(fileId))}
        />
      ),
      !remembered && onRemember !== undefined && (
        <ActionRow key="remember" label="Remember password" onPress={onRemember} />
      ),
    ],
  }
  if (certificates.length === 0)
    return <FactList header={<Notice title="It holds no certificate" />} sections={[section]} />
  return <CertificateViewer fileId={fileId} certificates={certificates} above={section} />
}
