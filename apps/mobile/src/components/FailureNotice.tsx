import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { Notice } from './Notice'

/** For a failure that belongs to no one field. A screen reader speaks it as it appears. */
export function FailureNotice({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(message)
  return (
    <View role="alert">
      <Notice tone="danger" title={title} message={message} />
    </View>
  )
}
