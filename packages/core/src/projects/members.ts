import { repositoryName } from '@mortise/formats/links/recognise'
import type { ItemRef } from '../entities/entities'
import { MortiseError } from '../lib/errors'
import { setMember, type Base, type Edit } from '../log/edits'

export type MemberSet = 'tags' | 'repos'

/** With an error, to show beside the input, `members` is as it was. */
export type Addition = { members: string[]; error: string | null }

const RULES = {
  tags: { read: tagName, error: 'A tag can have at most 40 characters.' },
  repos: {
    read: repositoryName,
    error: 'Enter a GitHub repository as owner/name, or paste its address.',
  },
}

/** In lower case, so that “iOS” and “ios” are one tag even when two devices add them unaware. */
export function tagName(typed: string): string | null {
  const tag = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
  return Array.from(tag).length <= 40 ? tag : null
}

/** Adds what was typed or pasted, which may be several between commas, to an editor's list. */
export function addMembers(set: MemberSet, present: readonly string[], typed: string): Addition {
  const members = [...present]
  for (const part of typed.split(/[,，、\n]/)) {
    const member = part.trim() && RULES[set].read(part)
    if (member === null) return { members: [...present], error: RULES[set].error }
    if (member && !members.some((other) => other.toLowerCase() === member.toLowerCase()))
      members.push(member)
  }
  return { members, error: null }
}

/** Only what the user added and removed, so that a member that synced in meanwhile stays. */
export function memberEdits(
  project: ItemRef<'project'>,
  set: MemberSet,
  before: readonly string[],
  wanted: readonly string[] = before,
  base?: Base,
): Edit[] {
  const kept = before.filter((text) => wanted.includes(text))
  const { members, error } = addMembers(
    set,
    kept,
    wanted.filter((text) => !kept.includes(text)).join(),
  )
  if (error) throw new MortiseError('invalid', error)
  return [
    ...members.filter((text) => !before.includes(text)).map((text) => ({ text, present: true })),
    ...before.filter((text) => !members.includes(text)).map((text) => ({ text, present: false })),
  ].map((member) => setMember(project, set, member, base))
}
