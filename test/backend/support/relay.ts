import { once } from "node:events"
import { connect, createServer } from "node:net"

/** Stands before a test's database, so that it can seem to die and return. */
export async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl)
  const upstream = { host: url.hostname, port: Number(url.port || 5432) }
  const sockets = new Set()
  let down = false
  let fatalText

  function kill() {
    down = true
    for (const socket of sockets) socket.destroy()
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (down) return client.destroy()
    const database = connect({ ...upstream, noDelay: true })
    for (const [socket, other] of [
      [client, database],
      [database, client],
    ]) {
      sockets.add(socket)
      socket.on("error", () => {}).on("close", () => other.destroy())
    }
    client.on("data", (bytes) =>
      fatalText && bytes.includes(fatalText) ? kill() : database.write(bytes),
    )
    database.pipe(client)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  url.host = `127.0.0.1:${server.address().port}`

  return {
    url: url.href,
    kill,
    /** Dies at the first message to the database that holds this text, which never arrives. */
    killAt: (text: string) => (fatalText = text),
    revive() {
      down = false
      fatalText = undefined
    },
    close() {
      kill()
      server.close()
    },
  }
}
