import type { Accounts } from "../auth/accounts"
import { authRoutes } from "./auth"
import { invitationRoutes } from "./invitations"
import { meRoutes } from "./me"
import { organizationRoutes } from "./organizations"
import type { Routes } from "./services"
import { userRoutes } from "./users"

export const accountRoutes: Routes<Accounts> = async (app, services) => {
  await app.register(organizationRoutes, services)
  await app.register(authRoutes, services)
  await app.register(meRoutes, services)
  await app.register(invitationRoutes, services)
  await app.register(userRoutes, services)
}
