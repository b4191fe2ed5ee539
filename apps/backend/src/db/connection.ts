import { userInfo } from "node:os"
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres"
import type { PgDatabase } from "drizzle-orm/pg-core"
import pg from "pg"

const CONNECT_TIMEOUT_MS = 10_000

/** The database, or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>
export type Database = ReturnType<typeof openDatabase>

/** Like psql, falls back on the system's user. pg alone reads `$USER`, which may be unset. */
export function withDefaultUser(address: string): string {
  const url = new URL(address)
  if (url.username || url.searchParams.has("user") || process.env.PGUSER) return address
  url.searchParams.set("user", userInfo().username)
  return url.href
}

export function openDatabase(address: string) {
  const pool = new pg.Pool({
    connectionString: withDefaultUser(address),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  })
  // An unheard error ends the process. The query that meets a lost connection reports it.
  pool.on("error", () => {})
  pool.on("connect", (client) => client.on("error", () => {}))
  return drizzle(pool)
}
