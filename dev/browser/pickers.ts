import type { Pickers } from '@mortise/core/ports/device'
import type { BrowserFiles } from './files'

/** Opens the browser's file chooser. A dismissed one gives no files. */
export function chooseFiles(options: { multiple: boolean; accept?: string }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  })
  document.body.append(input)
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? []))
      input.remove()
    }
    input.addEventListener('change', finish)
    input.addEventListener('cancel', finish)
    input.click()
  })
}

export function createBrowserPickers(files: BrowserFiles): Pickers {
  const picker =
    (accept: string): Pickers['documents'] =>
    async ({ multiple }) =>
      Promise.all((await chooseFiles({ multiple, accept })).map(files.copyIn))
  return { documents: picker(''), photos: picker('image/*') }
}
