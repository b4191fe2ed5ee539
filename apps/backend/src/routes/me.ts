import { profileChangeSchema, profileSchema } from "@jawla/domain"
import { profileOf, updateUser } from "../db/users"
import type { Routes } from "./services"

export const meRoutes: Routes = async (app, { db }) => {
  const response = { 200: profileSchema }

  app.get("/me", { schema: { summary: "The caller's profile", response } }, ({ caller }) =>
    profileOf(db, caller),
  )

  app.patch(
    "/me",
    { schema: { summary: "Change one's name or language", body: profileChangeSchema, response } },
    async ({ caller, body }) => {
      await updateUser(db, caller.id, body)
      return profileOf(db, caller)
    },
  )
}
