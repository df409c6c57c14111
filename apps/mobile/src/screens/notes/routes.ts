import type { PictureKind } from '@mortise/core/notes/images'
import type { Attached } from '@mortise/formats/markdown/attachments'
import type { Routes } from '../../stacks/routeTypes'
import { CaptureScreen } from './capture/CaptureScreen'
import { NoteEditor } from './NoteEditor'
import type { NoteAddress, PlaceInNote } from './place'
import { SketchScreen } from './sketch/SketchScreen'
import { UnusedPicturesScreen } from './UnusedPicturesScreen'

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `added` is how the two screens below hand their images back. */
      NoteEditor: NoteAddress & { added?: { images: Attached[]; at: number } }
      Sketch: PlaceInNote
      Capture: PlaceInNote & { kind: PictureKind; camera: boolean }
      UnusedPictures: { projectId: string }
    }
  }
}

export const notesRoutes: Routes = {
  NoteEditor: { screen: NoteEditor, as: 'fullModal' },
  Sketch: { screen: SketchScreen, as: 'fullModal' },
  Capture: { screen: CaptureScreen, as: 'fullModal' },
  UnusedPictures: { screen: UnusedPicturesScreen, as: 'page' },
}
