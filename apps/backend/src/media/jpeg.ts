import { LIMITS, Problem } from "@jawla/domain"
import { imageMeta } from "image-meta"

const JPEG_SIGNATURE = "ffd8ff"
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

/** The size at which the photo is shown, upright. Only its header is read. */
export function measureJpeg(bytes: Buffer): { width: number; height: number } {
  const { width, height, orientation = 1 } = readHeader(bytes)
  if (height === 0) notAJpeg()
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
