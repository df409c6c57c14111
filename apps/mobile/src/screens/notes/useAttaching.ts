import type { PictureKind } from '@mortise/core/notes/images'
import type { OutsideFile } from '@mortise/core/ports/disk'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useEffect, useEffectEvent } from 'react'
import { Keyboard } from 'react-native'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useJob } from '../../hooks/useJob'
import { useSheets } from '../../hooks/useSheets'
import { useToast } from '../../hooks/useToast'
import { useVault } from '../../hooks/useVault'
import type { ScreenProps } from '../../stacks/routeTypes'
import { handOver } from './capture/usePictures'
import { draftName, type PlaceInNote } from './place'
import type { MarkdownField } from './useMarkdownField'

export type Attaching = Record<PictureKind | 'sketch', () => void> &
  Pick<ReturnType<typeof useJob>, 'progress'>

/** The toolbar's three ways to add an image, from the tap until it is in the text. */
export function useAttaching(
  { navigation, route }: ScreenProps<'NoteEditor'>,
  field: MarkdownField,
): Attaching {
  const { projectId, noteId, added } = route.params
  const vault = useVault()
  const { pickers } = useApp().device
  const sheets = useSheets()
  const toast = useToast()
  const { run } = useAction()
  const { start, progress } = useJob()
  const place = (): PlaceInNote => ({ projectId, noteId, at: field.cursor() })

  function store(kind: PictureKind, files: OutsideFile[]): void {
    if (files.length === 0) return
    const pictures = files.map((file) => ({ file }))
    start((job) => vault.notes.addPictures(projectId, kind, pictures, job), field.insert)
  }

  function capture(kind: PictureKind): void {
    Keyboard.dismiss()
    run(
      () => vault.notes.acquire(kind),
      (source) => {
        if (source.from === 'viewfinder')
          return navigation.navigate('Capture', { ...place(), kind, camera: true })
        if (source.from === 'scanner') return store(kind, source.files)
        if (kind === 'scan' && source.files.length > 0) {
          handOver(vault, source.files)
          return navigation.navigate('Capture', { ...place(), kind, camera: false })
        }
        toast({
          tone: 'accent',
          message: 'Mortise can’t use the camera',
          detail: 'You can allow it in the system’s settings.',
        })
        store(kind, source.files)
      },
    )
  }

  function sketch(): void {
    Keyboard.dismiss()
    navigation.navigate('Sketch', place())
  }

  const receive = useEffectEvent(({ images, at }: NonNullable<typeof added>) => {
    field.insert(images, at)
    navigation.setParams({ added: undefined })
  })
  useEffect(() => {
    if (added) receive(added)
  }, [added])

  // A launch after a kill reopens one screen, which may be this one and not the sketch above it.
  const resumeSketch = useEffectEvent(() => {
    if (navigation.isFocused() && vault.drafts.get(draftName('sketch', route.params))) sketch()
  })
  useEffect(() => resumeSketch(), [])

  return {
    progress,
    sketch,
    scan: () => capture('scan'),
    photo: () =>
      sheets.actions({
        title: 'Add a photo',
        actions: [
          { label: 'Take a photo', icon: Camera, onPress: () => capture('photo') },
          {
            label: 'Choose from library',
            icon: Images,
            onPress: () =>
              run(
                () => pickers.photos({ multiple: true }),
                (files) => store('photo', files),
              ),
          },
        ],
      }),
  }
}
