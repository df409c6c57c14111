import { useMemo, useReducer, type ReactNode } from 'react'
import { WebView } from 'react-native-webview'
import type { HtmlViewProps } from '../../deviceViews'
import { fill } from './fill'

// An address outside this list would be opened in the browser without asking `isOwnPage`.
const EVERY_ORIGIN = ['*']

const isOwnPage = ({ url }: { url: string }): boolean => url === 'about:blank'

export function HtmlView({ html, label, onMessage }: HtmlViewProps): ReactNode {
  const source = useMemo(() => ({ html }), [html])
  // The system may end the page's process to free memory, which leaves the view blank for good.
  const [life, restart] = useReducer((count: number) => count + 1, 0)
  return (
    <WebView
      key={life}
      aria-label={label}
      source={source}
      style={fill}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      incognito
      cacheEnabled={false}
      domStorageEnabled={false}
      saveFormDataDisabled
      allowFileAccess={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      dataDetectorTypes={['none']}
      fraudulentWebsiteWarningEnabled={false}
      webviewDebuggingEnabled={false}
      indicatorStyle="white"
      nestedScrollEnabled
    />
  )
}
