import { repositoryPage, type LinkTarget } from '@mortise/formats/links/recognise'

export const LINK_SECTIONS = { repo: 'Repositories', appStore: 'App Store', web: 'Links' }

const KINDS = { repo: 'GitHub repository', appStore: 'App Store page', web: 'Web page' }

/** Where a link leads, without repeating its title. */
export function destination({ kind, label, href }: LinkTarget, title: string): string {
  if (!href) return 'Copy only: not a web address'
  const page = kind === 'repo' ? repositoryPage(href) : ''
  return (label === title ? KINDS[kind] : label) + (page && ` · ${page}`)
}
