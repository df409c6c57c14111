import { useNavigation } from '@react-navigation/native'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import { useEffect, useEffectEvent, type ComponentProps, type ReactNode } from 'react'
import type { Action } from '../../components/Button'
import { Progress } from '../../components/Progress'
import { ScrollBody } from '../../components/ScrollBody'
import { EmptyState } from '../../components/states'
import { useSlow } from '../../hooks/useSlow'
import { useArrival } from '../files/useArrival'

export function StillOpening({ fraction }: { fraction: number | undefined }): ReactNode {
  const navigation = useNavigation()
  if (!useSlow(true)) return null
  return (
    <ScrollBody>
      <Progress label="Reading the file" fraction={fraction} onCancel={() => navigation.goBack()} />
    </ScrollBody>
  )
}

export function Problem(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollBody>
      <EmptyState pose="askew" {...props} />
    </ScrollBody>
  )
}

export function CantRead({ cause, onShare }: { cause: string; onShare(): void }): ReactNode {
  return (
    <Problem
      title="Can’t read this file"
      message={`${cause} The vault keeps it exactly as it was added.`}
      action={{ label: 'Share', onPress: onShare }}
    />
  )
}

type NotArrivedProps = { fileId: string; message: string; retry: Action }

/** Opens the file by itself once it is here. */
export function NotArrived({ fileId, message, retry }: NotArrivedProps): ReactNode {
  const arrival = useArrival(fileId)
  const arriving = arrival.state === 'arriving'
  const reopen = useEffectEvent(retry.onPress)
  useEffect(() => {
    if (!arriving) reopen()
  }, [arriving])

  return (
    <ScrollBody>
      {arriving && arrival.fraction > 0 && (
        <Progress label="Arriving" fraction={arrival.fraction} />
      )}
      <EmptyState
        pose="missing"
        icon={CloudDownload}
        title="Not arrived yet"
        message={message}
        action={retry}
      />
    </ScrollBody>
  )
}
