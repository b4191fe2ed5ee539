import { useEffect, useState } from "react"
import { useWorkspace } from "@/context/session"
import type { ImageSource, PhotoSize } from "@/services/photos/image-source"
import { useLive } from "./use-live"

interface Load {
  photoId: string
  source: ImageSource | null
  isSecondTry: boolean
}

/** `source` and `onError` go to the image. A failed load is tried once more, with a new token. */
export function usePhotoImage(photoId: string, size: PhotoSize) {
  const { imageSource, signals } = useWorkspace()
  const onDevice = useLive([`file:${photoId}`], ({ photoFiles }) => photoFiles.has(photoId))
  const [latest, setLoad] = useState<Load | null>(null)
  const [round, setRound] = useState(0)
  // A recycled list cell must not show its last photo.
  const load = latest?.photoId === photoId ? latest : null
  const failed = load?.source === null

  useEffect(() => {
    let wanted = true
    void imageSource(photoId, size)
      .catch(() => null)
      .then((source) => wanted && setLoad({ photoId, source, isSecondTry: false }))
    return () => {
      wanted = false
    }
  }, [imageSource, photoId, size, onDevice, round])

  useEffect(
    () => (failed ? signals.on("fetched_ahead", () => setRound((count) => count + 1)) : undefined),
    [failed, signals],
  )

  async function onError() {
    if (!load?.source) return
    const source = load.isSecondTry
      ? null
      : await imageSource(photoId, size, load.source).catch(() => null)
    setLoad((shown) => (shown === load ? { photoId, source, isSecondTry: true } : shown))
  }

  return {
    source: load?.source ?? null,
    failed,
    onError: () => void onError(),
    retry: () => setRound((count) => count + 1),
  }
}
