import pg from "pg"
import { withDefaultUser } from "../../apps/backend/src/db/connection"

const NO_SUCH_DATABASE = "3D000"

async function run(url: URL, statement: string): Promise<void> {
  const connectionString = withDefaultUser(url.href)
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    await client.query(statement)
  } finally {
    await client.end()
  }
}

function createDatabase(url: URL): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)))
  const server = new URL(`/postgres${url.search}`, url)
  return run(server, `create database ${name} template template0 encoding 'UTF8'`)
}

function advice(url: URL, error: NodeJS.ErrnoException): string {
  const setUrl = "set DATABASE_URL, as in postgres://user:password@localhost/jawla_dev"
  return error.code === "ECONNREFUSED"
    ? `PostgreSQL is not running at ${url.host}. Start it, or ${setUrl}`
    : `PostgreSQL at ${url.host} cannot be used (${error.message}). Mend that, or ${setUrl}`
}

/** Creates the database if it is missing. A failure says in one line what to do. */
export function ensureDatabase(address: string): Promise<void> {
  const url = new URL(address)
  return run(url, "select 1")
    .catch((error: NodeJS.ErrnoException) =>
      error.code === NO_SUCH_DATABASE ? createDatabase(url) : Promise.reject(error),
    )
    .catch((cause: Error) => {
      throw new Error(advice(url, cause), { cause })
    })
}
