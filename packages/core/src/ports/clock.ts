export interface Clock {
  /** Wall time in milliseconds. The user can set it to anything. */
  now(): number
  /** Milliseconds from an arbitrary start. Never goes back, but may stand still while the device sleeps. */
  uptime(): number
  /** Returns the function that cancels it. */
  after(delayMs: number, run: () => void): () => void
  /** Lets input and drawing run between slices of long work. */
  breathe(): Promise<void>
}
