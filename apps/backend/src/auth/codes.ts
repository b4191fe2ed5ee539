import type { Attempt, AttemptLimits } from "./attempt-limits"
import type { BetterAuth } from "./better-auth"
import { refuseAs } from "./refusals"
import { takeTurns } from "./turns"

const CODE_TYPES = { signUp: "sign-in", password: "forget-password" } as const

export function createCodes(auth: BetterAuth, limits: AttemptLimits) {
  // better-auth fails when several codes for one address replace each other at once.
  const inTurn = takeTurns()
  const issue = (purpose: keyof typeof CODE_TYPES, email: string) =>
    inTurn(email, () => auth.createVerificationOTP({ body: { email, type: CODE_TYPES[purpose] } }))

  return {
    /** The new code replaces any earlier one. Its mail counts from its delivery until its use. */
    async send(
      purpose: keyof typeof CODE_TYPES,
      attempt: Attempt,
      deliver: (code: string) => Promise<void> | void,
    ): Promise<void> {
      await limits.mails.spend(attempt)
      try {
        await deliver(await issue(purpose, attempt.email))
      } catch (error) {
        await limits.mails.refund(attempt)
        throw error
      }
    },

    /** Uses up a sign-up code, and gives the code that sets the new account's first password. */
    async confirmSignUp(attempt: Attempt, code: string): Promise<string> {
      await limits.codes.spend(attempt)
      await auth
        .signInEmailOTP({ body: { email: attempt.email, otp: code } })
        .catch(refuseAs("wrong_code"))
      await limits.codes.refund(attempt)
      await limits.mails.refund(attempt)
      return issue("password", attempt.email)
    },
  }
}
