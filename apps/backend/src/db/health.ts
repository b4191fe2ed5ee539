import { sql } from "drizzle-orm"
import type { Database } from "./connection"

export function isAnswering(db: Database): Promise<boolean> {
  return db.execute(sql`select 1`).then(
    () => true,
    () => false,
  )
}
