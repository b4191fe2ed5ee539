import type { PhotoPick, PhotoSource } from "@/services/device/photo-source"

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff])

/** Enough of a JPEG for the in-memory server, and told from every other by its name. */
export const picture = (name: string | number) =>
  Buffer.concat([JPEG_START, Buffer.from(`${name}`)])
export const nameOfPicture = (bytes: Buffer) => bytes.subarray(JPEG_START.length).toString()

/** A camera and gallery that hand over whatever they were last pointed at. */
export function createCamera(cache: Map<string, Buffer>) {
  const picks: string[][] = []
  let shots = 0

  function shoot(bytes: Buffer) {
    const uri = `cache://${++shots}`
    cache.set(uri, bytes)
    return uri
  }

  const camera = {
    /** Runs while the camera is in front of the app. */
    whileOpen: undefined as (() => void) | undefined,
    /** What Android holds for an app that it ended. */
    undelivered: [] as string[],
    shoot,
    pointAt: (images: Buffer[]) => picks.push(images.map(shoot)),
    putDown: () => picks.splice(0),
  }

  async function pick(): Promise<PhotoPick> {
    const uris = picks.shift()
    camera.whileOpen?.()
    return uris ? { outcome: "picked", uris } : { outcome: "cancelled" }
  }

  const service: PhotoSource = {
    takePhoto: pick,
    pickFromGallery: pick,
    recoverInterrupted: async () => camera.undelivered.splice(0),
    compress: async (uri) =>
      cache.get(uri)?.indexOf(JPEG_START) === 0 ? { uri, width: 1600, height: 1200 } : null,
    openSystemSettings: async () => {},
  }

  return Object.assign(camera, { service })
}
