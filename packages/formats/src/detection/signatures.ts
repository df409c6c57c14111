import { toHex } from '@exodus/bytes/hex.js'
import { latin1toString } from '@exodus/bytes/single-byte.js'
import type { Format } from './types'

const LENGTH = '(?:[0-7].|80|81..|82.{4}|83.{6}|84.{8})'
const SEQUENCE = `30${LENGTH}`
const PKCS7 = '06092a864886f70d0107'

/** Matched against the first bytes in hex. */
const BINARY: [Format, RegExp][] = [
  ['zip', /^504b(0304|0506|0708504b|0606)/],
  ['gz', /^1f8b08/],
  ['png', /^89504e470d0a1a0a/],
  ['jpg', /^ffd8ff/],
  ['tiff', /^(49492a00|4d4d002a)/],
  ['bmp', /^424d.{24}(0c|28|34|38|40|6c|7c)000000/],
  ['ico', /^00000100(?!00)..00.{6}000[01]00/],
  ['mp3', /^(4944330[234]|ff(fb|fa|f3|f2|e3)[1-9a-e])/],
  ['aac', /^fff[19][4-7]/],
  ['flac', /^664c6143[08]0/],
  ['caf', /^636166660001/],
  ['webm', /^1a45dfa3.{0,80}7765626d/],
  ['mkv', /^1a45dfa3/],
  ['ttf', /^(00010000|74727565)00(?!00)[0-3].{13}([2-7].){4}/],
  ['otf', /^4f54544f00/],
  ['ttc', /^74746366000[12]/],
  ['woff', /^774f4646.{16}00/],
  ['woff2', /^774f4632.{16}00/],
  ['sqlite', /^53514c69746520666f726d6174203300/],
  ['doc', /^d0cf11e0a1b11ae1/],
  ['p12', new RegExp(`^${SEQUENCE}020103${SEQUENCE}${PKCS7}`)],
  ['p8', new RegExp(`^${SEQUENCE}02010[01](30..06|028[12]|04[2-4])`)],
  ['p8', new RegExp(`^${SEQUENCE}${SEQUENCE}06(092a864886f70d0105|0a2a864886f70d010c01)`)],
  ['cert', new RegExp(`^${SEQUENCE}${SEQUENCE}a00302010[0-2]02`)],
  // Version 1 starts at its serial number. Its pair of dates tells it from a request or a CRL.
  ['cert', new RegExp(`^${SEQUENCE}${SEQUENCE}02(..)+?30(1e17|2017|2218)0[df]3`)],
  // Signed data with no signer is a bundle of certificates (.p7b).
  ['cert', new RegExp(`^${SEQUENCE}${PKCS7}02a0${LENGTH}${SEQUENCE}0201013100`)],
  ['profile', new RegExp(`^${SEQUENCE}${PKCS7}02`)],
]

/** Matched against the first bytes as characters. */
const WORDED: [Format, RegExp][] = [
  ['pdf', /^(\xef\xbb\xbf)?\s*%PDF-\d/],
  ['plist', /^bplist0/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['wav', /^RIFF.{4}WAVE/s],
  ['avi', /^RIFF.{4}AVI /s],
  ['aiff', /^FORM.{4}AIF[FC]/s],
  ['ogv', /^OggS.{25}theora/s],
  ['ogg', /^OggS[^ -~]/],
  ['rtf', /^\{\\rtf1/],
  ['avif', /^[^ -~].{3}ftyp(avi[fs]|mif1.{4,16}avif)/s],
  ['heic', /^[^ -~].{3}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
  ['m4a', /^[^ -~].{3}ftypM4[ABP]/s],
  ['mov', /^[^ -~].{3}ftypqt/s],
  ['mp4', /^[^ -~\s].{3}ftyp/s],
]

export function formatBySignature(head: Uint8Array): Format | undefined {
  const first = head.subarray(0, 1024)
  const hex = toHex(first)
  const characters = latin1toString(first)
  return (
    BINARY.find(([, pattern]) => pattern.test(hex)) ??
    WORDED.find(([, pattern]) => pattern.test(characters))
  )?.[0]
}
