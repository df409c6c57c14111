import type { VaultFile } from '@mortise/core/files/files'
import { countOf } from '@mortise/core/lib/words'
import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { nameOf } from '../../lib/titles'
import { fileSize } from '../../lib/wording'
import { FactList } from './FactList'
import { FactRow, type Fact } from './FactRow'
import { moment } from './wording'

function factsOf(file: VaultFile): Fact[] {
  const { name, size, sha256 } = file.values.content
  const bytes = countOf(size, 'byte')
  return [
    { label: 'Name', value: nameOf(file) },
    { label: 'Added as', value: name === file.values.name ? '' : name },
    { label: 'Size', value: size < 1000 ? bytes : `${fileSize(size)} (${bytes})` },
    { label: 'Last changed', value: moment(file.updatedAt) },
    { label: 'SHA-256', value: sha256, mono: true },
  ].filter(({ value }) => value !== '')
}

export function FileFacts({ file }: { file: VaultFile }): ReactNode {
  return factsOf(file).map((fact) => <FactRow key={fact.label} {...fact} />)
}

export function NoPreview({ file, onShare }: { file: VaultFile; onShare(): void }): ReactNode {
  const notice =
    file.values.content.size === 0 ? (
      <Notice title="This file is empty" />
    ) : (
      <Notice
        title="No preview for this file"
        message="Another app may be able to show it."
        actions={[{ label: 'Open in…', onPress: onShare }]}
      />
    )
  return <FactList header={notice} sections={[{ title: '', rows: factsOf(file) }]} />
}
