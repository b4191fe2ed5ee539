import {
  refreshTokenSchema,
  requestCodeSchema,
  setPasswordSchema,
  signedInSchema,
  signInSchema,
} from "@jawla/domain"
import * as z from "zod"
import type { Accounts } from "../auth/accounts"
import { findProfile } from "../db/users"
import { resetMail } from "../mail/code-mails"
import type { Routes } from "./services"

export const authRoutes: Routes<Accounts> = async (app, services) => {
  const { db, mailer, codes, passwords, sessions } = services
  const config = { access: "public" } as const
  const signedIn = { 200: signedInSchema }

  app.post(
    "/auth/sign-in",
    { config, schema: { summary: "Sign in", body: signInSchema, response: signedIn } },
    async ({ body, ip }) => sessions.describe(await passwords.signIn({ ...body, source: ip })),
  )

  app.post(
    "/auth/refresh",
    {
      config,
      schema: { summary: "Get a new access token", body: refreshTokenSchema, response: signedIn },
    },
    ({ body }) => sessions.refresh(body.refresh_token),
  )

  app.post(
    "/auth/sign-out",
    {
      config,
      schema: {
        summary: "End this device's sign-in",
        body: refreshTokenSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ body }, reply) => {
      await sessions.end(body.refresh_token)
      return reply.code(204).send()
    },
  )

  app.post(
    "/auth/request-code",
    {
      config,
      schema: {
        summary: "Mail a code for setting a password, if the address has an account",
        body: requestCodeSchema,
        response: { 202: z.object({}) },
      },
    },
    async ({ body: { email }, ip, log }, reply) => {
      // Every address gets the same work before the reply, so its status and timing tell nothing.
      await mailer.check()
      const user = await findProfile(db, { email })
      await codes.send("password", { email, source: ip }, (code) => {
        reply.code(202).send({})
        if (!user?.active) return
        mailer.send(resetMail(user, code)).catch((err) => log.error({ err }, "mail_unavailable"))
      })
      return reply
    },
  )

  app.post(
    "/auth/set-password",
    {
      config,
      schema: {
        summary: "Accept an invitation or reset a password, with a mailed code",
        body: setPasswordSchema,
        response: signedIn,
      },
    },
    async ({ body, ip }) =>
      sessions.describe(await passwords.reset({ ...body, source: ip }, body.code)),
  )
}
