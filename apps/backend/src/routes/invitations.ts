import { inviteUserSchema, Problem, type User, userSchema } from "@jawla/domain"
import type { Accounts } from "../auth/accounts"
import type { Caller } from "../db/callers"
import { lockOrganization } from "../db/organizations"
import { requireBranches } from "../db/user-branches"
import { deleteInvitedUser, findUser, insertUser, profileOf, requireUser } from "../db/users"
import { invitationMail } from "../mail/code-mails"
import { idParams } from "./input"
import type { Routes } from "./services"

export const invitationRoutes: Routes<Accounts> = async (app, { db, mailer, codes }) => {
  const config = { access: "operations" } as const

  async function mailInvitation(caller: Caller, user: User): Promise<void> {
    const { display_name, organization } = await profileOf(db, caller)
    const invitation = { inviter: display_name, organization: organization.name, role: user.role }
    await codes.send("password", { email: user.email, source: `invitation ${user.id}` }, (code) =>
      mailer.send(invitationMail(user, code, invitation)),
    )
  }

  app.post(
    "/users/invite",
    {
      config,
      schema: {
        summary: "Add a user and mail them a code",
        body: inviteUserSchema,
        response: { 200: userSchema, 201: userSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const { user, isNew } = await db.transaction(async (tx) => {
        await lockOrganization(tx, caller.org_id)
        const existing = await findUser(tx, caller, body.id)
        if (existing) return { user: existing, isNew: false }
        await requireBranches(tx, caller, body.branch_ids)
        return { user: await insertUser(tx, { ...body, org_id: caller.org_id }), isNew: true }
      })
      if (!isNew) return user
      try {
        await mailInvitation(caller, user)
      } catch (error) {
        // The address itself may be at fault, so the form must stay open to correction.
        await deleteInvitedUser(db, user.id)
        throw error
      }
      return reply.code(201).send(user)
    },
  )

  app.post(
    "/users/:id/invite",
    {
      config,
      schema: {
        summary: "Mail an invitation again, with a new code",
        params: idParams,
        response: { 200: userSchema },
      },
    },
    async ({ caller, params }) => {
      const user = await requireUser(db, caller, params.id)
      if (!user.active) throw new Problem("user_inactive")
      if (!user.invitation_pending) throw new Problem("status_changed", { current: user })
      await mailInvitation(caller, user)
      return user
    },
  )
}
