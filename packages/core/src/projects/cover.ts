import { spareFromSweep } from '../files/scratch'
import { strictSource } from '../files/stage'
import type { OutsideFile } from '../ports/disk'
import type { Platform } from '../ports/platform'

const LONGEST_SIDE = 800
const JPEG = 'data:image/jpeg;base64,'

/** As a `data:` address, which a sealed draft can hold, so that no plaintext file waits for Save. */
export async function scaleCover(platform: Platform, file: OutsideFile): Promise<string> {
  const { images, scratch, crypto, reportError } = platform
  const stopSparing = spareFromSweep(scratch, [file])
  let scaled: OutsideFile | undefined
  try {
    scaled = await images.toJpeg(file, { maxSide: LONGEST_SIDE })
    return JPEG + crypto.toBase64(await strictSource(scaled).read(0, scaled.size))
  } finally {
    stopSparing()
    for (const copy of [file, scaled]) await copy?.release().catch(reportError)
  }
}

export function coverImage(
  { crypto }: Platform,
  picture: string,
): { name: string; bytes: Uint8Array } {
  return { name: 'Cover.jpg', bytes: crypto.fromBase64(picture.slice(JPEG.length)) }
}
