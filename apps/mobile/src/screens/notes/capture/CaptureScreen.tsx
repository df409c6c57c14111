import { type CropBox, UNCROPPED } from '@mortise/core/ports/device'
import Images from 'lucide-react-native/icons/images'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useRef, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { EditorFrame } from '../../../components/EditorFrame'
import { Chip } from '../../../components/Pill'
import { Progress } from '../../../components/Progress'
import { EmptyState, LoadingState } from '../../../components/states'
import type { CameraHandle } from '../../../deviceViews'
import { useAction } from '../../../hooks/useAction'
import { useDeviceViews, useObserved } from '../../../hooks/useApp'
import { useJob } from '../../../hooks/useJob'
import { useVault } from '../../../hooks/useVault'
import type { ScreenProps } from '../../../stacks/routeTypes'
import { size, space } from '../../../styles/tokens'
import { useReturnToNote } from '../useReturnToNote'
import { CropButtons } from './CropButtons'
import { Review } from './Review'
import { Shutter } from './Shutter'
import { Thumbnails } from './Thumbnails'

const WORDS = {
  photo: { title: 'Photo', each: 'Photo', another: 'Another photo' },
  scan: { title: 'Scan', each: 'Page', another: 'Next page' },
}

export function CaptureScreen(screen: ScreenProps<'Capture'>): ReactNode {
  const { projectId, kind, camera } = screen.route.params
  const { title, each, another } = WORDS[kind]
  const { notes } = useVault()
  const { pictures } = notes
  const { Camera } = useDeviceViews()
  const { width, height } = useWindowDimensions()
  const { run, busy } = useAction()
  const { start, progress } = useJob()
  const { leaving, returnWith } = useReturnToNote(screen)
  const viewfinder = useRef<CameraHandle>(null)
  const all = useObserved(pictures)
  const returning = useObserved(pictures.returning)
  const count = all.length
  // One past the last picture is the viewfinder, so a new picture is the one that shows.
  const [position, setPosition] = useState(0)
  const shown = all[position]
  const cropping =
    shown && kind === 'scan' ? { box: shown.crop ?? UNCROPPED, onChange: crop } : undefined

  function crop(box: CropBox): void {
    pictures.keep(all.map((each) => (each === shown ? { ...each, crop: box } : each)))
  }

  const obtain = (source: () => Promise<void>): void =>
    run(source, () => pictures.get().length > count && setPosition(count))
  const shoot = (): void =>
    obtain(async () => pictures.add([{ file: await viewfinder.current!.capture(), kind }]))
  const choose = (): void => obtain(() => notes.choosePictures(kind))
  const add = (): void => start((job) => notes.addPictures(projectId, job), returnWith)

  function remove(): void {
    pictures.keep(all.filter((each) => each !== shown))
    if (!camera) setPosition(Math.max(0, position - 1))
  }

  function discard(): void {
    progress?.onCancel()
    pictures.keep([])
  }

  if (returning) {
    return (
      <EditorFrame title={title}>
        <LoadingState label="Opening your pictures" />
      </EditorFrame>
    )
  }
  if (progress || leaving) {
    return (
      <EditorFrame title={title} dirty={!leaving} onDiscard={discard}>
        <Progress label="Encrypting pictures" fraction={1} {...progress} />
      </EditorFrame>
    )
  }
  if (!camera && !shown) {
    return (
      <EditorFrame title={title}>
        <EmptyState
          pose="missing"
          icon={Images}
          title="No pictures left"
          message="Choose others, or go back to the note."
          action={{ label: 'Choose from library', onPress: choose }}
        />
      </EditorFrame>
    )
  }

  return (
    <EditorFrame
      fill
      title={title}
      saveLabel="Add"
      onSave={add}
      saveDisabled={count === 0 || busy}
      dirty={count > 0}
      onDiscard={discard}
    >
      <View style={[styles.fill, width > height && styles.beside]}>
        <View style={styles.stage}>
          {shown ? (
            <Review
              key={shown.file.uri}
              uri={shown.file.uri}
              label={`${each} ${position + 1} of ${count}`}
              cropping={cropping}
            />
          ) : (
            <Camera ref={viewfinder} />
          )}
        </View>
        <ScrollView
          style={width > height ? styles.side : styles.below}
          contentContainerStyle={styles.controls}
        >
          {cropping && <CropButtons {...cropping} />}
          <Thumbnails pictures={all} each={each} position={position} onSelect={setPosition} />
          {shown ? (
            <View style={styles.actions}>
              <Chip icon={Trash} label="Remove" onPress={remove} />
              <Chip
                icon={Plus}
                label={another}
                onPress={camera ? () => setPosition(count) : choose}
              />
            </View>
          ) : (
            <Shutter busy={busy} onShoot={shoot} onChoose={choose} />
          )}
        </ScrollView>
      </View>
    </EditorFrame>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden' },
  side: { flexGrow: 0, width: size.sidebar },
  below: { flexGrow: 0, maxHeight: '50%' },
  controls: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: size.barWidth,
    alignSelf: 'center',
    padding: space.md,
  },
  actions: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
})
