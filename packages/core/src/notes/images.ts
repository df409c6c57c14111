import type { Attached } from '@mortise/formats/markdown/attachments'
import type { Sketch } from '@mortise/formats/markdown/sketch'
import { sketchSvg } from '@mortise/formats/markdown/sketchSvg'
import { addAttachments } from '../files/attachments'
import { openTray, type Shelves, type Tray } from '../files/tray'
import { cancelled } from '../lib/errors'
import { alsoStopping, checkpoint, type JobOptions, partOf } from '../lib/job'
import type { CropBox } from '../ports/device'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'

export type Picture = { file: OutsideFile; kind: PictureKind; crop?: CropBox }

export type PictureKind = 'photo' | 'scan'

/** For `viewfinder`, the screen shows the camera itself. The system's scanner has cropped its pages. */
type PictureSource = 'viewfinder' | 'scanner' | 'picker'

/** An image is stored as soon as it is added, so that a draft can refer to it. */
export type NoteImages = {
  /** Taken or chosen, and not added yet. */
  pictures: Tray<Picture>
  /** Falls back to the picker when the camera is denied. What it gets goes into `pictures`. */
  acquire(kind: PictureKind): Promise<PictureSource>
  choosePictures(kind: PictureKind): Promise<void>
  /** Stores `pictures`, and gives what `insertAttachments` takes. After a failure or a lock they still wait. */
  addPictures(projectId: string, job?: JobOptions): Promise<Attached[]>
  /** A blank sketch adds nothing. */
  addSketch(projectId: string, sketch: Sketch): Promise<Attached[]>
}

/** A scanned A4 page keeps about 200 dots an inch. */
const LONGEST_SIDE = { photo: 1600, scan: 2400 }

const shelves: Shelves<Picture> = new WeakMap()

export function createNoteImages(context: VaultContext): NoteImages {
  const waiting = openTray(context, shelves)
  let locked = false
  context.onLock(() => {
    locked = true
  })

  async function collect(kind: PictureKind, files: Promise<OutsideFile[]>): Promise<void> {
    waiting.add((await files).map((file) => ({ file, kind })))
  }
  const choosePictures = (kind: PictureKind): Promise<void> =>
    collect(kind, context.platform.pickers.photos({ multiple: true }))

  return {
    pictures: waiting,
    choosePictures,

    async acquire(kind) {
      const { camera } = context.platform
      if (!(await camera.request())) return choosePictures(kind).then(() => 'picker')
      if (kind === 'photo' || !camera.scanPages) return 'viewfinder'
      return collect(kind, camera.scanPages()).then(() => 'scanner')
    },

    async addPictures(projectId, job = {}) {
      const pictures = waiting.get()
      // A lock leaves no editor to put them in.
      const untilLock = alsoStopping(job, () => locked)
      const { ids } = await addScaled(context, projectId, pictures, untilLock).catch(
        (error: unknown) => Promise.reject(untilLock.signal?.aborted ? cancelled() : error),
      )
      waiting.keep([])
      const page = (index: number): string => (ids.length > 1 ? `Scan, page ${index + 1}` : 'Scan')
      return ids.map((id, at) => ({
        id,
        label: pictures[at]!.kind === 'scan' ? page(at) : 'Photo',
      }))
    },

    async addSketch(projectId, sketch) {
      const svg = sketchSvg(sketch)
      if (svg === null) return []
      const image = { name: 'Sketch.svg', bytes: new TextEncoder().encode(svg) }
      const { ids } = await addAttachments(context, projectId, [image])
      return ids.map((id) => ({ id, label: 'Sketch' }))
    },
  }
}

/** Stores small copies without their metadata, in one commit. */
async function addScaled(
  context: VaultContext,
  projectId: string,
  pictures: readonly Picture[],
  job: JobOptions,
): ReturnType<typeof addAttachments> {
  const { images, reportError } = context.platform
  const scaled: OutsideFile[] = []
  try {
    for (const { file, kind, crop } of pictures) {
      checkpoint(job, scaled.length / pictures.length / 2)
      scaled.push(await images.toJpeg(file, { maxSide: LONGEST_SIDE[kind], crop }))
    }
    // The import releases the copies that it takes.
    return await addAttachments(context, projectId, scaled.splice(0), partOf(job, 0.5, 1))
  } finally {
    for (const file of scaled) await file.release().catch(reportError)
  }
}
