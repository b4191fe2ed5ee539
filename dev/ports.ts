import { once } from "node:events"
import { connect } from "node:net"

export async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host)
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy())
}

export async function assertPortFree(setting: string, host: string, port: number): Promise<void> {
  if (!(await isListening(host, port))) return
  throw new Error(
    `Port ${port} is in use. Stop what is using it, or run: ${setting}=${port + 1} npm run dev`,
  )
}
