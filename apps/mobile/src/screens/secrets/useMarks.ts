import { useCallback, useEffect, useMemo } from 'react'
import { useConcealing } from '../../hooks/useConcealing'
import { useKept } from '../../hooks/useKept'
import { useVault } from '../../hooks/useVault'

type Ids = ReadonlySet<string>

type Marks = {
  selecting: boolean
  /** The selected secrets while selecting, and otherwise the revealed ones. */
  ids: Ids
  toggle: (id: string) => void
  /** Null ends the selection. */
  select(ids: Iterable<string> | null): void
}

const NONE: Ids = new Set()

/** What a tap on a row turns on and off. */
export function useMarks(projectId: string): Marks {
  const vault = useVault()
  const [revealed, setRevealed] = useConcealing(NONE)
  const [kept, setSelected] = useKept<string[] | null>(`selection:${projectId}`, null)
  const selected = useMemo(() => kept && new Set(kept), [kept])
  const selecting = selected !== null

  // A selection ends when it has been moved, copied or deleted, and outlasts a Cancel.
  useEffect(
    () =>
      vault.subscribe(({ local, items }) => {
        if (selecting && local && items.some(({ entity }) => entity === 'secret')) setSelected(null)
      }),
    [vault, selecting, setSelected],
  )

  return {
    selecting,
    ids: selected ?? revealed,
    toggle: useCallback(
      (id) => {
        if (selecting) setSelected((ids) => ids && Array.from(toggled(ids, id)))
        else setRevealed((ids) => toggled(ids, id))
      },
      [selecting, setSelected, setRevealed],
    ),
    select(ids) {
      setRevealed(NONE)
      setSelected(ids && Array.from(ids))
    },
  }
}

function toggled(ids: Iterable<string>, id: string): Ids {
  const next = new Set(ids)
  if (!next.delete(id)) next.add(id)
  return next
}
