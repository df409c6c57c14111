import type { OutsideFile } from '@mortise/core/ports/disk'
import type { ComponentType, Ref } from 'react'

export type HtmlViewProps = {
  /** A whole local page with its own content security policy. The view loads nothing else. */
  html: string
  label: string
  /** The page calls `window.ReactNativeWebView.postMessage(text)`. */
  onMessage: (text: string) => void
}

/** `uri` is a scratch file's, or for an image a `data:` address. Views cache nothing on disk. */
export type FileViewProps = { uri: string; label: string; onError: () => void }

export type ImageViewProps = FileViewProps & {
  fit: 'contain' | 'cover'
  /** Tells the upright picture's width over its height, once it has loaded. */
  onShape?: (aspectRatio: number) => void
}

export type PdfViewProps = FileViewProps & {
  password?: string
  /** Called instead of `onError` when the password is missing or wrong. */
  onLocked?: () => void
}

/** Of each date only the local calendar day counts. */
export type DayPickerProps = { value: Date; onChange: (picked: Date) => void; onClose: () => void }

export type CameraHandle = { capture(): Promise<OutsideFile> }

/** The views that only a device can draw, handed in beside the platform. */
export type DeviceViews = {
  Html: ComponentType<HtmlViewProps>
  Pdf: ComponentType<PdfViewProps>
  Image: ComponentType<ImageViewProps>
  Video: ComponentType<FileViewProps>
  Audio: ComponentType<FileViewProps>
  /** The system's preview of Office and iWork files. Null where there is none. */
  Document: ComponentType<FileViewProps> | null
  /** A viewfinder that fills its parent. The screen draws the controls. */
  Camera: ComponentType<{ ref: Ref<CameraHandle> }>
  /** A viewfinder that reports each QR code it reads. */
  CodeScanner: ComponentType<{ onCode: (text: string) => void }>
  /** The system's calendar, open while mounted: in place, or as a dialog that calls `onClose`. */
  DayPicker: ComponentType<DayPickerProps>
}
