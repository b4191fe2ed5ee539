import sharp from "sharp"

interface Drawing {
  width?: number
  height?: number
  /** The EXIF orientation, 1 to 8. */
  orientation?: number
  format?: "jpeg" | "png" | "webp"
}

let drawnSoFar = 0

/** Each has a colour of its own under a black top edge, and a location, as a camera adds. */
export function drawPhoto({
  width = 640,
  height = 480,
  orientation = 1,
  format = "jpeg",
}: Drawing = {}) {
  const shade = ++drawnSoFar
  const background = { r: (shade * 67) % 251, g: (shade * 101) % 241, b: (shade * 149) % 239 }
  const top = Math.round(height / 10)
  return sharp({ create: { width, height: height - top, channels: 3, background } })
    .extend({ top })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "24/1 42/1 0/1" } })
    .toFormat(format)
    .toBuffer()
}

/** The body of `POST /photos`. */
export function photoForm(fields: Record<string, string>, bytes: Buffer): FormData {
  const form = new FormData()
  const named = { taken_at: new Date().toISOString(), ...fields }
  for (const [name, value] of Object.entries(named)) form.append(name, value)
  form.append("file", new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "photo.jpg")
  return form
}
