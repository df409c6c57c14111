import type { FileType } from '@mortise/formats/detection/types'
import type { LucideIcon } from 'lucide-react-native'
import Archive from 'lucide-react-native/icons/archive'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Award from 'lucide-react-native/icons/award'
import Braces from 'lucide-react-native/icons/braces'
import Database from 'lucide-react-native/icons/database'
import File from 'lucide-react-native/icons/file'
import FileCog from 'lucide-react-native/icons/file-cog'
import FileText from 'lucide-react-native/icons/file-text'
import Film from 'lucide-react-native/icons/film'
import IdCard from 'lucide-react-native/icons/id-card'
import Image from 'lucide-react-native/icons/image'
import KeyRound from 'lucide-react-native/icons/key-round'
import ListTree from 'lucide-react-native/icons/list-tree'
import Table from 'lucide-react-native/icons/table'
import Type from 'lucide-react-native/icons/type'
import type { ReactNode } from 'react'
import { IconTile } from '../../components/IconTile'

const ICONS: Partial<Record<string, LucideIcon>> = {
  cert: Award,
  p12: IdCard,
  p8: KeyRound,
  profile: FileCog,
  pdf: FileText,
  office: FileText,
  image: Image,
  audio: AudioLines,
  video: Film,
  json: Braces,
  plist: ListTree,
  csv: Table,
  sqlite: Database,
  font: Type,
  archive: Archive,
} satisfies Record<Exclude<FileType, 'other'>, LucideIcon>

const FOR_SIGNING = ['cert', 'p12', 'p8', 'profile']

export function FileIcon({ type, mime }: { type: string; mime?: string }): ReactNode {
  const tone = FOR_SIGNING.includes(type) ? 'accent' : 'secondary'
  return <IconTile icon={ICONS[type] ?? (mime === 'text/plain' ? FileText : File)} tone={tone} />
}
