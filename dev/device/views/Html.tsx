import type { HtmlViewProps } from '@mortise/mobile/src/deviceViews'
import { useEffect, useRef, type ReactNode } from 'react'
import { FILL } from './fill'

/** What react-native-webview gives a page. It goes first, ahead of the page's security policy. */
const MESSAGING = `<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>`

export function Html({ html, label, onMessage }: HtmlViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null)

  useEffect(() => {
    const receive = ({ source, data }: MessageEvent<unknown>): void => {
      if (source === frame.current?.contentWindow && typeof data === 'string') onMessage(data)
    }
    window.addEventListener('message', receive)
    return () => window.removeEventListener('message', receive)
  }, [onMessage])

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={MESSAGING + html}
      style={FILL}
    />
  )
}
