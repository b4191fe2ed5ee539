import { readdirSync } from "node:fs"
import { cp, readFile } from "node:fs/promises"
import { expect, onTestFinished, test } from "vitest"
import { createApi } from "../../support/api"
import { createSurroundings, startServerIn } from "../../support/backend"
import { branchBody } from "../../support/bodies"
import { overHttp } from "../../support/target"

const fixtures = new URL("../../fixtures/", import.meta.url)
const releases = readdirSync(fixtures).filter((name) => name.startsWith("server-"))

test.each(releases)("the database and photos of %s open whole", async (release) => {
  const file = (name) => new URL(`${release}/${name}`, fixtures)
  const { secret, account, replies } = JSON.parse(await readFile(file("expected.json"), "utf8"))
  const { database, photoDir, env, inbox, close } = await createSurroundings({
    AUTH_SECRET: secret,
  })
  onTestFinished(close)
  await database.query(await readFile(file("database.sql"), "utf8"))
  await database.query("update auth_sessions set expires_at = now() + interval '1 day'")
  // What is read must not depend on how the new database server writes dates.
  await database.query(`alter database ${database.name} set datestyle = 'SQL, DMY'`)
  await cp(file("photos"), photoDir, { recursive: true })

  const server = await startServerIn(env)
  onTestFinished(server.close)
  const target = overHttp(server.url, inbox.nextCode)
  await createApi(target).post("/auth/sign-in", account)
  const api = createApi(target, await createApi(target).post("/auth/refresh", account))

  for (const [url, expected] of Object.entries(replies)) {
    const { status, body } = await api.attempt("GET", url)
    const reply = { url, status, body: Buffer.isBuffer(body) ? body.toString("base64") : body }
    expect(reply).toMatchObject({ url, ...expected })
  }
  expect((await api.attempt("POST", "/branches", branchBody())).status).toBe(201)
})
