import {
  commentQuerySchema,
  newCommentSchema,
  notAfter,
  pageOf,
  Problem,
  timelineEntrySchema,
} from "@jawla/domain"
import { requireItem } from "../db/action-items"
import { findEntry, insertEntry, listTimeline } from "../db/comments"
import { requireRequest } from "../db/requests"
import { lockFollowUp } from "./follow-ups"
import type { Routes } from "./services"

const REQUIRE_PARENT = { action_item: requireItem, request: requireRequest }

export const commentRoutes: Routes = async (app, { db, clock }) => {
  app.get(
    "/comments",
    {
      schema: {
        summary: "An item's or a request's comments and status changes, oldest first",
        querystring: commentQuerySchema,
        response: { 200: pageOf(timelineEntrySchema) },
      },
    },
    async ({ caller, query }) => {
      await REQUIRE_PARENT[query.parent_type](db, caller, query.parent_id)
      return listTimeline(db, query)
    },
  )

  app.post(
    "/comments",
    {
      schema: {
        summary: "Comment on an item or a request",
        body: newCommentSchema,
        response: { 201: timelineEntrySchema },
      },
    },
    async ({ caller, body }, reply) => {
      const comment = await db.transaction(async (tx) => {
        const { mayComment } = await lockFollowUp(tx, caller, body)
        const earlier = await findEntry(tx, body, body.id)
        if (earlier?.author_id === caller.id) return earlier
        if (!mayComment) throw new Problem("forbidden")
        return insertEntry(tx, {
          ...body,
          author_id: caller.id,
          created_at: notAfter(body.created_at, clock()),
        })
      })
      return reply.code(201).send(comment)
    },
  )
}
