import { MortiseError } from '@mortise/core/lib/errors'
import { type Images, UNCROPPED } from '@mortise/core/ports/device'
import type { BrowserFiles } from './files'

export async function drawJpeg(
  name: string,
  size: { width: number; height: number },
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<File> {
  const canvas = new OffscreenCanvas(size.width, size.height)
  draw(canvas.getContext('2d')!)
  return new File([await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })], name)
}

export function createBrowserImages(files: BrowserFiles): Images {
  return {
    async toJpeg(file, { maxSide, crop = UNCROPPED }) {
      const image = await createImageBitmap(await files.open(file.uri)).catch(() => {
        throw new MortiseError('unreadable', 'Can’t read this image.')
      })
      const [left, across] = [crop.x * image.width, crop.width * image.width]
      const [top, down] = [crop.y * image.height, crop.height * image.height]
      const scale = Math.min(1, maxSide / Math.max(across, down))
      const width = Math.max(1, Math.round(across * scale))
      const height = Math.max(1, Math.round(down * scale))
      const name = `${file.name.replace(/\.[^.]*$/, '')}.jpg`
      const jpeg = await drawJpeg(name, { width, height }, (context) => {
        context.fillStyle = 'white'
        context.fillRect(0, 0, width, height)
        context.imageSmoothingQuality = 'high'
        context.drawImage(image, left, top, across, down, 0, 0, width, height)
      })
      image.close()
      return files.copyIn(jpeg)
    },
  }
}
