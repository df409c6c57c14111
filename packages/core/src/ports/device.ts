import type { OutsideFile } from './disk'

export type DeviceInfo = { name: string; system: 'ios' | 'android' }

export type Presence = 'active' | 'inactive' | 'background'

export interface AppPresence {
  current(): Presence
  subscribe(listener: (presence: Presence) => void): () => void
}

export interface Network {
  subscribe(listener: (online: boolean) => void): () => void
}

/** Settings local to the device. Nothing from the vault goes in here. */
export interface Preferences {
  get(name: string): Promise<string | null>
  set(name: string, value: string): Promise<void>
}

/** A dismissed picker gives no files. */
export interface Pickers {
  documents(options: { multiple: boolean }): Promise<OutsideFile[]>
  photos(options: { multiple: boolean }): Promise<OutsideFile[]>
}

export interface Sharing {
  /** Resolves when the sheet has closed, with false when the user dismissed it. */
  shareFile(file: { uri: string; name: string; mime: string }): Promise<boolean>
  openUrl(url: string): Promise<void>
  /** Files that other apps have shared to Mortise since the last call. */
  takeIncoming(): Promise<OutsideFile[]>
}

/** Fractions of the upright image, from its top left corner. */
export type CropBox = { x: number; y: number; width: number; height: number }

export const UNCROPPED: CropBox = { x: 0, y: 0, width: 1, height: 1 }

export interface Images {
  /** An upright JPEG without metadata, cropped, then scaled down to fit `maxSide` pixels. */
  toJpeg(file: OutsideFile, options: { maxSide: number; crop?: CropBox }): Promise<OutsideFile>
}

export interface CameraAccess {
  /** Prompts the first time. False when denied or when there is no camera. */
  request(): Promise<boolean>
  /** The system's scanner, which gives cropped pages. Null where there is none. */
  scanPages: (() => Promise<OutsideFile[]>) | null
}

export type Reminder = { at: number; title: string; body: string }

export interface Reminders {
  /** Prompts the first time. */
  request(): Promise<boolean>
  /** The system's settings for the app, where a refusal is taken back. */
  openSettings(): Promise<void>
  replaceAll(reminders: readonly Reminder[]): Promise<void>
}
