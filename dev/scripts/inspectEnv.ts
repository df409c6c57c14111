import { checkEnvSize, readEnv } from '@mortise/formats/env/read'
import { ENV_READERS } from '@mortise/formats/env/spell'
import { writeEnv } from '@mortise/formats/env/write'
import { decodeText } from '@mortise/formats/text'

type EnvReport = {
  entries: Record<string, string>
  skippedLines: number[]
  duplicateKeys: string[]
  /** The file as it would be exported, by reader. */
  exported: Record<string, string>
}

/** Throws `TextError` for a file that the app would refuse. */
export function inspectEnv(bytes: Uint8Array): EnvReport {
  checkEnvSize(bytes.length)
  const { entries, skipped, duplicateKeys } = readEnv(decodeText(bytes))
  return {
    entries: Object.fromEntries(entries),
    skippedLines: skipped.map(({ line }) => line),
    duplicateKeys: Array.from(duplicateKeys),
    exported: Object.fromEntries(
      ENV_READERS.map((reader) => [reader, writeEnv(Array.from(entries), reader).text]),
    ),
  }
}
