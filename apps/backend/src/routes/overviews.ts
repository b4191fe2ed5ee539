import { dayIn, homeSchema, offlinePackSchema } from "@jawla/domain"
import { readHome } from "../db/home"
import { readOwnWork } from "../db/offline"
import { profileOf } from "../db/users"
import type { Routes } from "./services"

export const overviewRoutes: Routes = async (app, { db, clock }) => {
  app.get(
    "/home",
    { schema: { summary: "Home's visits and counts", response: { 200: homeSchema } } },
    ({ caller }) => readHome(db, caller, dayIn(caller.time_zone, clock())),
  )

  app.get(
    "/offline",
    {
      schema: {
        summary: "What the caller needs for a day without signal",
        response: { 200: offlinePackSchema },
      },
    },
    async ({ caller }) => {
      const [profile, work] = await Promise.all([profileOf(db, caller), readOwnWork(db, caller)])
      return { ...work, profile, server_time: clock() }
    },
  )
}
