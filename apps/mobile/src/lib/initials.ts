/** Of the first two words, where "billing-api" and "BillingApi" are two words as well. */
export function initialsOf(name: string): string {
  const spaced = name.replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2')
  const firsts = Array.from(
    spaced.matchAll(/([\p{L}\p{N}]\p{M}*)[\p{L}\p{N}\p{M}'’]*/gu),
    (word) => word[1],
  )
  return firsts.slice(0, 2).join('').toUpperCase() || (Array.from(name)[0] ?? '?')
}
