import { MortiseError } from '@mortise/core/lib/errors'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button, type Action } from '../components/Button'
import { Drawing } from '../components/Drawing'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { Interstitial } from '../components/Interstitial'
import { useApp } from '../hooks/useApp'

export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation()
  const app = useApp()

  /** With nothing to go back to, Search still reaches every item, and Settings a backup. */
  function waysOn(): Action[] {
    if (navigation.canGoBack()) return [{ label: 'Go back', onPress: navigation.goBack }]
    if (app.state.get().phase !== 'unlocked') return []
    return (['Search', 'Settings'] as const).map((name) => ({
      label: name,
      onPress: () => navigation.navigate(name),
    }))
  }

  return (
    <ErrorBoundary
      fallback={(error, retry) => <Crashed error={error} onRetry={retry} ways={waysOn()} />}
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

type CrashedProps = { error: unknown; onRetry: () => void; ways?: Action[] }

function Crashed({ error, onRetry, ways = [] }: CrashedProps): ReactNode {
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
          {ways.map((way, index) => (
            <Button key={way.label} {...way} kind={index > 0 ? 'secondary' : 'primary'} />
          ))}
          <Button
            label="Try again"
            kind={ways.length > 0 ? 'plain' : 'primary'}
            onPress={onRetry}
          />
        </>
      }
    />
  )
}
