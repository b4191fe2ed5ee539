import { Problem } from "@jawla/domain"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import type { Database } from "../db/connection"

const MINUTE = 60
const HOUR = 60 * MINUTE
const DAY = 24 * HOUR

/**
 * Every count belongs to one e-mail address, so an office that shares a network address never
 * shares a limit. One network address alone cannot reach the overall cap and lock the owner out.
 */
const ALLOWANCES = {
  password: {
    perAddress: { points: 10, duration: 15 * MINUTE },
    overall: { points: 60, duration: HOUR },
  },
  code: { perAddress: { points: 30, duration: DAY }, overall: { points: 100, duration: DAY } },
  mail: {
    perAddress: { points: 5, duration: 15 * MINUTE },
    overall: { points: 30, duration: HOUR },
  },
}

/** An e-mail address, and the network address that asks about it. */
export interface Attempt {
  email: string
  ip: string
}

function refuse(error: unknown): never {
  if (!(error instanceof RateLimiterRes)) throw error
  throw new Problem("too_many_attempts", { retry_after: Math.ceil(error.msBeforeNext / 1000) })
}

export function createAttemptLimit(db: Database, kind: keyof typeof ALLOWANCES) {
  const store = {
    storeClient: db.$client,
    storeType: "pool",
    tableName: "attempts",
    tableCreated: true,
    keyPrefix: kind,
  }
  const perAddress = new RateLimiterPostgres({ ...store, ...ALLOWANCES[kind].perAddress })
  const overall = new RateLimiterPostgres({ ...store, ...ALLOWANCES[kind].overall })

  const onBoth =
    (action: "consume" | "reward" | "delete") =>
    async ({ email, ip }: Attempt): Promise<void> => {
      await perAddress[action](`${email} ${ip}`).catch(refuse)
      await overall[action](email).catch(refuse)
    }

  // An attempt is spent before its outcome is known, so that parallel guesses are all counted.
  return { spend: onBoth("consume"), refund: onBoth("reward"), forget: onBoth("delete") }
}
