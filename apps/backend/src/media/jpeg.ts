import { LIMITS, Problem } from "@jawla/domain"
import sharp from "sharp"

const JPEG_SIGNATURE = "ffd8ff"
const THUMBNAIL = { side: 320, quality: 70 }

// No image is read twice, so a cache would only hold on to memory.
sharp.cache(false)

function notAJpeg(): never {
  throw new Problem("not_jpeg")
}

/** The size at which the photo is shown, upright. Only its header is read. */
export async function measureJpeg(bytes: Buffer): Promise<{ width: number; height: number }> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (bytes.toString("hex", 0, 3) !== JPEG_SIGNATURE) notAJpeg()
  const { autoOrient: size } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(notAJpeg)
  if (size.width * size.height > LIMITS.photoPixels) throw new Problem("too_large")
  return size
}

export function makeThumbnail(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: "none" })
    .resize(THUMBNAIL.side, THUMBNAIL.side, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL.quality })
    .toBuffer()
    .catch(notAJpeg)
}
