import type { DeviceInfo } from '@mortise/core/ports/device'
import { lazy, Suspense, type ComponentType, type ReactNode } from 'react'
import type { DeviceViews } from '../../deviceViews'
import { toPdfUri } from '../files/paths'
import type { Receive } from '../files/scratch'
import { ImageView } from './ImageView'

/** Keeps a library off the launch path, and a view that one system lacks from loading there. */
function onFirstUse<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const View = lazy(async () => ({ default: await load() }))
  return function Deferred(props: Props): ReactNode {
    return (
      <Suspense>
        <View {...props} />
      </Suspense>
    )
  }
}

export function createViews(system: DeviceInfo['system'], receive: Receive): DeviceViews {
  const Viewfinder = onFirstUse(async () => (await import('./Viewfinder')).Viewfinder)
  const Pdf = onFirstUse(async () => (await import('./PdfView')).PdfView)
  return {
    Image: ImageView,
    Html: onFirstUse(async () => (await import('./HtmlView')).HtmlView),
    Pdf: (props) => <Pdf {...props} uri={toPdfUri(props.uri, system)} />,
    Video: onFirstUse(async () => (await import('./MovieView')).MovieView),
    Audio: onFirstUse(async () => (await import('./SoundView')).SoundView),
    Document:
      system === 'ios'
        ? onFirstUse(async () => (await import('./DocumentView')).DocumentView)
        : null,
    Camera: (props) => <Viewfinder {...props} receive={receive} />,
    CodeScanner: onFirstUse(async () =>
      system === 'ios'
        ? (await import('./AppleCodeScanner')).AppleCodeScanner
        : (await import('./AndroidCodeScanner')).AndroidCodeScanner,
    ),
    DayPicker: onFirstUse(async () =>
      system === 'ios'
        ? (await import('./AppleDayPicker')).AppleDayPicker
        : (await import('./AndroidDayPicker')).AndroidDayPicker,
    ),
  }
}
