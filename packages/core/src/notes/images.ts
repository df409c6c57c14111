import type { Attached } from '@mortise/formats/markdown/attachments'
import type { Sketch } from '@mortise/formats/markdown/sketch'
import { sketchSvg } from '@mortise/formats/markdown/sketchSvg'
import { addAttachments } from '../files/attachments'
import { partOf } from '../files/progress'
import { spareFromSweep } from '../files/scratch'
import { cancelled } from '../lib/errors'
import { checkpoint, type JobOptions } from '../lib/job'
import type { CropBox } from '../ports/device'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'

export type Picture = { file: OutsideFile; crop?: CropBox }

export type PictureKind = 'photo' | 'scan'

/** For `viewfinder`, the screen shows the camera itself. The system's scanner has cropped its pages. */
export type PictureSource =
  | { from: 'viewfinder' }
  | { from: 'scanner' | 'picker'; files: OutsideFile[] }

/** An image is stored as soon as it is added, so that a draft can refer to it. */
export type NoteImages = {
  /** Falls back to the picker when the camera is denied. */
  acquire(kind: PictureKind): Promise<PictureSource>
  /** Gives what `insertAttachments` takes. The files are released either way. */
  addPictures(
    projectId: string,
    kind: PictureKind,
    pictures: readonly Picture[],
    job?: JobOptions,
  ): Promise<Attached[]>
  /** A blank sketch adds nothing. */
  addSketch(projectId: string, sketch: Sketch): Promise<Attached[]>
}

/** A scanned A4 page keeps about 200 dots an inch. */
const LONGEST_SIDE = { photo: 1600, scan: 2400 }

export function createNoteImages(context: VaultContext): NoteImages {
  let locked = false
  context.onLock(() => {
    locked = true
  })

  async function sourceFor(kind: PictureKind): Promise<PictureSource> {
    const { camera, pickers } = context.platform
    if (!(await camera.request()))
      return { from: 'picker', files: await pickers.photos({ multiple: true }) }
    if (kind === 'scan' && camera.scanPages)
      return { from: 'scanner', files: await camera.scanPages() }
    return { from: 'viewfinder' }
  }

  return {
    async acquire(kind) {
      const source = await sourceFor(kind)
      if (!locked) return source
      // The lock's sweep came too early for these, and no screen is left to take them.
      if (source.from !== 'viewfinder')
        await Promise.all(source.files.map((file) => file.release()))
      throw cancelled()
    },

    async addPictures(projectId, kind, pictures, job) {
      const { ids } = await addScaled(context, projectId, pictures, {
        ...job,
        maxSide: LONGEST_SIDE[kind],
      })
      const page = (index: number): string => (ids.length > 1 ? `Scan, page ${index + 1}` : 'Scan')
      return ids.map((id, index) => ({ id, label: kind === 'scan' ? page(index) : 'Photo' }))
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

/** Stores small copies without their metadata, in one commit, and leaves no plaintext behind. */
async function addScaled(
  context: VaultContext,
  projectId: string,
  pictures: readonly Picture[],
  { maxSide, ...job }: JobOptions & { maxSide: number },
): ReturnType<typeof addAttachments> {
  const { images, scratch, reportError } = context.platform
  const originals = pictures.map(({ file }) => file)
  const stopSparing = spareFromSweep(scratch, originals)
  const scaled: OutsideFile[] = []
  try {
    for (const { file, crop } of pictures) {
      checkpoint(job, scaled.length / pictures.length / 2)
      scaled.push(await images.toJpeg(file, { maxSide, crop }))
    }
    // The import releases the copies that it takes.
    return await addAttachments(context, projectId, scaled.splice(0), partOf(job, 0.5, 1))
  } finally {
    stopSparing()
    for (const file of [...originals, ...scaled]) await file.release().catch(reportError)
  }
}
