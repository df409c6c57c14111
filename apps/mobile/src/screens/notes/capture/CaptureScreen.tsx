import { UNCROPPED } from '@mortise/core/notes/crop'
import type { CropBox } from '@mortise/core/ports/device'
import type { OutsideFile } from '@mortise/core/ports/disk'
import CameraOff from 'lucide-react-native/icons/camera-off'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useRef, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { EditorFrame } from '../../../components/EditorFrame'
import { Chip } from '../../../components/Pill'
import { Progress } from '../../../components/Progress'
import { EmptyState } from '../../../components/states'
import type { CameraHandle } from '../../../deviceViews'
import { useAction } from '../../../hooks/useAction'
import { useApp, useDeviceViews } from '../../../hooks/useApp'
import { useJob } from '../../../hooks/useJob'
import { useVault } from '../../../hooks/useVault'
import type { ScreenProps } from '../../../stacks/routeTypes'
import { size, space } from '../../../styles/tokens'
import { useReturnToNote } from '../useReturnToNote'
import { CropButtons } from './CropButtons'
import { Review } from './Review'
import { Shutter } from './Shutter'
import { Thumbnails } from './Thumbnails'
import { usePictures } from './usePictures'

const WORDS = {
  photo: { title: 'Photo', each: 'Photo', another: 'Another photo' },
  scan: { title: 'Scan', each: 'Page', another: 'Next page' },
}

export function CaptureScreen(screen: ScreenProps<'Capture'>): ReactNode {
  const { projectId, kind, camera } = screen.route.params
  const { title, each, another } = WORDS[kind]
  const vault = useVault()
  const { pickers } = useApp().device
  const { Camera } = useDeviceViews()
  const { width, height } = useWindowDimensions()
  const { run, busy } = useAction()
  const { start, progress } = useJob()
  const { leaving, returnWith } = useReturnToNote(screen)
  const viewfinder = useRef<CameraHandle>(null)
  const pictures = usePictures()
  const count = pictures.all.length
  // One past the last picture is the viewfinder, so a new picture is the one that shows.
  const [position, setPosition] = useState(0)
  const shown = pictures.all[position]
  const cropping =
    shown && kind === 'scan'
      ? { box: shown.crop ?? UNCROPPED, onChange: (box: CropBox) => pictures.crop(shown.file, box) }
      : undefined

  function obtain(source: () => Promise<OutsideFile[]>): void {
    run(source, (files) => {
      pictures.add(files)
      if (files.length > 0) setPosition(count)
    })
  }
  const shoot = (): void => obtain(async () => [await viewfinder.current!.capture()])
  const choose = (): void => obtain(() => pickers.photos({ multiple: true }))

  function remove(file: OutsideFile): void {
    pictures.remove(file)
    if (!camera) setPosition(Math.max(0, position - 1))
  }

  function add(): void {
    start((job) => vault.notes.addPictures(projectId, kind, pictures.take(), job), returnWith)
  }

  if (progress || leaving) {
    return (
      <EditorFrame title={title} dirty={!leaving} onDiscard={progress?.onCancel}>
        <Progress label="Encrypting pictures" fraction={1} {...progress} />
      </EditorFrame>
    )
  }
  if (!camera && !shown) {
    return (
      <EditorFrame title={title}>
        <EmptyState
          pose="missing"
          icon={CameraOff}
          title="Mortise can’t use the camera"
          message="Choose photos of the pages, or allow the camera in the system’s settings."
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
          <Thumbnails
            pictures={pictures.all}
            each={each}
            position={position}
            onSelect={setPosition}
          />
          {shown ? (
            <View style={styles.actions}>
              <Chip icon={Trash} label="Remove" onPress={() => remove(shown.file)} />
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
