import { fileURLToPath } from "node:url"
import { sql } from "drizzle-orm"
import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import type { Database } from "./connection"

const migrationsFolder = fileURLToPath(new URL("../../migrations", import.meta.url))

/** Processes that start together take turns, so the later ones find nothing left to do. */
export async function applyMigrations(db: Database): Promise<void> {
  const connection = await db.$client.connect()
  try {
    const session = drizzle(connection)
    await session.execute(sql`select pg_advisory_lock(hashtext('migrations'))`)
    await migrate(session, { migrationsFolder })
  } finally {
    // Closing the connection frees its lock.
    connection.release(true)
  }
}
