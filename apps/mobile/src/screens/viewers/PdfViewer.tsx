import { useState, type ReactNode } from 'react'
import type { FileViewProps } from '../../deviceViews'
import { useDeviceViews } from '../../hooks/useApp'
import { PasswordPrompt } from './PasswordPrompt'
import { Stage } from './Stage'

export function PdfViewer(file: FileViewProps): ReactNode {
  const { Pdf } = useDeviceViews()
  const [password, setPassword] = useState<string>()
  const [locked, setLocked] = useState(false)

  if (locked) {
    return (
      <PasswordPrompt
        title="This PDF has a password"
        message="Enter it to read the document. It isn’t kept."
        lastTried={password}
        error="Wrong password"
        progress={null}
        onSubmit={(typed) => {
          setPassword(typed)
          setLocked(false)
        }}
      />
    )
  }
  return (
    <Stage>
      <Pdf {...file} password={password} onLocked={() => setLocked(true)} />
    </Stage>
  )
}
