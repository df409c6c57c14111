import type { DeviceViews } from '@mortise/mobile/src/deviceViews'
import { DayPicker } from './DayPicker'
import { Html } from './Html'
import { Audio, Image, Video } from './media'
import { Pdf } from './Pdf'
import { Camera, CodeScanner } from './viewfinders'

export const views: DeviceViews = {
  Html,
  Pdf,
  Image,
  Video,
  Audio,
  Camera,
  CodeScanner,
  DayPicker,
  Document: null,
}
