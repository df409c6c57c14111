export type FileType =
  | 'cert'
  | 'p12'
  | 'p8'
  | 'profile'
  | 'pdf'
  | 'office'
  | 'image'
  | 'audio'
  | 'video'
  | 'json'
  | 'plist'
  | 'csv'
  | 'sqlite'
  | 'font'
  | 'archive'
  | 'other'

/** Plain text is `other` with the mime `text/plain`. */
export type Detected = { type: FileType; mime: string }

export const KNOWN = {
  cert: { type: 'cert', mime: 'application/x-x509-ca-cert' },
  p12: { type: 'p12', mime: 'application/x-pkcs12' },
  p8: { type: 'p8', mime: 'application/pkcs8' },
  profile: { type: 'profile', mime: 'application/x-apple-aspen-mobileprovision' },
  pdf: { type: 'pdf', mime: 'application/pdf' },
  json: { type: 'json', mime: 'application/json' },
  plist: { type: 'plist', mime: 'application/x-plist' },
  csv: { type: 'csv', mime: 'text/csv' },
  tsv: { type: 'csv', mime: 'text/tab-separated-values' },
  sqlite: { type: 'sqlite', mime: 'application/vnd.sqlite3' },
  zip: { type: 'archive', mime: 'application/zip' },
  tar: { type: 'archive', mime: 'application/x-tar' },
  gz: { type: 'archive', mime: 'application/gzip' },
  png: { type: 'image', mime: 'image/png' },
  jpg: { type: 'image', mime: 'image/jpeg' },
  gif: { type: 'image', mime: 'image/gif' },
  webp: { type: 'image', mime: 'image/webp' },
  heic: { type: 'image', mime: 'image/heic' },
  avif: { type: 'image', mime: 'image/avif' },
  tiff: { type: 'image', mime: 'image/tiff' },
  bmp: { type: 'image', mime: 'image/bmp' },
  ico: { type: 'image', mime: 'image/x-icon' },
  svg: { type: 'image', mime: 'image/svg+xml' },
  mp3: { type: 'audio', mime: 'audio/mpeg' },
  aac: { type: 'audio', mime: 'audio/aac' },
  m4a: { type: 'audio', mime: 'audio/mp4' },
  wav: { type: 'audio', mime: 'audio/wav' },
  aiff: { type: 'audio', mime: 'audio/aiff' },
  caf: { type: 'audio', mime: 'audio/x-caf' },
  flac: { type: 'audio', mime: 'audio/flac' },
  ogg: { type: 'audio', mime: 'audio/ogg' },
  mp4: { type: 'video', mime: 'video/mp4' },
  mov: { type: 'video', mime: 'video/quicktime' },
  webm: { type: 'video', mime: 'video/webm' },
  mkv: { type: 'video', mime: 'video/x-matroska' },
  avi: { type: 'video', mime: 'video/x-msvideo' },
  ogv: { type: 'video', mime: 'video/ogg' },
  ttf: { type: 'font', mime: 'font/ttf' },
  otf: { type: 'font', mime: 'font/otf' },
  ttc: { type: 'font', mime: 'font/collection' },
  woff: { type: 'font', mime: 'font/woff' },
  woff2: { type: 'font', mime: 'font/woff2' },
  docx: office('vnd.openxmlformats-officedocument.wordprocessingml.document'),
  xlsx: office('vnd.openxmlformats-officedocument.spreadsheetml.sheet'),
  pptx: office('vnd.openxmlformats-officedocument.presentationml.presentation'),
  doc: office('msword'),
  xls: office('vnd.ms-excel'),
  ppt: office('vnd.ms-powerpoint'),
  odt: office('vnd.oasis.opendocument.text'),
  ods: office('vnd.oasis.opendocument.spreadsheet'),
  odp: office('vnd.oasis.opendocument.presentation'),
  rtf: office('rtf'),
  pages: office('vnd.apple.pages'),
  numbers: office('vnd.apple.numbers'),
  keynote: office('vnd.apple.keynote'),
  text: { type: 'other', mime: 'text/plain' },
  binary: { type: 'other', mime: 'application/octet-stream' },
} satisfies Record<string, Detected>

export type Format = keyof typeof KNOWN

export function formatOfMime(mime: string): Format | undefined {
  return (Object.keys(KNOWN) as Format[]).find((format) => KNOWN[format].mime === mime)
}

function office(subtype: string): Detected {
  return { type: 'office', mime: `application/${subtype}` }
}
