// Keeps what this release stores, for later ones to be tested on. Takes the release's number.
import { execFileSync } from "node:child_process"
import { cp, rm, writeFile } from "node:fs/promises"
import { startBackend } from "../../support/backend"
import { createOrganization } from "../../support/organization"
import { addRecords, addStaff } from "../support/chain"
import { callOf, sendCall, urlOf } from "../support/route-calls"
import { ROUTE_TABLE } from "../support/route-table"

const [release] = process.argv.slice(2)
if (!/^\d+$/.test(release)) throw new Error("Give the release's number.")
const folder = new URL(`../../fixtures/server-${release}/`, import.meta.url)

const backend = await startBackend()
try {
  const organization = await createOrganization(backend)
  const staff = await addStaff(organization)
  const underWay = await addRecords(organization, staff)
  const finished = await addRecords(organization, staff)
  for (const row of ROUTE_TABLE) {
    await sendCall(backend, staff[row.by[0]], row.route, callOf(row, finished))
  }

  const { api, email, password, tokens } = staff.operations
  const replies = {}
  // The two overviews change with the date.
  for (const row of ROUTE_TABLE.filter(({ route }) => /^GET .(?!home|offline)/.test(route))) {
    for (const url of [underWay, finished].map((ids) => urlOf(row.route, callOf(row, ids)))) {
      const { status, body } = await api.attempt("GET", url)
      replies[url] = url.endsWith("thumb")
        ? { status }
        : { status, body: Buffer.isBuffer(body) ? body.toString("base64") : body }
    }
  }

  const dump = execFileSync("pg_dump", ["--inserts", "--no-owner", backend.database.url])
  const account = { email, password, refresh_token: tokens.refresh_token }
  await rm(folder, { recursive: true, force: true })
  await cp(backend.photoDir, new URL("photos", folder), { recursive: true })
  // Without psql's own commands, so that any client can run it.
  await writeFile(new URL("database.sql", folder), String(dump).replace(/^(\\.*|--.*)?\n/gm, ""))
  await writeFile(
    new URL("expected.json", folder),
    JSON.stringify({ secret: backend.env.AUTH_SECRET, account, replies }),
  )
} finally {
  await backend.close()
}
