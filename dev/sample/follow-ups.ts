import { randomUUID } from "node:crypto"
import type { ActionItemStatus, FollowUpType, RequestStatus } from "@jawla/domain"
import type { Chain, Member } from "./chain"
import type { Words } from "./content/findings"
import { attachPhoto, type Picture } from "./photos/attach"

/** One thing that somebody does to an action item or a request. */
export interface Step {
  by: Member
  status?: ActionItemStatus | RequestStatus
  says?: Words
  shows?: Picture
}

const PATHS = { action_item: "/action-items", request: "/requests" }
const MINUTES_BETWEEN_STEPS = 23 * 60 + 40

export async function followUp({ stage }: Chain, type: FollowUpType, id: string, steps: Step[]) {
  for (const { by, status, says, shows } of steps) {
    stage.passMinutes(MINUTES_BETWEEN_STEPS)
    if (shows) await attachPhoto(by, [type, id], shows, stage.now())
    if (says) {
      const body = says[by.locale]
      await by.post("/comments", { id: randomUUID(), parent_type: type, parent_id: id, body })
    }
    stage.passMinutes(2)
    if (status) await by.patch(`${PATHS[type]}/${id}`, { status })
  }
}
