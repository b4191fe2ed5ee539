import { createLink } from "../stand-ins/link"
import { listenOnLoopback } from "../stand-ins/loopback"
import { createMemoryServer } from "../stand-ins/memory-server/server"
import { createTemporaryPhotoStore } from "../stand-ins/photo-store"
import { overHttp } from "../support/target"
import { describeContract } from "./suite"

describeContract("the in-memory server", async () => {
  const photos = await createTemporaryPhotoStore()
  const server = createMemoryServer({ photos })
  const { url, close } = await listenOnLoopback(createLink(server))
  return { ...overHttp(url, server.codeFor), close: () => close().then(photos.remove) }
})
