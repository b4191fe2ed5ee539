import { v5 } from "uuid"
import type { PhotoUpload } from "./schemas/photos"

/** Derived rather than random, so that two devices answering one criterion write one record. */
export function answerId(visitId: string, criterionId: string): string {
  return v5(criterionId, visitId)
}

/** For an upload that names no id, so that sending it again does not add a second photo. */
export function photoId(uploaderId: string, upload: PhotoUpload, fileDigest: string): string {
  return v5(`${uploaderId} ${upload.taken_at} ${fileDigest}`, upload.owner_id)
}
