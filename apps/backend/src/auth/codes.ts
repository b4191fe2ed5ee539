import type { Database } from "../db/connection"
import { type Attempt, createAttemptLimit } from "./attempt-limits"
import type { BetterAuth } from "./better-auth"
import { refuseAs } from "./refusals"
import { takeTurns } from "./turns"

const CODE_TYPES = { signUp: "sign-in", password: "forget-password" } as const

export function createCodes(db: Database, auth: BetterAuth) {
  const mails = createAttemptLimit(db, "mail")
  const wrongCodes = createAttemptLimit(db, "code")

  // better-auth fails when several codes for one address replace each other at once.
  const inTurn = takeTurns()
  const issue = (purpose: keyof typeof CODE_TYPES, email: string) =>
    inTurn(() => auth.createVerificationOTP({ body: { email, type: CODE_TYPES[purpose] } }))

  return {
    /** The new code replaces any earlier one. A delivery that fails costs no attempt. */
    async send(
      purpose: keyof typeof CODE_TYPES,
      attempt: Attempt,
      deliver: (code: string) => Promise<void> | void,
    ): Promise<void> {
      await mails.spend(attempt)
      try {
        await deliver(await issue(purpose, attempt.email))
      } catch (error) {
        await mails.refund(attempt)
        throw error
      }
    },

    /** Uses up a sign-up code, and gives the code that sets the new account's first password. */
    async confirmSignUp(attempt: Attempt, code: string): Promise<string> {
      await wrongCodes.spend(attempt)
      await auth
        .signInEmailOTP({ body: { email: attempt.email, otp: code } })
        .catch(refuseAs("wrong_code"))
      await wrongCodes.forget(attempt)
      return issue("password", attempt.email)
    },
  }
}
