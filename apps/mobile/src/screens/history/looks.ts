import type { Entity } from '@mortise/core/entities/entities'
import type { ItemAction } from '@mortise/core/history/describe'
import type { LucideIcon } from 'lucide-react-native'
import File from 'lucide-react-native/icons/file'
import Folder from 'lucide-react-native/icons/folder'
import Image from 'lucide-react-native/icons/image'
import KeyRound from 'lucide-react-native/icons/key-round'
import Link from 'lucide-react-native/icons/link'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash'
import type { Tone } from '../../styles/tokens'

export const ACTION_LOOKS: Record<ItemAction, { label: string; icon: LucideIcon; tone: Tone }> = {
  created: { label: 'Added', icon: Plus, tone: 'success' },
  changed: { label: 'Changed', icon: Pencil, tone: 'accent' },
  deleted: { label: 'Deleted', icon: Trash, tone: 'danger' },
  restored: { label: 'Restored', icon: RotateCcw, tone: 'success' },
}

/** To spread on an item's `Row`. */
export const ENTITY_LOOKS: Record<Entity, { icon: LucideIcon; mono?: true }> = {
  project: { icon: Folder },
  secret: { icon: KeyRound, mono: true },
  note: { icon: NotebookText },
  link: { icon: Link },
  file: { icon: File },
  attachment: { icon: Image },
}
