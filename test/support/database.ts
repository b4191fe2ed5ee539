import { randomBytes } from "node:crypto"
import pg from "pg"
import { withDefaultUser } from "../../apps/backend/src/db/connection"

function addressOf(name: string) {
  const url = new URL(process.env.DATABASE_URL || "postgres://localhost")
  url.pathname = name
  return withDefaultUser(url.href)
}

async function query(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url)
  await client.connect()
  try {
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

/** A database of its own, empty or a copy, on the server that `DATABASE_URL` names or on localhost. */
export async function createDatabase(template = "template0") {
  const name = `jawla_test_${randomBytes(6).toString("hex")}`
  const url = addressOf(name)
  await query(addressOf("postgres"), `create database ${name} template ${template} encoding 'UTF8'`)
  return {
    name,
    url,
    query: (text: string, values?: unknown[]) => query(url, text, values),
    drop: () => query(addressOf("postgres"), `drop database ${name} with (force)`),
  }
}
