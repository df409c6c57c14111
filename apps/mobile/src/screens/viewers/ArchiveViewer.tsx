import { countOf } from '@mortise/core/lib/words'
import type { Archive } from '@mortise/formats/archive/archive'
import type { ArchiveEntry } from '@mortise/formats/archive/entry'
import ArchiveBox from 'lucide-react-native/icons/archive'
import File from 'lucide-react-native/icons/file'
import FileSymlink from 'lucide-react-native/icons/file-symlink'
import Folder from 'lucide-react-native/icons/folder'
import type { ReactNode } from 'react'
import { Row } from '../../components/Row'
import { useCopy } from '../../hooks/useCopy'
import { fileSize, shortDate } from '../../lib/wording'
import { FilteredList } from './FilteredList'
import { Problem } from './unopened'

const ICONS = { file: File, folder: Folder, link: FileSymlink }

const LONGEST_FOLDER = 1000

const pathOf = (entry: ArchiveEntry): string => entry.path

export function ArchiveViewer({ archive: { entries } }: { archive: Archive }): ReactNode {
  if (entries.length === 0)
    return (
      <Problem pose="empty" icon={ArchiveBox} title="Empty archive" message="It holds no files." />
    )
  return (
    <FilteredList
      items={entries}
      textOf={pathOf}
      summary={summaryOf(entries)}
      filterLabel="Find in this archive"
      noMatch="No path in this archive has that in it."
      renderRow={(entry) => <EntryRow entry={entry} />}
    />
  )
}

function EntryRow({ entry: { path, kind, size, modifiedAt } }: { entry: ArchiveEntry }): ReactNode {
  const copy = useCopy()
  const what = { file: fileSize(size), folder: 'Folder', link: 'Link' }[kind]
  const nameAt = path.lastIndexOf('/', path.length - 2) + 1
  const facts = modifiedAt === null ? what : `${what} · ${shortDate(modifiedAt)}`
  return (
    <Row
      icon={ICONS[kind]}
      label={path.slice(nameAt) || path}
      detail={nameAt > 0 ? `${path.slice(0, Math.min(nameAt, LONGEST_FOLDER))}\n${facts}` : facts}
      accessibilityHint="Copies its path"
      onPress={() => copy('the path', path)}
    />
  )
}

function summaryOf(entries: ArchiveEntry[]): string {
  const files = entries.filter(({ kind }) => kind !== 'folder')
  const size = files.reduce((sum, file) => sum + file.size, 0)
  return `${countOf(files.length, 'file')}, ${fileSize(size)} if unpacked`
}
