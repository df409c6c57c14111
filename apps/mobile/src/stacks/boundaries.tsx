import { MortiseError } from '@mortise/core/lib/errors'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '../components/Button'
import { Drawing } from '../components/Drawing'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { Interstitial } from '../components/Interstitial'

export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation()
  return (
    <ErrorBoundary
      fallback={(error, retry) => (
        <Crashed
          error={error}
          onRetry={retry}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  )
}

/** For a failure outside any screen. Trying again starts from the first screen. */
export function AppBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary fallback={(error, retry) => <Crashed error={error} onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  )
}

type CrashedProps = { error: unknown; onRetry: () => void; onBack?: () => void }

function Crashed({ error, onRetry, onBack }: CrashedProps): ReactNode {
  return (
    <Interstitial
      picture={<Drawing pose="askew" />}
      title="Can’t show this screen"
      message={
        error instanceof MortiseError
          ? error.message
          : 'Something went wrong while drawing it. Your vault hasn’t changed.'
      }
      actions={
        <>
          {onBack && <Button label="Go back" onPress={onBack} />}
          <Button label="Try again" kind={onBack ? 'plain' : 'primary'} onPress={onRetry} />
        </>
      }
    />
  )
}
