import type { OutsideFile } from '@mortise/core/ports/disk'
import type { MemoryScratch } from '../standIns/scratch'

/** Moves content between the browser's blobs and a device's scratch folder. */
export type BrowserFiles = {
  /** Leaves a plaintext copy behind, as a real picker does, for the app to release or sweep. */
  copyIn(file: File): Promise<OutsideFile>
  /** A scratch file or a `data:` address. */
  open(uri: string): Promise<Blob>
}

export function createBrowserFiles(scratch: MemoryScratch): BrowserFiles {
  return {
    copyIn: async (file) => scratch.pickerCopy(file.name, new Uint8Array(await file.arrayBuffer())),
    async open(uri) {
      if (uri.startsWith('data:')) return (await fetch(uri)).blob()
      // The one kind of picture that a browser won't recognise by its content.
      const type = /\.svg$/i.test(uri) ? 'image/svg+xml' : ''
      return new Blob([new Uint8Array(scratch.bytesAt(uri))], { type })
    },
  }
}
