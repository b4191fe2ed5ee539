import { userInfo } from "node:os"
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres"
import type { PgDatabase } from "drizzle-orm/pg-core"
import pg from "pg"

const CONNECT_TIMEOUT_MS = 10_000

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>
type Transaction = Parameters<Parameters<Queryable["transaction"]>[0]>[0]
export type Database = ReturnType<typeof openDatabase>

/** Like psql, falls back on the system's user. pg alone reads `$USER`, which may be unset. */
export function withDefaultUser(address: string): string {
  const url = new URL(address)
  if (url.username || url.searchParams.has("user") || process.env.PGUSER) return address
  url.searchParams.set("user", userInfo().username)
  return url.href
}

/** drizzle's own keep their connection for good if BEGIN fails, so restarts would drain the pool. */
function transactionsOn(pool: pg.Pool): Queryable["transaction"] {
  // A connection keeps one handle, so what is prepared on it serves its later transactions too.
  const sessions = new WeakMap<pg.PoolClient, { db: Queryable; handle?: Transaction }>()
  return async (work, config) => {
    const connection = await pool.connect()
    const session = sessions.get(connection) ?? { db: drizzle(connection) }
    sessions.set(connection, session)
    return session.db
      .transaction((handle) => work((session.handle ??= handle)), config)
      .finally(() => connection.release())
  }
}

export function openDatabase(address: string) {
  const pool = new pg.Pool({
    connectionString: withDefaultUser(address),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    // Days and instants are read as text, whose form must not depend on the database's settings.
    options: "-c TimeZone=UTC -c DateStyle=ISO",
  })
  // An unheard error ends the process. The query that meets a lost connection reports it.
  pool.on("error", () => {})
  pool.on("connect", (client) => client.on("error", () => {}))

  const db = drizzle(pool)
  db.transaction = transactionsOn(pool)
  return db
}
