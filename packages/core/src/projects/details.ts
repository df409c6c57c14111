import { project } from '../entities/project'
import { addMembers, type MemberSet } from './members'

/** What the project editor holds. */
export type ProjectDetails = {
  name: string
  tags: string[]
  /** Each as owner/name. */
  repos: string[]
  /** The id of the stored cover's attachment. */
  cover: string | null
  /** From `scaleCover`, to take the place of `cover`. */
  picture: string | null
}

export type DetailErrors = Partial<Record<'name' | MemberSet, string>>

/** What Save would write, or why it can't. A tag or repository that is typed and not yet added counts. */
export function reviewDetails(
  details: ProjectDetails,
  typed: Record<MemberSet, string>,
): { details: ProjectDetails; errors: DetailErrors } {
  const tags = addMembers('tags', details.tags, typed.tags)
  const repos = addMembers('repos', details.repos, typed.repos)
  return {
    details: { ...details, tags: tags.members, repos: repos.members },
    errors: {
      name: project.fields.name.schema.safeParse(details.name).error?.issues[0]?.message,
      tags: tags.error ?? undefined,
      repos: repos.error ?? undefined,
    },
  }
}
