import { useCallback, useEffect, useState } from 'react'
import { useVault } from '../../hooks/useVault'
import { useConcealing } from './useConcealing'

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
export function useMarks(): Marks {
  const vault = useVault()
  const [revealed, setRevealed] = useConcealing(NONE)
  const [selected, setSelected] = useState<Ids | null>(null)
  const selecting = selected !== null

  // A selection ends when it has been moved, copied or deleted, and outlasts a Cancel.
  useEffect(
    () =>
      vault.subscribe(({ local, items }) => {
        if (local && items.some(({ entity }) => entity === 'secret')) setSelected(null)
      }),
    [vault],
  )

  return {
    selecting,
    ids: selected ?? revealed,
    toggle: useCallback(
      (id) => {
        if (selecting) setSelected((ids) => ids && toggled(ids, id))
        else setRevealed((ids) => toggled(ids, id))
      },
      [selecting, setRevealed],
    ),
    select(ids) {
      setRevealed(NONE)
      setSelected(ids && new Set(ids))
    },
  }
}

function toggled(ids: Ids, id: string): Ids {
  const next = new Set(ids)
  if (!next.delete(id)) next.add(id)
  return next
}
