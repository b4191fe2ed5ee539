import {
  type ActionItemDetail,
  actionItemDetailSchema,
  type BranchRequestDetail,
  type FollowUpType,
  newActionItemSchema,
  newRequestSchema,
  requestDetailSchema,
} from "@jawla/domain"
import type * as z from "zod"

interface FollowUpRoute {
  path: string
  detailSchema: z.ZodType<ActionItemDetail | BranchRequestDetail>
  /** What creating one takes. */
  fields: string[]
}

export const FOLLOW_UP_ROUTES: Record<FollowUpType, FollowUpRoute> = {
  action_item: {
    path: "/action-items",
    detailSchema: actionItemDetailSchema,
    fields: Object.keys(newActionItemSchema.shape),
  },
  request: {
    path: "/requests",
    detailSchema: requestDetailSchema,
    fields: Object.keys(newRequestSchema.shape),
  },
}
