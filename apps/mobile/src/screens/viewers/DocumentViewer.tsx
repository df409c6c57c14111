import type { VaultFile } from '@mortise/core/files/files'
import { documentHtml } from '@mortise/formats/html/document'
import type { DocumentPreview } from '@mortise/formats/office/document'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { nameOf } from '../../lib/titles'
import { NoPreview } from './FileFacts'
import { HtmlViewer } from './HtmlViewer'

type Props = { file: VaultFile; preview: DocumentPreview; onShare(): void }

/** Office and iWork, on a system that has no preview of its own. */
export function DocumentViewer({ file, preview, onShare }: Props): ReactNode {
  if (!preview.image && preview.sections.length === 0)
    return <NoPreview file={file} onShare={onShare} />
  return (
    <HtmlViewer
      label={nameOf(file)}
      contents={preview}
      render={documentHtml}
      controls={<Button kind="secondary" icon={Share} label="Open in…" onPress={onShare} />}
    />
  )
}
