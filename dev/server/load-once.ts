import { eq, sql } from "drizzle-orm"
import { type Database, openDatabase } from "../../apps/backend/src/db/connection"
import { applyMigrations } from "../../apps/backend/src/db/migrate"
import { attempts, authUsers } from "../../apps/backend/src/db/schema/accounts"
import { organizations, users } from "../../apps/backend/src/db/schema/users"
import { TEST_LOGINS } from "../sample/content/people"

// Loading takes many requests, so no transaction can hold it. This table exists while it goes on.
const MARKER = "sample_is_loading"

async function undoUnfinishedLoad(db: Database): Promise<void> {
  const marker = await db.execute(sql`select where to_regclass(${MARKER}) is not null`)
  if (marker.rowCount === 0) return
  await db.execute(sql`truncate ${organizations}, ${authUsers}, ${attempts} cascade`)
  await db.execute(sql`drop table ${sql.identifier(MARKER)}`)
}

/** Loads the sample chain if the database holds no organization, and says whether it is there. */
export async function loadOnce(address: string, load: () => Promise<unknown>): Promise<boolean> {
  const db = openDatabase(address)
  const turn = await db.$client.connect()
  try {
    await turn.query("select pg_advisory_lock(hashtext($1))", [MARKER])
    await applyMigrations(db)
    await undoUnfinishedLoad(db)
    if ((await db.$count(organizations)) === 0) {
      await db.execute(sql`create table ${sql.identifier(MARKER)} ()`)
      await load()
      await db.execute(sql`drop table ${sql.identifier(MARKER)}`)
    }
    return (await db.$count(users, eq(users.email, TEST_LOGINS.operations))) > 0
  } finally {
    turn.release()
    await db.$client.end()
  }
}
