import type { LucideIcon } from 'lucide-react-native'
import KeyRound from 'lucide-react-native/icons/key-round'
import Link from 'lucide-react-native/icons/link'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ComponentType } from 'react'
import { FilesTab } from '../files/FilesTab'
import { LinksTab } from '../links/LinksTab'
import { NotesTab } from '../notes/NotesTab'
import { SecretsTab } from '../secrets/SecretsTab'

export type TabName = 'Secrets' | 'Notes' | 'Files' | 'Links'

/** A body says what its Add button does with `useTabBar`. */
type Tab = { name: TabName; icon: LucideIcon; Body: ComponentType<{ projectId: string }> }

export const TABS: readonly Tab[] = [
  { name: 'Secrets', icon: KeyRound, Body: SecretsTab },
  { name: 'Notes', icon: NotebookText, Body: NotesTab },
  { name: 'Files', icon: Paperclip, Body: FilesTab },
  { name: 'Links', icon: Link, Body: LinksTab },
]
