import { setTimeout } from "node:timers/promises"
import { sql } from "drizzle-orm"
import type { Database } from "./connection"

const PATIENCE_MS = 5000

export function isAnswering(db: Database): Promise<boolean> {
  const answer = db.execute(sql`select 1`).then(
    () => true,
    () => false,
  )
  return Promise.race([answer, setTimeout(PATIENCE_MS, false, { ref: false })])
}
