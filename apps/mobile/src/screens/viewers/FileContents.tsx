import type { VaultFile } from '@mortise/core/files/files'
import { tableHtml } from '@mortise/formats/html/table'
import { textHtml } from '@mortise/formats/html/text'
import { treeHtml } from '@mortise/formats/html/tree'
import { useState, type ReactNode } from 'react'
import { Group } from '../../components/Group'
import { SwitchRow } from '../../components/rows'
import { nameOf } from '../../lib/titles'
import { ArchiveViewer } from './ArchiveViewer'
import { CertificateViewer } from './CertificateViewer'
import { DatabaseViewer } from './DatabaseViewer'
import { DocumentViewer } from './DocumentViewer'
import { NoPreview } from './FileFacts'
import { FontViewer } from './FontViewer'
import { HtmlViewer } from './HtmlViewer'
import { IdentityViewer } from './IdentityViewer'
import { KeyViewer } from './KeyViewer'
import { MediaViewer } from './MediaViewer'
import { PasswordPrompt } from './PasswordPrompt'
import { ProfileViewer } from './ProfileViewer'
import { CantRead, NotArrived, Problem, StillOpening } from './unopened'
import { useFileView } from './useFileView'

/** Opens the file, and hands it to the viewer for its type. */
export function FileContents({ file, onShare }: { file: VaultFile; onShare(): void }): ReactNode {
  const { outcome: view, busy, fraction, open } = useFileView(file.id)
  const [password, setPassword] = useState<string>()
  const [remember, setRemember] = useState(false)
  const label = nameOf(file)
  const retry = { label: 'Try again', onPress: () => open() }

  if (view?.type === 'needsPassword') {
    return (
      <PasswordPrompt
        title="This identity has a password"
        message="Enter the one it was exported with. Once it has been opened, its expiry is tracked and profiles are checked against it."
        lastTried={password}
        error={busy ? null : view.message}
        progress={busy ? { fraction, onCancel: () => open() } : null}
        onSubmit={(typed) => {
          setPassword(typed)
          open({ password: typed, remember })
        }}
      >
        <Group footer="It is kept encrypted in the vault, so the file opens on all your devices.">
          <SwitchRow label="Remember password" checked={remember} onChange={setRemember} />
        </Group>
      </PasswordPrompt>
    )
  }
  if (view?.type === 'p12') {
    const keep = password ? () => open({ password, remember: true }) : undefined
    return <IdentityViewer fileId={file.id} identity={view} onRemember={keep} />
  }
  if (!view || busy) return <StillOpening fraction={fraction} />

  switch (view.type) {
    case 'cert':
      return <CertificateViewer fileId={file.id} certificates={view.certificates} />
    case 'p8':
      return <KeyViewer privateKey={view} />
    case 'profile':
      return <ProfileViewer fileId={file.id} profile={view} />
    case 'json':
    case 'plist':
      return <HtmlViewer label={label} contents={view} render={treeHtml} />
    case 'csv':
      return <HtmlViewer label={label} contents={view} render={tableHtml} />
    case 'text':
      if (view.text === '') return <NoPreview file={file} onShare={onShare} />
      return <HtmlViewer label={label} contents={view} render={textHtml} />
    case 'font':
      return <FontViewer font={view} />
    case 'sqlite':
      return <DatabaseViewer database={view} onShare={onShare} />
    case 'office':
      return <DocumentViewer file={file} preview={view} onShare={onShare} />
    case 'archive':
      return <ArchiveViewer archive={view} />
    case 'pdf':
    case 'image':
    case 'audio':
    case 'video':
    case 'systemPreview':
      return <MediaViewer type={view.type} uri={view.uri} label={label} onShare={onShare} />
    case 'other':
      return <NoPreview file={file} onShare={onShare} />
    case 'cantRead':
      return <CantRead cause={view.message} onShare={onShare} />
    case 'notArrived':
      return <NotArrived fileId={file.id} message={view.message} retry={retry} />
    case 'contentsRemoved':
      return <Problem pose="missing" title="Contents removed" message={view.message} />
    case 'unreadable':
      return <Problem title="Unreadable" message={view.message} action={retry} />
    case 'failed':
      return <Problem title="Couldn’t open this file" message={view.message} action={retry} />
  }
}
