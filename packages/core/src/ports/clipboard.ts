export type CopyOptions = {
  /** Keeps the copy out of Universal Clipboard. */
  localOnly: boolean
  /** Lets the system clear it while the app is suspended. Null never does. */
  clearAfterMs: number | null
}

export interface Clipboard {
  write(text: string, options: CopyOptions): Promise<void>
  /** Only for a paste that the user asked for, since the system may prompt. */
  read(): Promise<string>
  /** Whether the last `write`, of this text, is still there. Null when the system won't say. */
  holds(text: string): Promise<boolean | null>
  clear(): Promise<void>
}
