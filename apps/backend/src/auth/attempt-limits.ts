import { Problem } from "@jawla/domain"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import type { Database } from "../db/connection"

const QUARTER_HOUR = 15 * 60
const HOUR = 60 * 60
const DAY = 24 * HOUR

export interface Attempt {
  email: string
  /** Who asks: a network address, or an invitation. */
  source: string
}

type Allowance = [attempts: number, seconds: number]

/** `pair` counts one source on one account, and stops it short of locking the owner out. */
type Allowances = Record<"source" | "pair" | "account", Allowance>

/** Behind a proxy that the settings do not name, everybody seems to come from here. */
const isThisMachine = (source: string) => /^(::1$|(::ffff:)?127\.)/.test(source)

function createLimit(db: Database, kind: string, allowances: Allowances) {
  const counter = (scope: keyof Allowances) =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: "pool",
      tableName: "attempts",
      tableCreated: true,
      keyPrefix: `${kind}:${scope}`,
      points: allowances[scope][0],
      duration: allowances[scope][1],
    })
  const [bySource, byPair, byAccount] = [counter("source"), counter("pair"), counter("account")]

  const countsOf = ({ email, source }: Attempt) => [
    ...(isThisMachine(source) ? [] : [{ limiter: bySource, key: source }]),
    { limiter: byPair, key: `${email} ${source}` },
    { limiter: byAccount, key: email },
  ]
  const giveBack = (counts: ReturnType<typeof countsOf>) =>
    Promise.all(counts.map(({ limiter, key }) => limiter.reward(key)))

  return {
    /** Before the outcome is known, so that parallel guesses are all counted. */
    async spend(attempt: Attempt): Promise<void> {
      const counts = countsOf(attempt)
      for (const [index, { limiter, key }] of counts.entries()) {
        await limiter.consume(key).catch(async (error: unknown) => {
          if (!(error instanceof RateLimiterRes)) throw error
          await giveBack(counts.slice(0, index + 1))
          throw new Problem("too_many_attempts", {
            retry_after: Math.ceil(error.msBeforeNext / 1000),
          })
        })
      }
    },
    /** A success costs nothing, so a whole office can share one network address. */
    refund: (attempt: Attempt) => giveBack(countsOf(attempt)),
    unlock: ({ email, source }: Attempt) =>
      Promise.all([byPair.delete(`${email} ${source}`), byAccount.delete(email)]),
  }
}

export function createAttemptLimits(db: Database) {
  return {
    passwords: createLimit(db, "password", {
      source: [300, QUARTER_HOUR],
      pair: [10, QUARTER_HOUR],
      account: [60, HOUR],
    }),
    codes: createLimit(db, "code", {
      source: [300, QUARTER_HOUR],
      pair: [30, DAY],
      account: [100, DAY],
    }),
    mails: createLimit(db, "mail", {
      source: [200, HOUR],
      pair: [5, QUARTER_HOUR],
      account: [30, HOUR],
    }),
  }
}

export type AttemptLimits = ReturnType<typeof createAttemptLimits>
