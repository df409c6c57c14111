import { MortiseError } from '@mortise/core/lib/errors'
import { type Images, UNCROPPED } from '@mortise/core/ports/device'
import type * as Expo from 'expo-image-manipulator'
import type { Receive } from './scratch'

/** Whole pixels inside the image, and at least one: the library refuses anything else. */
function span(start: number, length: number, pixels: number): [number, number] {
  const from = Math.min(Math.max(Math.round(start * pixels), 0), pixels - 1)
  return [from, Math.min(Math.max(Math.round(length * pixels), 1), pixels - from)]
}

export function createImages(
  { ImageManipulator, SaveFormat }: Pick<typeof Expo, 'ImageManipulator' | 'SaveFormat'>,
  receive: Receive,
): Images {
  async function render(
    uri: string,
    { maxSide, crop = UNCROPPED }: Parameters<Images['toJpeg']>[1],
  ): Promise<string> {
    const context = ImageManipulator.manipulate(uri)
    // A decoded photo is tens of megabytes, too much to leave to the garbage collector.
    const held: { release(): void }[] = [context]
    try {
      const upright = await context.renderAsync()
      held.push(upright)
      const [originX, width] = span(crop.x, crop.width, upright.width)
      const [originY, height] = span(crop.y, crop.height, upright.height)
      const scale = Math.min(1, maxSide / Math.max(width, height))
      const scaled = (side: number): number => Math.max(1, Math.round(side * scale))
      const result = await context
        .crop({ originX, originY, width, height })
        .resize({ width: scaled(width), height: scaled(height) })
        .renderAsync()
      held.push(result)
      return (await result.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri
    } catch {
      throw new MortiseError('unreadable', 'Can’t read this image.')
    } finally {
      for (const image of held) image.release()
    }
  }

  return {
    async toJpeg(file, options) {
      const name = `${file.name.replace(/\.\w+$/, '')}.jpg`
      const [jpeg] = await receive(async () => [{ uri: await render(file.uri, options), name }])
      return jpeg!
    },
  }
}
