import { randomUUID } from "node:crypto"
import { newOrganizationSchema, Problem, signedInSchema, signUpSchema } from "@jawla/domain"
import * as z from "zod"
import type { Accounts } from "../auth/accounts"
import type { Queryable } from "../db/connection"
import { hasOrganization, insertOrganization, lockSignUps } from "../db/organizations"
import { insertUser } from "../db/users"
import { signUpMail } from "../mail/code-mails"
import type { Routes } from "./services"

export const organizationRoutes: Routes<Accounts> = async (app, services) => {
  const { db, mailer, clock, settings, codes, passwords, sessions } = services
  const config = { access: "public" } as const

  const isOpen = async (source: Queryable) =>
    settings.ALLOW_NEW_ORGANIZATIONS || !(await hasOrganization(source))

  async function requireOpen(source: Queryable): Promise<void> {
    if (!(await isOpen(source))) throw new Problem("sign_up_closed")
  }

  app.get(
    "/auth/sign-up",
    {
      config,
      schema: {
        summary: "Whether an organization can be created",
        response: { 200: z.object({ open: z.boolean() }) },
      },
    },
    async () => ({ open: await isOpen(db) }),
  )

  app.post(
    "/auth/sign-up",
    {
      config,
      schema: {
        summary: "Mail a code for creating an organization",
        body: signUpSchema,
        response: { 202: z.object({}) },
      },
    },
    async ({ body, ip }, reply) => {
      await requireOpen(db)
      await codes.send("signUp", { ...body, source: ip }, (code) =>
        mailer.send(signUpMail(body, code)),
      )
      return reply.code(202).send({})
    },
  )

  app.post(
    "/organizations",
    {
      config,
      schema: {
        summary: "Create an organization and sign in as its first operations user",
        body: newOrganizationSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body, ip }) => {
      const { name, time_zone, code, password, ...founder } = body
      const attempt = { email: founder.email, password, source: ip }
      await requireOpen(db)
      const passwordCode = await codes.confirmSignUp(attempt, code)
      await db.transaction(async (tx) => {
        await lockSignUps(tx)
        await requireOpen(tx)
        const org_id = randomUUID()
        await insertOrganization(tx, { id: org_id, name, time_zone, created_at: clock() })
        await insertUser(tx, {
          ...founder,
          id: randomUUID(),
          org_id,
          role: "operations",
          branch_ids: [],
        })
      })
      return sessions.describe(await passwords.reset(attempt, passwordCode))
    },
  )
}
