import { createSurroundings } from "../../support/backend"
import { serveWebBundle } from "./web-bundle"

/** What a whole run shares. Workers are told of it through the environment. */
export default async function globalSetup() {
  const bundle = process.env.JAWLA_APP_URL ? null : await serveWebBundle()
  process.env.JAWLA_APP_URL ||= bundle?.url

  const forSample = await createSurroundings()
  process.env.JAWLA_SAMPLE_SETTINGS ||= JSON.stringify(forSample.env)

  return async () => {
    await forSample.close()
    await bundle?.close()
  }
}
