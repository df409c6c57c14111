import { countOf } from '@mortise/core/lib/words'
import { FormatError } from '@mortise/formats/errors'
import { rowsHtml } from '@mortise/formats/html/table'
import type { SqliteFile } from '@mortise/formats/sqlite'
import { pagesOf } from '@mortise/formats/sqlitePages'
import { grouped } from '@mortise/formats/words'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left'
import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import { useMemo, useState, type ReactNode } from 'react'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { HtmlViewer } from './HtmlViewer'
import { CantRead } from './unopened'

type Props = { database: SqliteFile; table: string; onShare(): void }

export function TableRows({ database, table, onShare }: Props): ReactNode {
  const [index, setIndex] = useState(0)
  const read = useMemo(() => pagesOf(database, table), [database, table])
  const page = useMemo(() => {
    try {
      return read(index)
    } catch (error) {
      if (error instanceof FormatError) return error
      throw error
    }
  }, [read, index])
  if (page instanceof FormatError) return <CantRead cause={page.message} onShare={onShare} />

  const { offset, rows, total, last } = page
  const range = `${grouped(offset + 1)}–${grouped(offset + rows.length)} of ${grouped(total)}`
  const turn = (to: number) => ({
    disabled: to === index || to < 0 || to > last,
    onPress: () => setIndex(to),
  })
  const position = (
    <Text aria-live="polite" variant="subtitle" tone="secondary" centered style={{ flexShrink: 1 }}>
      {last > 0 ? range : countOf(total, 'row')}
    </Text>
  )
  const pager = (
    <>
      <IconButton icon={ChevronsLeft} label="First page" {...turn(0)} />
      <IconButton icon={ChevronLeft} label="Previous page" {...turn(index - 1)} />
      {position}
      <IconButton icon={ChevronRight} label="Next page" {...turn(index + 1)} />
      <IconButton icon={ChevronsRight} label="Last page" {...turn(last)} />
    </>
  )
  return (
    <HtmlViewer
      label={table}
      contents={page}
      render={rowsHtml}
      controls={last > 0 ? pager : position}
    />
  )
}
