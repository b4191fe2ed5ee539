import { Problem } from "@jawla/domain"
import * as z from "zod"
import { isAnswering } from "../db/health"
import type { Routes } from "./services"

export const healthRoutes: Routes = async (app, { db }) => {
  app.get(
    "/health",
    {
      config: { access: "public" },
      logLevel: "warn",
      schema: {
        summary: "200 while the database answers",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      if (!(await isAnswering(db))) throw new Problem("database_unavailable")
      return { status: "ok" } as const
    },
  )
}
