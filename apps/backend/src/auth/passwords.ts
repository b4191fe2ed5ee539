import { Problem } from "@jawla/domain"
import { deleteSession, deleteSessionsOf, findPasswordHash } from "../db/accounts"
import type { Database } from "../db/connection"
import { findProfile, updateUser } from "../db/users"
import type { Attempt, AttemptLimits } from "./attempt-limits"
import type { BetterAuth } from "./better-auth"
import { refuseAs } from "./refusals"
import { takeTurns } from "./turns"

type PasswordAttempt = Attempt & { password: string }

const inTurn = takeTurns()

/** A hash takes 32 MB, and one of the four threads that also write photos. */
const hashing = <Result>(work: () => Promise<Result>) => inTurn("hashing", work)

/** Both ways in give the token of a new session. */
export function createPasswords(db: Database, auth: BetterAuth, limits: AttemptLimits) {
  async function admit(email: string, checkedHash: string | undefined): Promise<void> {
    const user = await findProfile(db, { email })
    // A reset that lands while the old password is being checked must end that sign-in too.
    if (!user || checkedHash !== (await findPasswordHash(db, email))) {
      throw new Problem("wrong_credentials")
    }
    if (!user.active) throw new Problem("account_deactivated")
    if (user.invitation_pending) await updateUser(db, user.id, { invitation_pending: false })
  }

  async function signIn(attempt: PasswordAttempt): Promise<string> {
    const { email, password } = attempt
    await limits.passwords.spend(attempt)
    const hash = await findPasswordHash(db, email)
    const { token } = await hashing(() => auth.signInEmail({ body: { email, password } })).catch(
      refuseAs("wrong_credentials"),
    )
    await limits.passwords.refund(attempt)
    try {
      await admit(email, hash)
      return token
    } catch (error) {
      await deleteSession(db, token)
      throw error
    }
  }

  async function reset(attempt: PasswordAttempt, code: string): Promise<string> {
    const { email, password } = attempt
    await limits.codes.spend(attempt)
    await hashing(() => auth.resetPasswordEmailOTP({ body: { email, password, otp: code } })).catch(
      refuseAs("wrong_code"),
    )
    // Only now is the new password committed, so no session of the old one can slip in after.
    await deleteSessionsOf(db, email)
    await limits.codes.refund(attempt)
    await limits.mails.refund(attempt)
    await limits.passwords.unlock(attempt)
    return signIn(attempt)
  }

  // Each source waits in a line of its own first, so a flood from one holds up no other.
  return {
    signIn: (attempt: PasswordAttempt) => inTurn(attempt.source, () => signIn(attempt)),
    reset: (attempt: PasswordAttempt, code: string) =>
      inTurn(attempt.source, () => reset(attempt, code)),
  }
}
