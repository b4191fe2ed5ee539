import { assertVisitInProgress, type Photo } from "@jawla/domain"
import type { Caller } from "../db/callers"
import type { Queryable } from "../db/connection"
import { lockVisitOfAnswer } from "../db/visits"
import { conductedBy } from "./conducting"
import { lockFollowUp } from "./follow-ups"

/** Under this lock the owner can neither close nor gain another photo. */
export async function lockOwner(tx: Queryable, caller: Caller, { owner_type, owner_id }: Photo) {
  if (owner_type !== "answer")
    return lockFollowUp(tx, caller, { parent_type: owner_type, parent_id: owner_id })
  const visit = conductedBy(caller, await lockVisitOfAnswer(tx, caller, owner_id))
  return { assertPhotosMayChange: () => assertVisitInProgress(visit) }
}
