import { viewOf } from '../source'
import { children, octets, oid, tagOf, text, type Der } from './der'
import { NAME_PARTS } from './oids'

export type Field = { label: string; value: string }

/** Most specific first, as people read a name. */
export function nameFields(name: Der): Field[] {
  const fields = children(name)
    .flatMap(children)
    .map((attribute) => {
      const [id, value] = children(attribute)
      return { label: NAME_PARTS[oid(id)] ?? 'Other', value: text(value) }
    })
  return fields.sort((a, b) => rank(a) - rank(b))
}

const LEADING = ['Common name', 'Organization', 'Organizational unit', 'Email']

function rank({ label }: Field): number {
  return LEADING.includes(label) ? LEADING.indexOf(label) : LEADING.length
}

const USER_PRINCIPAL_NAME = '1.3.6.1.4.1.311.20.2.3'

export function alternativeName(name: Der): Field[] {
  switch (tagOf(name)) {
    case 0: {
      const [id, value] = children(name)
      if (oid(id) !== USER_PRINCIPAL_NAME) return []
      return [{ label: 'User principal name', value: text(children(value)[0]) }]
    }
    case 1:
      return [{ label: 'Email', value: text(name) }]
    case 2:
      return [{ label: 'DNS name', value: text(name) }]
    case 4: {
      const parts = nameFields(children(name)[0]).map(({ value }) => value)
      return [{ label: 'Directory name', value: parts.join(', ') }]
    }
    case 6:
      return [{ label: 'URI', value: text(name) }]
    case 7:
      return [{ label: 'IP address', value: ipAddress(octets(name)) }]
    default:
      return []
  }
}

function ipAddress(bytes: Uint8Array): string {
  if (bytes.length !== 16) return bytes.join('.')
  const view = viewOf(bytes)
  const full = Array.from({ length: 8 }, (_, at) => view.getUint16(at * 2).toString(16)).join(':')
  const [longest] = (full.match(/\b0(:0)+\b/g) ?? []).sort((a, b) => b.length - a.length)
  return longest ? full.replace(new RegExp(`(^|:)${longest}(:|$)`), '::') : full
}
