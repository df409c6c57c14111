import type { Vault } from '@mortise/core/app/vault'
import { useRef, useState } from 'react'
import type { Scope } from '../lib/watchChanges'
import { useQuery } from './useQuery'
import { useFailure } from './useToast'
import { useVault } from './useVault'

type Page<Item, Cursor> = { items: readonly Item[]; next: Cursor | null }

/** `useQuery` for a long list. `loadMore` reads one page, and a refresh reads as far as the user has got. */
export function usePages<Item, Cursor>(
  read: (vault: Vault, cursor?: Cursor) => Page<Item, Cursor>,
  inputs: readonly unknown[],
  scope?: Scope,
): { items: readonly Item[]; complete: boolean; loadMore: () => void } {
  type Run = Page<Item, Cursor> & { pages: number }
  const vault = useVault()
  const showFailure = useFailure()
  const reached = useRef(1)

  function extend(run: Run, pages: number): Run {
    const items = [...run.items]
    let { next } = run
    for (let count = run.pages; count < pages && next !== null; count++) {
      const page = read(vault, next)
      items.push(...page.items)
      next = page.next
    }
    return { items, next, pages }
  }

  const fresh = useQuery(() => extend({ ...read(vault), pages: 1 }, reached.current), inputs, scope)
  const [longer, setLonger] = useState<{ from: Run; run: Run } | null>(null)
  const shown = longer?.from === fresh ? longer.run : fresh

  return {
    items: shown.items,
    complete: shown.next === null,
    loadMore() {
      if (shown.next === null) return
      try {
        const run = extend(shown, shown.pages + 1)
        reached.current = run.pages
        setLonger({ from: fresh, run })
      } catch (error) {
        showFailure(error)
      }
    },
  }
}
