export type SecretClipboard = {
  /**
   * Copies for this device only, unless `forOtherDevices` lets Universal Clipboard carry it. Gives
   * the seconds until it is cleared, or null for never.
   */
  copy(text: string, options?: { forOtherDevices?: boolean }): Promise<number | null>
  /** Only when the user asks to paste, since the system may prompt. */
  paste(): Promise<string>
}
