import type { PhotoView } from "@/services/sync/views/types"

/** A lost file is told apart from other failures, since only a new photo mends it. */
export function photoState({ upload_state, failure }: PhotoView) {
  return failure === "photo_file_missing" ? "missing" : upload_state
}
