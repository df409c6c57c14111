export type Log = (event: string, details?: Record<string, string | number | undefined>) => void

export const logToConsole: Log = (event, details) =>
  console.log(JSON.stringify({ time: new Date().toISOString(), event, ...details }))

/** The message alone: a driver's error object also carries its whole statement. */
export function describeError(error: unknown): string {
  const { code, message } = error as { code?: string; message?: string }
  return message || code || String(error)
}
