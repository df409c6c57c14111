import type { PictureKind } from '@mortise/core/notes/images'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useEffect, useEffectEvent } from 'react'
import { Keyboard } from 'react-native'
import { useAction } from '../../hooks/useAction'
import { useObserved } from '../../hooks/useApp'
import { useJob } from '../../hooks/useJob'
import { useSheets } from '../../hooks/useSheets'
import { useToast } from '../../hooks/useToast'
import { useVault } from '../../hooks/useVault'
import type { ScreenProps } from '../../stacks/routeTypes'
import { draftName, type PlaceInNote } from './place'
import type { MarkdownField } from './useMarkdownField'

export type Attaching = Record<PictureKind | 'sketch' | 'discard', () => void> &
  Pick<ReturnType<typeof useJob>, 'progress'>

/** The toolbar's three ways to add an image, from the tap until it is in the text. */
export function useAttaching(
  { navigation, route }: ScreenProps<'NoteEditor'>,
  field: MarkdownField,
): Attaching {
  const { projectId, noteId, added } = route.params
  const vault = useVault()
  const { pictures } = vault.notes
  const sheets = useSheets()
  const toast = useToast()
  const { run, busy } = useAction()
  const { start, progress } = useJob()
  const place = (): PlaceInNote => ({ projectId, noteId, at: field.cursor() })

  function store(): void {
    if (pictures.get().length > 0)
      start((job) => vault.notes.addPictures(projectId, job), field.insert)
  }

  const review = (kind: PictureKind, camera: boolean): void =>
    navigation.navigate('Capture', { ...place(), kind, camera })

  function capture(kind: PictureKind): void {
    Keyboard.dismiss()
    run(async () => {
      const source = await vault.notes.acquire(kind)
      if (source === 'viewfinder') return review(kind, true)
      if (source === 'scanner') return store()
      if (kind === 'scan' && pictures.get().length > 0) return review(kind, false)
      toast({
        tone: 'accent',
        message: 'Mortise can’t use the camera',
        detail: 'You can allow it in the system’s settings.',
      })
      store()
    })
  }

  // Pictures that a failure, Cancel or a lock left waiting are shown, to be added or discarded.
  const leftOver = useObserved(pictures)[0]?.kind
  const idle = !busy && !progress
  const showLeftOver = useEffectEvent((kind: PictureKind) => {
    if (navigation.isFocused()) review(kind, false)
  })
  useEffect(() => {
    if (leftOver && idle) showLeftOver(leftOver)
  }, [leftOver, idle])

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
    discard() {
      progress?.onCancel()
      pictures.keep([])
    },
    scan: () => capture('scan'),
    photo: () =>
      sheets.actions({
        title: 'Add a photo',
        actions: [
          { label: 'Take a photo', icon: Camera, onPress: () => capture('photo') },
          {
            label: 'Choose from library',
            icon: Images,
            onPress: () => run(() => vault.notes.choosePictures('photo').then(store)),
          },
        ],
      }),
  }
}
