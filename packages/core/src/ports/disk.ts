/**
 * The app's private storage, for ciphertext. Paths are relative and use `/`. A full disk throws
 * `MortiseError` with `diskFull`.
 */
export interface Disk {
  /** All or nothing, and creates the folders on the way. */
  write(path: string, bytes: Uint8Array): Promise<void>
  read(path: string): Promise<Uint8Array | null>
  /** Names directly inside the folder; none when it doesn't exist. */
  list(folder: string): Promise<string[]>
  /** A file, or a folder with all it holds. Does nothing when there is none. */
  remove(path: string): Promise<void>
}

/** A file outside the vault: picked, photographed or shared in. */
export interface OutsideFile {
  name: string
  size: number
  /** For views and other adapters of the same device. */
  uri: string
  read(offset: number, length: number): Promise<Uint8Array>
  /** Deletes the copy that the picker made, never the user's original. */
  release(): Promise<void>
}

export interface ScratchFile extends OutsideFile {
  /** `size` and `uri` cover what has been appended so far. */
  append(bytes: Uint8Array): Promise<void>
}

/** The only place where plaintext may reach the disk: for a native viewer or a share sheet. */
export interface Scratch {
  /** `name` is the user's text: the adapter makes it safe as a file name and keeps its extension. */
  create(name: string): Promise<ScratchFile>
  /** Deletes every scratch file and every copy left by a picker or the camera, but for those in use. */
  sweep(keepUris: readonly string[]): Promise<void>
}
