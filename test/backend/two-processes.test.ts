import { describeContract } from "../contract/suite"
import { createSurroundings } from "../support/backend"
import { spawnBackend } from "../support/backend-process"
import { overHttp } from "../support/target"

describeContract("two processes that start together and take requests in turn", async () => {
  const { env, inbox, close } = await createSurroundings()
  const servers = await Promise.all([spawnBackend(env), spawnBackend(env)])
  const target = overHttp(servers[0].url, inbox.nextCode)
  let turn = 0
  target.http.interceptors.request.use((request) => ({
    ...request,
    baseURL: servers[turn++ % 2].url,
  }))

  return { ...target, close: () => Promise.all(servers.map((server) => server.stop())).then(close) }
})
