import { readContents, type Contents, type ReadOptions } from '@mortise/formats/contents'
import { detectType } from '@mortise/formats/detect'
import { FormatError } from '@mortise/formats/errors'
import type { Certificate } from '@mortise/formats/signing/certificate'
import { bytesSource } from '@mortise/formats/source'
import type { SqliteFile } from '@mortise/formats/sqlite'
import type { Tree } from '@mortise/formats/tree/tree'

type FileReport = { type: string; mime: string; facts: object; error?: string; message?: string }

/** What the viewers would show, in the shape of test/cases/files/expected.json. */
export async function inspectFile(
  bytes: Uint8Array,
  name: string,
  options: ReadOptions,
): Promise<FileReport> {
  const source = bytesSource(bytes)
  const detected = await detectType(source, name)
  try {
    const contents = await readContents(source, { ...detected, name }, options)
    const notice = 'notice' in contents && contents.notice ? { message: contents.notice } : {}
    return { ...detected, facts: factsOf(contents), ...notice }
  } catch (error) {
    if (!(error instanceof FormatError)) throw error
    return { ...detected, facts: {}, error: error.code, message: error.message }
  }
}

function factsOf(contents: Contents): object {
  switch (contents.type) {
    case 'cert':
    case 'p12':
      return certificateFacts(contents.certificates)
    case 'p8': {
      const { key, keyId } = contents
      return { algorithm: key?.algorithm ?? null, curve: key?.curve ?? null, keyId }
    }
    case 'profile':
      return {
        name: contents.name,
        teamId: contents.teamId,
        notAfter: isoSeconds(contents.expiresAt),
        deviceCount: contents.devices.length,
        allDevices: contents.allDevices,
        entitlements: contents.entitlements.map(({ key }) => key),
      }
    case 'json':
    case 'plist': {
      const { tree } = contents
      const keys = tree.kind === 'object' ? tree.entries.map(([key]) => key) : []
      return { keys: [...new Set(keys)].sort(), contains: [...new Set(leaves(tree))] }
    }
    case 'csv': {
      const { delimiter, columns, rows } = contents
      return { delimiter, columns, rows: rows.length, lastRow: rows.at(-1) ?? null }
    }
    case 'sqlite':
      return databaseFacts(contents)
    case 'archive':
      return { format: contents.format, entries: contents.entries.map(({ path }) => path) }
    default:
      return {}
  }
}

function certificateFacts(certificates: Certificate[]): object {
  const [first] = certificates
  if (!first) return { count: 0 }
  return {
    count: certificates.length,
    subjectCN: first.subject.find(({ label }) => label === 'Common name')?.value ?? null,
    notAfter: isoSeconds(first.notAfter),
    sha256Fingerprint: first.sha256,
    algorithm: first.key.algorithm,
  }
}

function databaseFacts({ schema, rowCount, close }: SqliteFile): object {
  try {
    const tables = schema.filter(({ kind }) => kind === 'Table').map(({ name }) => name)
    return { tables, rowCounts: tables.map(rowCount) }
  } finally {
    close()
  }
}

function leaves(tree: Tree): string[] {
  return 'text' in tree ? [tree.text] : tree.entries.flatMap(([, child]) => leaves(child))
}

function isoSeconds(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z')
}
