import { splitAddress, type Address } from './address'

export type LinkTarget = {
  kind: 'repo' | 'appStore' | 'web'
  /** owner/repo, an app's name, or a host and path. Never a login or a query, which may be secret. */
  label: string
  /** The http or https address to open. Null for anything else. */
  href: string | null
}

const GITHUB = ['github.com', 'www.github.com']
const APP_STORE = ['apps.apple.com', 'itunes.apple.com', 'geo.itunes.apple.com']
const CLONE =
  /^(?:git@github\.com:|(?:(?:git\+)?ssh:\/\/git@|git:\/\/|git\+https:\/\/)github\.com\/)/i
const OTHER_CLONE = /^git@([\w.-]+):([\w./-]{1,200}?)(?:\.git)?$/
const REPOSITORY = /^\/([a-z\d][\w-]{0,38})\/(?!\.+(?:\/|$))([\w.-]{1,100}?)(?:\.git)?(?:\/|$)/i
/** GitHub's own pages, which stand where an owner's name would. */
const NOT_AN_OWNER =
  /^(?:about|account|advisories|apps|codespaces|collections|enterprises?|features|login|marketplace|notifications|organizations|orgs|settings|sponsors|topics|trending|users)$/i
const CLIMBS = /\/(?:\.|%2e){2}(?:\/|$)|\\/i
const ON_OWN_NETWORK = /^(?:localhost|[\d.]+|\[.*\])$|\.(?:local|localhost)$/
const LABEL_LENGTH = 80

export function recogniseLink(typed: string): LinkTarget {
  const text = typed.trim().replace(CLONE, 'https://github.com/')
  if (OTHER_CLONE.test(text))
    return { kind: 'web', label: text.replace(OTHER_CLONE, '$1/$2'), href: null }
  const address = splitAddress(text)
  const href = address && hrefOf(text, address)
  if (!address || !href) return { kind: 'web', label: address?.host ?? 'Link', href: null }

  const { user, host, port, path } = address
  if (user === null && port === '' && !CLIMBS.test(path)) {
    const [, owner, name] = (GITHUB.includes(host) && REPOSITORY.exec(path)) || []
    if (owner && !NOT_AN_OWNER.test(owner)) {
      const label = `${owner}/${name}`
      return { kind: 'repo', label, href: href.replace(`${label}.git`, label) }
    }
    if (APP_STORE.includes(host) && path.includes('/app/'))
      return { kind: 'appStore', label: appName(path), href }
  }
  const site = host.replace(/^www\./, '') + (port && `:${port}`)
  const page = site + readable(path).replace(/\/$/, '')
  return { kind: 'web', label: page.length > LABEL_LENGTH ? site : page, href }
}

/** owner/repo, from that shorthand or from any address of the repository. */
export function repositoryName(typed: string): string | null {
  const text = typed.trim()
  const { kind, label } = recogniseLink(
    /^[\w-]+\/[\w.-]+\/?$/.test(text) ? repositoryAddress(text) : text,
  )
  return kind === 'repo' ? label : null
}

/** What follows owner/repo in a repository's address, such as "pull/7". */
export function repositoryPage(href: string): string {
  return readable(splitAddress(href)?.path ?? '')
    .split('/')
    .filter(Boolean)
    .slice(2)
    .join('/')
}

export function repositoryAddress(name: string): string {
  return `https://github.com/${name}`
}

function hrefOf(text: string, { scheme, user, host }: Address): string | null {
  const rest = text.slice(scheme.length).replaceAll(' ', '%20')
  if (scheme !== '') return scheme === 'http' || scheme === 'https' ? scheme + rest : null
  if (user !== null) return null
  if (ON_OWN_NETWORK.test(host)) return `http://${rest}`
  return /^[^.]+\.[^.]/.test(host) ? `https://${rest}` : null
}

function appName(path: string): string {
  const slug = /\/app\/([^/]+)\/id\d/.exec(path)?.[1]
  const words = readable(slug ?? '')
    .split('-')
    .filter(Boolean)
  return words.map((word) => word[0]!.toUpperCase() + word.slice(1)).join(' ') || 'App Store'
}

function readable(path: string): string {
  try {
    return decodeURI(path)
  } catch {
    return path
  }
}
