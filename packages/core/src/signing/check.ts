import { titleOf, type Item } from '../log/item'
import type { VaultContext } from '../vault/context'

export type SigningFile = {
  id: string
  projectId: string
  name: string
  type: string
  projectName: string
  /** Null for a .p12 that hasn't been opened. */
  expiresAt: number | null
}

/** Best first: an identity can sign, and a certificate alone can't. */
const HOLDINGS = ['withPrivateKey', 'certificateOnly', 'missing'] as const

export type Holding = (typeof HOLDINGS)[number]

export type ProfileCheck = {
  /** The best of its certificates, since any one of them can sign. */
  holding: Holding
  /** In the profile's order. `sha256` matches the certificates that its viewer shows. */
  certificates: {
    sha256: string
    holding: Holding
    files: (SigningFile & { withPrivateKey: boolean })[]
  }[]
  /** Identities whose password was never given, any of which may hold what is missing. */
  unopened: SigningFile[]
}

/** Looks across all projects, at the summaries recorded with files, so that no file is opened. */
export type SigningCheck = {
  ofProfile(id: string): ProfileCheck
  /** The profiles that name a certificate of this certificate file or identity, soonest expiry first. */
  dependentProfiles(id: string): SigningFile[]
}

type File = Item<'file'>

export function createSigningCheck({ log }: VaultContext): SigningCheck {
  const projectOf = (file: File): Item<'project'> => log.items.get('project', file.projectId)
  const certificatesOf = (file: File): string[] => file.values.signing?.certificates ?? []

  function held(...types: string[]): File[] {
    // By project, since those lists read again only what has changed.
    return log.items
      .ids('project')
      .flatMap((projectId) => log.items.list('file', projectId))
      .filter(({ values }) => types.includes(values.content.type) && !values.removed)
  }

  const describe = (file: File): SigningFile => ({
    id: file.id,
    projectId: file.projectId,
    name: titleOf(file),
    type: file.values.content.type,
    projectName: titleOf(projectOf(file)),
    expiresAt: file.values.signing?.expiresAt ?? null,
  })

  return {
    ofProfile(id) {
      const candidates = held('cert', 'p12')
      const certificates = certificatesOf(log.items.get('file', id)).map((sha256) => {
        const files = candidates
          .filter((file) => certificatesOf(file).includes(sha256))
          .map((file) => ({
            ...describe(file),
            withPrivateKey: file.values.signing!.withPrivateKey.includes(sha256),
          }))
          .sort((a, b) => Number(b.withPrivateKey) - Number(a.withPrivateKey))
        const holdings = files.map((file) =>
          file.withPrivateKey ? 'withPrivateKey' : 'certificateOnly',
        )
        return { sha256, files, holding: best(holdings) }
      })
      return {
        certificates,
        holding: best(certificates.map((certificate) => certificate.holding)),
        unopened: candidates
          .filter(({ values }) => values.content.type === 'p12' && !values.signing)
          .map(describe),
      }
    },

    dependentProfiles(id) {
      const own = certificatesOf(log.items.get('file', id))
      return held('profile')
        .filter((profile) => certificatesOf(profile).some((sha256) => own.includes(sha256)))
        .map(describe)
        .sort((a, b) => a.expiresAt! - b.expiresAt!)
    },
  }
}

function best(holdings: readonly Holding[]): Holding {
  return HOLDINGS.find((holding) => holdings.includes(holding)) ?? 'missing'
}
