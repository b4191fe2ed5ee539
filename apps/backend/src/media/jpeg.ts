import { LIMITS, Problem } from "@jawla/domain"
import { imageMeta } from "image-meta"

const JPEG_SIGNATURE = "ffd8ff"
const [MARKER, START_OF_SCAN, END_OF_IMAGE] = [0xff, 0xda, 0xd9]
/** EXIF orientations from this one up turn the picture on its side. */
const FIRST_SIDEWAYS = 5
const THUMBNAIL = { side: 320, quality: 70 }

function notAJpeg(): never {
  throw new Problem("not_jpeg")
}

function readHeader(bytes: Buffer) {
  // Checked first, so that no other format's parser ever sees an upload.
  if (bytes.toString("hex", 0, 3) !== JPEG_SIGNATURE) notAJpeg()
  try {
    return imageMeta(bytes)
  } catch {
    return notAJpeg()
  }
}

/** The header is skipped segment by segment, since an EXIF thumbnail in it has an end of its own. */
function isCutShort(bytes: Buffer): boolean {
  let offset = 2
  while (
    offset + 4 <= bytes.length &&
    bytes[offset] === MARKER &&
    bytes[offset + 1] !== START_OF_SCAN
  ) {
    const isPadding = bytes[offset + 1] === MARKER
    offset += isPadding ? 1 : 2 + bytes.readUInt16BE(offset + 2)
  }
  return bytes.lastIndexOf(Uint8Array.of(MARKER, END_OF_IMAGE)) < offset
}

/** The size at which the photo is shown, upright. Nothing is decoded. */
export function measureJpeg(bytes: Buffer): { width: number; height: number } {
  const { width, height, orientation = 1 } = readHeader(bytes)
  if (height === 0 || isCutShort(bytes)) notAJpeg()
  if (width * height > LIMITS.photoPixels) throw new Problem("too_large")
  return orientation < FIRST_SIDEWAYS ? { width, height } : { width: height, height: width }
}

export async function makeThumbnail(bytes: Buffer): Promise<Buffer> {
  const { default: sharp } = await import("sharp")
  // No image is read twice, so a cache would only hold on to memory.
  sharp.cache(false)
  return sharp(bytes, { autoOrient: true, failOn: "none", limitInputPixels: LIMITS.photoPixels })
    .resize(THUMBNAIL.side, THUMBNAIL.side, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL.quality })
    .toBuffer()
    .catch(notAJpeg)
}
